// What edits say: reasons for refusal, and notices for the status line.
import { LIMITS, type NavigationMark } from '../model';

export const NAVIGATION_NAMES: Record<NavigationMark, string> = {
  segno: 'セーニョ',
  coda: 'コーダ',
  dc: 'D.C.',
  ds: 'D.S.',
  fine: 'Fine',
};

export const EDIT_TEXT = {
  tooManyMeasures: `小節は${LIMITS.measures.max}小節までです。`,
  tupletLongerThanMeasure: (measure: number): string => `連符が${measure}小節目の長さに収まりません。`,
  tupletCrossesBarline: '連符が小節線をまたいでしまいます。短い長さを選んでください。',
  tupletInsideTuplet: '連符の中に連符は作れません。',
  tupletNotOffered: '付点のついた長さで作れるのは、付点1つの5連符と7連符だけです。',
  tupletFull: 'この連符に空きがありません。直す音をタップして選んでください。',
  tupletMemberLength: '連符の中の音の長さは変えられません。',
  tupletRunEnded: '次の連符が小節に収まらないため、連符の連続入力を終えました。',
  outOfRange: '入力できる音域（実音でピアノの88鍵）を超えます。',
  outOfRangeIn: (measure: number): string => `${measure}小節目の音が、入力できる音域を超えてしまいます。`,
  nothingToTieFrom: 'タイでつなぐ音が直前にありません。',
  nothingToTieTo: '次の音が同じ高さではないため、タイでつなげません。',
  nothingToMark: '記号をつける音を、入力するかタップして選んでください。',
  markNeedsNote: 'この記号は休符にはつけられません。',
  slurNeedsTwoNotes: 'スラーの始まりと終わりには、別の音を選んでください。',
  lastMeasure: 'すべての小節は削除できません。1小節は残してください。',
  nothingToRepeat: '繰り返す小節が前にありません。',
  meterDiffers: (measure: number): string => `${measure}小節目は拍子や長さが違うため、写せません。`,
  movedAsFarAs: (measure: number): string => `${measure}小節目まで音符が動きました。`,
  tieCut: '小節をまたぐタイを切りました。',
  markIn: (measure: number, mark: string): string => `${measure}小節目の${mark}`,
  rehearsalMark: (mark: string): string => `練習番号「${mark}」`,
  repeatStart: 'リピート開始',
  repeatEnd: 'リピート終了',
  ending: (passes: readonly number[]): string => `${passes.join('・')}番カッコ`,
};
