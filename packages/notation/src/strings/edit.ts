// What edits say: reasons for refusal, and notices for the status line.
import { LIMITS } from '../model';

export const EDIT_TEXT = {
  tooManyMeasures: `小節は${LIMITS.measures.max}小節までです。`,
  tupletLongerThanMeasure: (measure: number): string => `連符が${measure}小節目の長さに収まりません。`,
  tupletCrossesBarline: '連符が小節線をまたいでしまいます。短い長さを選んでください。',
  tupletInsideTuplet: '連符の中に連符は作れません。',
  tupletNotOffered:
    '付点1つの長さで作れるのは2・4・5・7連符、付点のない長さでは3・5・6・7連符です。複付点では作れません。',
  tupletFull: 'この連符に空きがありません。直す音をタップして選んでください。',
  graceIsNoRest: '装飾音符は休符にできません。消すには「削除」を押してください。',
  restIsNotTied: '休符はタイでつなげません。',
  noRoomInTuplet: '連符に空きが足りません。先に、連符の中のほかの音を短くするか削除してください。',
  valueTooFine: 'この付点は128分音符より細かくなるため、つけられません。',
  blankHasMarks: (measure: number): string =>
    `${measure}小節目が空になりますが、その記号を隣の小節に移せないため、詰められません。先に小節の設定で記号を外してください。`,
  outOfRange: '入力できる音域を超えます。',
  nothingToTieFrom: 'タイでつなぐ音が直前にありません。',
  nothingToTieTo: '次の音が同じ高さではないため、タイでつなげません。',
  nothingToRepeat: '繰り返す小節が前にありません。',
  meterDiffers: (measure: number): string => `${measure}小節目は拍子や長さが違うため、写せません。`,
  movedAsFarAs: (measure: number): string => `${measure}小節目まで音符が動きました。`,
};
