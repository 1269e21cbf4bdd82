// Playback: its options, the note that Stop offers, and why Play made no sound.
export const playbackText = {
  title: '再生の設定',
  play: '再生',
  click: 'クリック',
  clickDetail: '拍子どおりのアクセントで、休みの間も鳴らします',
  countIn: 'カウントイン',
  countInDetail: '始める前に1小節数えます',
  speed: '速さ',
  percent: (speed: number): string => `${speed}%`,
  slower: '遅くする',
  faster: '速くする',
  loop: 'くり返し再生',
  loopDetail: (first: number, last: number): string =>
    first === last ? `${first}小節目をくり返します` : `${first}〜${last}小節目をくり返します`,
  practiceFooter: '楽譜のテンポは変わりません。速さとくり返しは、楽譜を閉じると元に戻ります。',
  loopShort: 'くり返し',
  practiceLabel: (summary: string): string => `再生の設定：${summary}`,
  selectStopped: (measure: number, note: string): string => `${measure}小節目の${note}を選ぶ`,
  noNotes: '再生する音符がありません',
  emptyLoop: 'くり返し再生がオンです。音符のある所を選んでください。',
  failed: '再生できませんでした',
  noAudio: '音は出せませんが、入力はそのまま続けられます。',
};
