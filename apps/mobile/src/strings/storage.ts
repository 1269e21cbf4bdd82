// What the app says about saving, drafts and files.
export const storageText = {
  cannotOpen: 'このファイルは開けません',
  fileMissing: 'ファイルが見つかりません。移動または削除された可能性があります。',
  cannotRead: 'ファイルを読み取れませんでした。ライブラリの「ファイルを読み込む」から選び直してください。',
  cannotList: 'ライブラリを読み込めませんでした',
  cannotCreate: '楽譜を作成できませんでした',
  cannotImport: '楽譜を読み込めませんでした',
  cannotRename: '名前を変更できませんでした',
  cannotDuplicate: '複製できませんでした',
  cannotDelete: '削除できませんでした',
  cannotResume: '下書きを開けませんでした',
  checkSpace: '端末の空き容量を確認して、もう一度お試しください。',
  restart: 'アプリを開き直して、もう一度お試しください。',

  cannotSave: '保存できませんでした',
  willRetry: '端末の空き容量を確認してください。編集内容は残っていて、次の編集のときに保存し直します。',
  workNotSaved: '編集中の楽譜を保存できませんでした',
  otherFileWaits: '保存できるまで、ほかの楽譜は開きません。端末の空き容量を確認してください。',
  leaveWithDraft: '編集内容は下書きとして残り、ライブラリから再開できます。',
  leaveWithoutDraft:
    '下書きも保存できていません。ライブラリから再開できますが、その前にアプリを閉じると編集内容は失われます。',
  leave: '下書きを残して戻る',
  stay: '編集を続ける',

  savedAsCopy: '別のファイルに保存しました',
  savedAsCopyDetail: (name: string): string =>
    `元のファイルがほかの場所で変更または削除されたため、「${name}」に保存しました。`,
  draftDamaged: '下書きが壊れていたため、復元できませんでした',
  draftDamagedDetail: '保存済みの楽譜はそのまま残っています。',
  copySuffix: ' のコピー',

  mirrorOffer: '楽譜をフォルダにも保存しますか？',
  mirrorOfferDetail:
    '選んだフォルダに楽譜のコピーを保存し、ファイルアプリから見られるようにします。あとで「設定」から選ぶこともできます。',
  mirrorChoose: 'フォルダを選ぶ',
  mirrorLater: 'あとで',
  cannotMirror: 'フォルダにコピーできませんでした',
  cannotMirrorDetail: '楽譜はアプリ内に保存されています。「設定」でフォルダを選び直してください。',
} as const;
