// Selecting a passage, the keys that act on it, the Transpose sheet and the instrument's range.
import type { PassageEnd, PastePlace } from '@shafu/notation/edit';

const END_NAMES: Record<PassageEnd, string> = { first: '始め', last: '終わり' };

const PASTE_PLACES: Record<PastePlace, (place: string) => string> = {
  before: (place) => `${place}の前に入れる`,
  instead: (place) => `${place}と置き換える`,
  after: (place) => `${place}の後ろに入れる`,
};

export const passageText = {
  selectMeasure: 'この小節から選択',
  notesIn: (measures: string): string => `${measures}の一部`,
  selectedNotes: '選んだ音',
  selected: (place: string): string => `${place}を選択中`,
  moveEnd: (end: PassageEnd, direction: number): string =>
    `範囲の${END_NAMES[end]}を1音${direction > 0 ? '後ろ' : '前'}へ`,
  endCaption: END_NAMES,
  toEnd: '範囲を曲の最後まで広げる',
  toEndCaption: '最後まで',
  all: '曲全体を選択',
  allCaption: '全体',
  done: '選択をやめる',
  doneCaption: '完了',

  copy: 'コピー',
  cut: 'カット',
  paste: '貼り付け',
  duplicate: '曲の最後に複製',
  duplicateCaption: '複製',
  settings: 'この範囲の小節の設定',
  settingsCaption: '小節設定',
  transpose: '移調',
  respell: '異名同音に書き換える',
  respellCaption: '異名同音',
  respellAs: (name: string): string => `＝${name}`,
  respellAsLabel: (name: string): string => `${name}に書き換える`,
  stepUp: '2度上',
  stepDown: '2度下',
  rests: '休符にする',

  copied: (place: string): string => `${place}をコピーしました。貼り付ける小節を長押しします。`,
  wasCut: (place: string): string => `${place}をカットしました。休符が残ります。`,
  deleted: (place: string): string => `${place}を削除しました。`,
  duplicated: (place: string): string => `${place}を最後に複製しました。`,
  nothingCopied: '先に、写したい範囲を選んで「コピー」を押してください。',
  pasteMeasures: (count: number): string => `コピーした${count}小節を貼り付け`,
  pasteNotes: 'コピーした音を貼り付け',
  pastePlace: (where: PastePlace, place: string): string => PASTE_PLACES[where](place),
};

const octaves = (count: number): string => `${Math.abs(count)}オクターブ${count > 0 ? '上げる' : '下げる'}`;

export const rangeText = {
  outside: (count: number): string => `音域外の音が${count}個あります。`,
  shift: octaves,
  shiftLabel: (count: number, ofPassage: boolean, remaining: number): string =>
    `${ofPassage ? '選んだ範囲' : '曲全体'}を${octaves(count)}。${remaining > 0 ? `音域外が${remaining}個残ります` : 'すべて音域に入ります'}`,
  shiftAll: (count: number): string => `全体を${octaves(count)}`,
  remaining: (count: number): string => `（残り${count}個）`,
  show: '見る',
  showLabel: '次の音域外の音を選ぶ',
};
