// Why a file is not usable XML.
export const xmlStrings = {
  empty: 'ファイルが空です。',
  notXml: 'XML形式のファイルではありません。',
  undecodable: (encoding: string): string =>
    `文字コードが${encoding}のはずのファイルに、${encoding}として読めない文字があります。UTF-8で保存し直してください。`,
  tooLarge: (megabytes: number): string => `ファイルが大きすぎます（上限は${megabytes} MBです）。`,
  tooDeep: (levels: number): string => `XMLの入れ子が深すぎます（上限は${levels}階層です）。`,
  tooManyMeasures: '小節が多すぎます（上限は10,000小節です）。',
  inMeasure: (position: number, cause: string): string => `${position}小節目：${cause}`,
  otherRoot: (name: string): string => `楽譜のファイルではありません（内容は<${excerpt(name)}>です）。`,
  cutOff: 'ファイルが途中で切れています。',
  unreadable: 'XMLの内容を読み取れません。',
  broken: (line: number, cause: string): string => `XMLの${line}行目が壊れています（${cause}）。`,
  illegalCharacter: '使えない文字があります',
  badMarkup: 'タグの書き方が正しくありません',
  badReference: '「&」の書き方が正しくありません',
  repeatedAttribute: (name: string): string => `属性「${name}」が重複しています`,
  wrongEndTag: (name: string): string => `<${name}>が閉じられていません`,
  outsideRoot: '楽譜の外に余分な内容があります',
  misplacedDeclaration: 'XML宣言はファイルの先頭にしか置けません',
};

/** What a file is instead of a score, and what to do about it. */
export const FOREIGN_FILE_TEXT = {
  pdf: 'PDFは読み込めません。楽譜ソフトや楽譜の読み取りアプリで、MusicXMLに書き出してください。',
  picture: '画像は読み込めません。楽譜の読み取りアプリで、MusicXMLに書き出してください。',
  midi: 'MIDIファイルは読み込めません。楽譜ソフトで開いて、MusicXMLに書き出してください。',
  recording: '音声や動画は読み込めません。読み込めるのは、MusicXMLと.musilのファイルです。',
  otherProgram: 'ほかの楽譜ソフト専用の形式です。そのソフトで、MusicXMLに書き出してください。',
};

const QUOTED_LENGTH = 24;

/** A value from a file, cut short enough for a one-line message. */
export function excerpt(value: string | number): string {
  const characters = [
    ...String(value)
      .slice(0, 4 * QUOTED_LENGTH)
      .replace(/[\t\r\n]/g, ' '),
  ];
  return characters.slice(0, QUOTED_LENGTH).join('') + (characters.length > QUOTED_LENGTH ? '…' : '');
}
