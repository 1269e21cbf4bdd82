// Why a native file, or one of its other voices, cannot be read.
import { excerpt } from './xml';

const ATTRIBUTE_NAMES = {
  timeSigNum: '拍子の分子',
  timeSigDen: '拍子の分母',
  keyFifths: '調号',
  writtenKeyFifths: '記譜の調号',
  tempoBpm: 'テンポ',
  clef: '音部記号',
  rehearsalMark: '練習番号',
  navigation: '反復記号',
  actualTicks: '小節の長さ',
  repeatStart: 'リピートの始まり',
  repeatEnd: 'リピートの回数',
  ending: 'カッコの番号',
  alignsWith: 'ほかのパートとの対応',
  originalMeasures: '元の小節数',
  concertMidi: '音の高さ',
  spellingStep: '音名',
  alter: '臨時記号',
  tie: 'タイ',
  stemDir: '符尾の向き',
  slur: 'スラー',
  articulations: 'アーティキュレーション',
  durationBase: '音の長さ',
  dots: '付点の数',
  wholeMeasure: '全休符の指定',
  fermata: 'フェルマータ',
  count: '連符の数',
  baseValue: '連符の長さ',
};

/** An attribute whose value can be wrong. */
export type CheckedAttribute = keyof typeof ATTRIBUTE_NAMES;

export const musilStrings = {
  untitled: '無題',
  newerVersion: (version: string): string =>
    `新しいバージョン（${excerpt(version)}）の形式です。アプリを更新してください。`,
  badVersion: (version: string): string => `形式のバージョン「${excerpt(version)}」を読み取れません。`,
  noVoice: '編集できるパート（声部）がありません。',
  noMeasures: '小節がひとつもありません。',
  badValue: (name: CheckedAttribute, value: string | number): string =>
    `${ATTRIBUTE_NAMES[name]}（${name}）に「${excerpt(value)}」は使えません。`,
  missingValue: (name: CheckedAttribute): string => `${ATTRIBUTE_NAMES[name]}（${name}）がありません。`,
  spellingDisagrees: (midi: number): string => `音の高さ（${midi}）と音名が合っていません。`,
  offGrid: '128分音符で割り切れない長さの音符や休符があります。',
  tupletTooLong: '連符が小節より長くなっています。',
  memberCount: (count: number, found: number): string => `${count}連符の中に音が${found}個あります。`,
  unequalMember: '連符の中に長さの違う音があります。',
  nestedTuplet: '連符の中に連符があります。',
  slotOutsideTuplet: '連符の外に未入力の音（slot）があります。',
  measureRestNotAlone: '全休符の小節に、ほかの音符や休符があります。',
  notOneLine: '和音など、1本の旋律として読めない内容があります。',
  noVoiceInPart: '読み取れる声部がありません。',
  voiceLabel: (part: number, instrument: string | undefined, voice: number | undefined): string =>
    `パート${part}${instrument ? `（${instrument}）` : ''}${voice ? `の声部${voice}` : ''}`,
};
