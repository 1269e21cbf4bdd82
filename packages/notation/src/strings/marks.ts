// Why a mark cannot be made.
import { LIMITS } from '../model';

export const MARKS_TEXT = {
  nothingToMark: '記号をつける音を、入力するかタップして選んでください。',
  needsNote: 'この記号は休符にはつけられません。',
  graceStem: '装飾音符の符尾の向きは変えられません。',
  endBeforeStart: '終わりは、始まりより後にしてください。',
  noNoteBeyond: 'その先には、線をつなぐ音がありません。',
  soundChanged: '音符の位置はそのままで、鳴る高さを変えました。',
  sameClef: 'ここは、すでにその音部記号です。',
  noGraces: '先に、パッドで装飾音符を入れてください。',
  needsTwoNotes: '始まりと終わりには、別の音を選んでください。',
  tooManyLanes: `同じ線を重ねられるのは${LIMITS.spannerLane.max}本までです。`,
  graceNeedsNote: '装飾音符をつける音を、先に入力するかタップして選んでください。',
  tooManyGraces: `装飾音符は、1つの音の前と後ろに${LIMITS.graceNotes.max}個ずつまでです。`,
  wordsLength: `文字は${LIMITS.wordsLength.min}〜${LIMITS.wordsLength.max}文字で入力してください。`,
};
