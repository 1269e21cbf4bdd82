// The Measure Settings sheet.
import type { Barline, SettingName, SignKind } from '@shafu/notation/model';

const LISTED_MARKS = 8;

const place = (first: number, last = first): string =>
  first === last ? `${first}小節目` : `${first}〜${last}小節目`;

const SETTING_WORDS: Record<SettingName, string> = {
  meter: '拍子',
  key: '調号',
  tempo: 'テンポ',
  clef: '音部記号',
};

const BARLINE_NAMES: Record<Barline, string> = {
  single: '縦線',
  double: '複縦線',
  final: '終止線',
  dashed: '点線',
  hidden: '線なし',
};

const SIGN_PLACES: Record<SignKind, (measure: string) => string> = {
  segno: (measure) => `${measure}のはじめにつきます。D.S. でここに戻ります`,
  coda: (measure) => `${measure}からコーダです。飛ぶ小節には To Coda をつけます`,
  toCoda: (measure) => `D.C.・D.S. のあと、${measure}の終わりでコーダへ飛びます`,
  dc: (measure) => `${measure}の終わりで、曲のはじめに戻ります`,
  ds: (measure) => `${measure}の終わりで、セーニョに戻ります`,
  fine: (measure) => `D.C.・D.S. のあと、${measure}で終わります`,
};

export const measureSettings = {
  place,
  title: (measures: string): string => `${measures}の設定`,
  apply: '適用',
  none: 'なし',

  range: '範囲',
  rangeFrom: (first: number): string => `${first} 〜`,
  rangeEnd: '範囲の最後の小節番号',
  rangeUnit: '小節目',
  rangeFooter: '広げると、変えた設定がその範囲だけにかかります。',

  fromHere: (first: number): string => `${place(first)}から`,
  onlyIn: (measures: string): string => `${measures}だけ`,
  fromHereFooter: '次の指定まで続きます。前の小節と同じに戻すと、この小節の指定は消えます。',
  onlyInFooter: '範囲の後ろは、元の設定に戻ります。',
  stated: 'ここで指定',
  inherited: '前のまま',
  restate: (name: SettingName): string => `同じ${SETTING_WORDS[name]}をここでも指定`,
  restateDetail: 'オンなら、前の小節を変えても、ここからは変わりません',
  noClefChange: (clef: string): string => `変更なし（${clef}）`,
  inheritedTempo: (tempo: string): string => `空欄なら、前と同じ ${tempo}`,
  printedAs: (tempo: string): string => `譜面では「${tempo}」`,
  tempoPrinted: 'テンポの数字を譜面に書く',
  tempoHeading: '速度標語',
  tempoHeadingPlaceholder: 'Allegro など',
  notesFollow: '音符も合わせる',
  notesFollowDetail:
    '見落としていたときに。入力済みの音符を五線の同じ位置に残し、新しい調号・音部記号で読み直します',

  marks: '記号',
  rehearsalMark: '練習番号',
  sign: '反復記号',
  anotherSign: '反復記号を追加',
  signPlace: (kind: SignKind, measure: number): string => SIGN_PLACES[kind](place(measure)),
  signNumbers: {
    segno: 'セーニョの番号',
    ds: '戻るセーニョの番号',
    coda: 'コーダの番号',
    toCoda: '飛び先のコーダの番号',
  },
  repeatsAgain: '戻ったあともリピートする',
  repeatStart: 'リピート開始',
  repeatEnd: 'リピート終了',
  atStartOf: (measure: number): string => `${place(measure)}のはじめ`,
  atEndOf: (measure: number): string => `${place(measure)}の終わり`,
  repeatTimes: (times: number): string => `${times}回演奏`,
  ending: 'カッコ',
  endingName: (passes: string): string => `${passes.replaceAll(',', '・')}番カッコ`,

  irregular: '弱起・不完全小節',
  length: '長さ',
  lengthFooter: '空欄なら拍子どおりの長さです。曲のはじめの弱起は、0小節目と数えます。',

  more: '小節線・小節番号など',
  barline: '終わりの小節線',
  barlineName: (barline: Barline): string => BARLINE_NAMES[barline],
  usualBarline: (barline: Barline): string => `自動（${BARLINE_NAMES[barline]}）`,
  barlineFermata: '小節線にフェルマータ',
  number: '小節番号',
  numberNote: '空欄なら、前の小節から続けて数えます',
  uncounted: '小節数に数えない',
  breakBefore: '印刷の改行',
  breaks: { none: '自動', line: 'ここから次の段', page: 'ここから次のページ' },

  insertion: '小節の挿入',
  insertCount: '挿入する小節数',
  insertBefore: (first: number): string => `${place(first)}の前に挿入`,
  insertAfter: (last: number): string => `${place(last)}の後ろに挿入`,
  inserted: (count: number): string => `${count}小節を挿入しました`,

  copying: 'コピー・貼り付け・移調',
  copyingFooter: '選択すると、パネルでコピー・貼り付け・移調ができます。譜面の小節を長押ししても選べます。',
  select: (measures: string): string => `${measures}を選択`,
  repeatPrevious: '前の小節と同じ音を入れる',

  delete: (measures: string): string => `${measures}を削除`,
  deleted: (measures: string): string => `${measures}を削除しました`,
  keepOneMeasure: 'すべての小節は削除できません。1小節は残してください。',
  deletionWarning: (
    measures: string,
    marks: readonly string[],
  ): Record<'title' | 'message' | 'confirmLabel', string> => ({
    title: `${measures}を削除しますか？`,
    message: [
      '次の記号も削除されます。',
      ...marks.slice(0, LISTED_MARKS),
      ...(marks.length > LISTED_MARKS ? [`ほか${marks.length - LISTED_MARKS}個`] : []),
    ].join('\n'),
    confirmLabel: '削除',
  }),

  unapplied: 'まだ適用していない設定があります',
  applyToo: '適用して続ける',
  discardAndGoOn: '破棄して続ける',

  otherPartsStay: '小節の数が変わりました。ほかのパートはそのままです。',
  otherParts: {
    title: 'ほかのパートはそのままです',
    message:
      'このファイルには、ほかのパートや声部があります。小節の挿入・削除や拍子の変更は、編集中のパートだけに行われます。',
    confirmLabel: '続ける',
  },
};
