// What the app says about saving, drafts and files.
const SHOWN_NAME_LENGTH = 40;
const SHOWN_REFUSALS = 3;

/** Takes the excess out of the middle, since names that are alike mostly differ at the end. */
export function shortened(text: string, length: number): string {
  if (text.length <= length) return text;
  const characters = [...text];
  if (characters.length <= length) return text;
  const half = Math.floor((length - 1) / 2);
  return `${characters.slice(0, half).join('')}…${characters.slice(-half).join('')}`;
}

const quoted = (name: string): string => `「${shortened(name, SHOWN_NAME_LENGTH)}」`;

export const storageText = {
  cannotOpen: 'このファイルは開けません',
  cannotOpenSeveral: (count: number): string => `${count}件のファイルを開けません`,
  refusedFile: (name: string, cause: string): string => (name ? `${quoted(name)}：${cause}` : cause),
  fileWaits: 'ファイルを受け取りました',
  fileWaitsDetail: (name: string): string =>
    `いまの画面を閉じると、${name ? quoted(name) : 'そのファイル'}を開きます。`,
  fileMissing: 'ファイルが見つかりません。移動または削除された可能性があります。',
  cannotRead: 'ファイルを読み取れませんでした。ライブラリの「ファイルを読み込む」から選び直してください。',
  cannotList: 'ライブラリを読み込めませんでした',
  cannotCreate: '楽譜を作成できませんでした',
  cannotImport: '楽譜を読み込めませんでした',
  cannotRename: '名前を変更できませんでした',
  cannotDuplicate: '複製できませんでした',
  cannotDelete: '削除できませんでした',
  cannotResume: '下書きを開けませんでした',
  cannotShare: '共有できませんでした',
  scoreIsOpen: '編集中の楽譜です。ライブラリに戻ってから、もう一度お試しください。',
  outOfSpace: '端末の空き容量が不足しています。',
  unexpected: '予期しないエラーが起きました。',
  tryAgain: 'もう一度お試しください。',
  restart: 'アプリを開き直して、もう一度お試しください。',

  cannotSave: '保存できませんでした',
  willRetry: '編集内容は画面に残っていて、次の編集のときに保存し直します。',
  undoToSave: '「元に戻す」でその編集を取り消すと、保存できます。',
  workNotSaved: '編集中の楽譜を保存できませんでした',
  otherFileWaits: '保存できるまで、ほかの楽譜は開きません。',
  leaveWithDraft: '編集内容は下書きとして残り、ライブラリから再開できます。',
  leaveWithoutDraft:
    '下書きも保存できていません。ライブラリから再開できますが、その前にアプリを閉じると編集内容は失われます。',
  leaveUnwritable:
    'このまま戻ると、保存できなくなってからの編集は失われます。「元に戻す」でその編集を取り消すと、保存できます。',
  leave: '下書きを残して戻る',
  leaveAnyway: 'このまま戻る',
  stay: '編集を続ける',

  savedAsCopy: '別のファイルに保存しました',
  savedAsCopyDetail: (name: string): string =>
    `元のファイルがほかの場所で変更または削除されたため、「${name}」に保存しました。`,
  draftFileTitle: (title: string | undefined): string => (title ? `${title} の下書き` : '下書き'),
  copySuffix: ' のコピー',

  exportAll: 'すべての楽譜をzipで保存',
  exportAllDetail: '「ファイルを読み込む」で戻せます',
  zipping: 'zipにまとめています',
  zipName: (date: string): string => `写譜パッドの楽譜 ${date}.zip`,
  cannotZip: 'zipを保存できませんでした',
  unzipping: 'zipから読み込んでいます',
  unzipped: (added: number): string =>
    added > 0 ? `${added}件の楽譜を読み込みました` : '新しい楽譜はありませんでした',
  unzippedDetail: (present: number, refusals: readonly string[]): string =>
    [
      present > 0 && `${present}件は、すでにライブラリにあります。`,
      refusals.length > 0 && `${refusals.length}件は開けません。`,
      ...refusals.slice(0, SHOWN_REFUSALS),
    ]
      .filter(Boolean)
      .join('\n'),

  mirrorOffer: '楽譜をフォルダにも保存しますか？',
  mirrorChoose: 'フォルダを選ぶ',
  mirrorDecline: '保存しない（今後は表示しない）',
  cannotMirror: 'フォルダにコピーできませんでした',
  cannotMirrorDetail: '楽譜はアプリ内に保存されています。「設定」でフォルダを選び直してください。',
} as const;
