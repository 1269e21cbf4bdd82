// The words of the Editor, and of its Tuplet and Jump sheets.
import { octaveOf, type Alter, type Pitch, type Step } from '@shafu/notation/model';

const SOLFEGE: Record<Step, string> = { C: 'ド', D: 'レ', E: 'ミ', F: 'ファ', G: 'ソ', A: 'ラ', B: 'シ' };

export const accidentalNames: Record<Alter, string> = {
  [-2]: 'ダブルフラット',
  [-1]: 'フラット',
  0: 'ナチュラル',
  1: 'シャープ',
  2: 'ダブルシャープ',
};

/** In Japanese bands a bare "B" means B♭, so pitches are never named by letter. */
export function pitchName({ step, alter }: Pitch): string {
  return SOLFEGE[step] + (alter < 0 ? '♭' : '♯').repeat(Math.abs(alter));
}

export function spokenPitch(pitch: Pitch): string {
  return `${SOLFEGE[pitch.step]}${pitch.alter ? `の${accidentalNames[pitch.alter]}` : ''} ${octaveOf(pitch)}`;
}

const SIGN_NAMES = { segno: 'セーニョ', coda: 'コーダ', toCoda: 'To Coda', fine: 'Fine' };

export const editorText = {
  back: 'ライブラリに戻る',
  undo: '取り消す',
  redo: 'やり直す',
  instrument: (name: string, part?: string): string => `楽器：${name}${part ? `、パート：${part}` : ''}`,
  unknownInstrumentName: '不明な楽器',
  measureSettings: '小節の設定',
  songMenu: '曲のメニュー',
  export: '書き出し',
  share: '共有',
  rename: '名前を変更',
  settings: '設定',
  help: 'ヘルプ',
  staff: '五線',
  measure: (number: number): string => `${number}小節目`,
  jump: (number: number): string => `${number}小節目。タップで別の小節へ移動`,
  saved: '保存済み',
  autosaved: '自動保存',
  unsaved: '未保存',
  saveFailed: '保存できていません。次の編集でもう一度保存します。',
  otherVoices: 'ほかのパートや声部は、そのまま保存されます。',
  unknownInstrument: '不明な楽器のため、実音で表示しています。',
  signLeadsNowhere: (number: number, sign: string, lacks: keyof typeof SIGN_NAMES): string =>
    `${number}小節目の「${sign}」の行き先（${SIGN_NAMES[lacks]}）がありません。`,
  editFailed: 'アプリの不具合で、この操作はできませんでした',
  editFailedDetail: '楽譜は変わっていません。そのまま続けられます。',
  shortMeasure: (number: number): string => `${number}小節目の拍が足りません。`,
  closeGap: '後ろを詰める',
  acceptLength: 'この長さで確定',
  accidentalDropped: '臨時記号が外れています。',
  keepAccidental: (pitch: Pitch): string => `${pitchName(pitch)}${pitch.alter === 0 ? '♮' : ''}にする`,
  alwaysKeep: 'いつも保つ…',
  alwaysKeepLabel: '臨時記号を小節線まで保つ設定を開く',
  tieWaits: '次に同じ高さの音を入れると、タイでつながります。',
  grace: '装飾音',
  measureRestSelected: '全休符を選択中。入力すると置き換わります。',
  selected: (name: string): string => `${name}を選択中`,

  pad: '音の高さのパッド',
  padActions: { increment: '1音上げる', decrement: '1音下げる', activate: '入力する', escape: 'やめる' },
  enters: '入力',
  corrects: '修正',
  padHint: '指を置いて\n上下に動かし\n離すと入力',

  dots: ['', '付点', '複付点'],
  lock: '固定する',
  locked: (name: string): string => `${name}（固定中）`,
  octaveUp: '1オクターブ上げる',
  octaveDown: '1オクターブ下げる',
  octaveUpCaption: '8度上',
  octaveDownCaption: '8度下',
  rest: '休符',
  measureRests: '何小節休みますか',
  measureRestCount: '小節数',
  measureRestAction: '休みの小節をまとめて入力',
  tie: 'タイ',
  tuplet: '連符',
  repeatMeasure: '前の小節を繰り返す',
  repeatMeasureCaption: '前と同じ',
  marks: '記号',
  previous: '前へ',
  next: '次へ',
  gapBefore: '前のすき間へ',
  gapBeforeCaption: '前に挿入',
  gapAfter: '次のすき間へ',
  gapAfterCaption: '後に挿入',
  end: '曲の続きへ',
  endCaption: '続き',
  play: '再生',
  stop: '停止',
  delete: '削除',
};

export const tupletText = {
  title: '連符',
  length: (value: string): string => `全体の長さ：${value}`,
  count: (count: number): string => `${count}連符`,
  result: (member: string, actual: number, normal: number): string =>
    `${member}×${actual}（${actual}:${normal}）`,
  cannotCreate: 'ここには作れません',
  hints: [
    '全体の長さは、パネルで選んでいる長さです。2連符・4連符は、付点の長さを選ぶと作れます。中の音の長さは、作ったあと長さのボタンで変えられます。',
    '全体の長さは、パネルで選んでいる長さです。中の音の長さは、作ったあと長さのボタンで変えられます。',
  ],
  keepGoing: '続けて入力する',
  keepGoingHint:
    '連符が埋まったあとも、次の音から同じ連符が続きます。連符の切れ目で長さのボタンを押すか、連符のボタンを押すと終わります。',
  running: (count: number): string => `${count}連符を続けて入力中`,
  runEnded: '次の連符が小節に収まらないため、連符の連続入力を終えました。',
};

export const jumpText = {
  title: '小節へ移動',
  go: '移動',
  number: '小節番号',
  within: (first: number, last: number): string => `${first}〜${last}`,
  noSuchNumber: 'この番号の小節はありません',
  whichOne: 'この番号の小節は複数あります',
  position: (count: number): string => `先頭から${count}番目`,
  start: '曲のはじめ',
  end: '入力した音の終わり',
  short: '拍が足りない小節',
  marks: '練習番号',
  none: 'なし',
  noMarks: '練習番号をつけると、ここから移動できます',
  more: 'さらに表示',
};
