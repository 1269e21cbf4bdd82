// What edits to measures say, and the names of what stands on a barline.
import { signFace, type Sign } from '../model';

const SYMBOL_NAMES = { segno: 'セーニョ', coda: '' } as const;

/** A sign in words, as the staff prints it. */
export function signName(sign: Sign): string {
  const { before, symbol, after } = signFace(sign);
  return [before, symbol && SYMBOL_NAMES[symbol], after].filter(Boolean).join(' ');
}

export const STRUCTURE_TEXT = {
  lastMeasure: 'すべての小節は削除できません。1小節は残してください。',
  outOfRangeIn: (measure: number): string => `${measure}小節目の音が、入力できる音域を超えてしまいます。`,
  unwritableIn: (measure: number): string =>
    `${measure}小節目の音は、この楽器の譜面に書けない高さです。先に「8度上」か「8度下」で動かしてください。`,
  tieCut: '小節をまたぐタイを切りました。',
  endsShort: (measure: number): string => `${measure}小節目が、拍の足りない小節になりました。`,
  markIn: (measure: number, mark: string): string => `${measure}小節目の${mark}`,
  rehearsalMark: (mark: string): string => `練習番号「${mark}」`,
  tempoHeading: (heading: string): string => `速度標語「${heading}」`,
  barlineFermata: '小節線のフェルマータ',
  repeatStart: 'リピート開始',
  repeatEnd: 'リピート終了',
  ending: (passes: readonly number[]): string => `${passes.join('・')}番カッコ`,
};
