// What only the web build says.
export const websiteText = {
  update: '新しいバージョンに更新',
  updateDetail: '楽譜と下書きは、そのまま残ります。',
  updateWaits: 'まだ更新できません',
  updateWaitsDetail: '保存できていない編集があります。保存してから、もう一度お試しください。',
  atRisk: '楽譜の控えを保存',
  atRiskDetail: 'ブラウザが楽譜を消すことがあります。',
  atRiskExplained:
    '容量不足や長い放置で、楽譜が消えることがあります。zipにしておけば、「ファイルを読み込む」で戻せます。',
  saveZip: 'zipで保存',
  offline: 'オフラインでの利用',
  offlineStates: {
    preparing: '準備しています。終わるまで通信が必要です',
    ready: '通信がなくても使えます',
    failed: '準備できませんでした。通信と空き容量を確かめて、開き直してください',
    impossible: 'この開き方では使えません。https:// で始まるアドレスが必要です',
  },
} as const;
