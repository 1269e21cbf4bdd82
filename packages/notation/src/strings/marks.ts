// Why a mark cannot be made.
import { LIMITS } from '../model';

export const MARKS_TEXT = {
  nothingToMark: '記号をつける音を、入力するかタップして選んでください。',
  needsNote: 'この記号は休符にはつけられません。',
  notOnGrace: 'この記号は装飾音符にはつけられません。',
  needsTwoNotes: '始まりと終わりには、別の音を選んでください。',
  tooManyLanes: `同じ線を重ねられるのは${LIMITS.spannerLane.max}本までです。`,
  graceNeedsNote: '装飾音符をつける音が直前にありません。',
  tooManyGraces: `装飾音符は、1つの音の前と後ろに${LIMITS.graceNotes.max}個ずつまでです。`,
  wordsLength: `文字は${LIMITS.wordsLength.min}〜${LIMITS.wordsLength.max}文字で入力してください。`,
};
