// The words of the Editor and the Tuplet sheet.
import { octaveOf, signFace, type Alter, type Pitch, type Sign, type Step } from '@shafu/notation/model';

const SOLFEGE: Record<Step, string> = { C: 'ド', D: 'レ', E: 'ミ', F: 'ファ', G: 'ソ', A: 'ラ', B: 'シ' };

export const accidentalNames: Record<Alter, string> = {
  [-2]: 'ダブルフラット',
  [-1]: 'フラット',
  0: 'ナチュラル',
  1: 'シャープ',
  2: 'ダブルシャープ',
};

const SYMBOL_NAMES = { segno: 'セーニョ', coda: 'コーダ' };

export function signName(sign: Sign): string {
  const { before, symbol, after } = signFace(sign);
  return [before, symbol && SYMBOL_NAMES[symbol], after].filter(Boolean).join(' ');
}

/** In Japanese bands a bare "B" means B♭, so pitches are never named by letter. */
export function pitchName({ step, alter }: Pitch): string {
  return SOLFEGE[step] + (alter < 0 ? '♭' : '♯').repeat(Math.abs(alter));
}

export function spokenPitch(pitch: Pitch): string {
  return `${SOLFEGE[pitch.step]}${pitch.alter ? `の${accidentalNames[pitch.alter]}` : ''} ${octaveOf(pitch)}`;
}

export const editorText = {
  back: 'ライブラリに戻る',
  undo: '取り消す',
  redo: 'やり直す',
  instrument: (name: string): string => `楽器：${name}`,
  unknownInstrumentName: '不明な楽器',
  measureSettings: '小節の設定',
  songMenu: '曲のメニュー',
  export: '書き出し',
  share: '共有',
  rename: '名前を変更',
  help: 'ヘルプ',
  staff: '五線',
  measure: (number: number): string => `${number}小節目`,
  jump: (number: number): string => `${number}小節目。タップで別の小節へ移動`,
  saved: '保存済み',
  unsaved: '未保存',
  saveFailed: '保存できていません。次の編集でもう一度保存します。',
  otherVoices: 'ほかのパートや声部は、そのまま保存されます。',
  unknownInstrument: '不明な楽器のため、実音で表示しています。',
  jumpWithoutTarget: (number: number, mark: string): string =>
    `${number}小節目の${mark}に行き先がありません。`,
  slurPending: 'スラーの終わりの音で、もう一度タップします。',
  shortMeasure: '拍が足りません。',
  closeGap: '後ろを詰める',
  acceptLength: 'この長さで確定',
  selected: (name: string): string => `${name}を選択中`,

  pad: '音の高さのパッド',
  padActions: { increment: '1音上げる', decrement: '1音下げる', activate: '入力する', escape: 'やめる' },
  enters: '入力',
  corrects: '修正',
  padHint: '指を置いて\n上下に動かし\n離すと入力',

  dots: ['', '付点', '複付点'],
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
  end: '曲の続きへ',
  endCaption: '続き',
  play: '再生',
  stop: '停止',
  delete: '削除',

  slur: 'スラー',
  fermata: 'フェルマータ',
  stemUp: '符尾を上向きにする',
  stemDown: '符尾を下向きにする',
  dynamic: (mark: string): string => `強弱記号 ${mark}`,
};

export const tupletText = {
  title: '連符',
  length: (value: string): string => `全体の長さ：${value}`,
  count: (count: number): string => `${count}連符`,
  result: (member: string, actual: number, normal: number): string =>
    `${member}×${actual}（${actual}:${normal}）`,
  cannotCreate: 'ここには作れません',
  lengthHint: '全体の長さは、パネルで選んでいる長さです。',
  keepGoing: '続けて入力する',
  keepGoingHint: '連符が埋まるたびに、次の連符を作ります。長さのボタンを押すと終わります。',
};
