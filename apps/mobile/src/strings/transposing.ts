// The Transpose sheet, and the names of the intervals that it offers.
import type { Transposition } from '@shafu/notation/model';

const interval = (
  name: string,
  steps: number,
  semitones: number,
): { name: string; steps: number; semitones: number } => ({ name, steps, semitones });

export const NAMED_INTERVALS = [
  interval('増1度', 0, 1),
  interval('短2度', 1, 1),
  interval('長2度', 1, 2),
  interval('減3度', 2, 2),
  interval('増2度', 1, 3),
  interval('短3度', 2, 3),
  interval('長3度', 2, 4),
  interval('減4度', 3, 4),
  interval('完全4度', 3, 5),
  interval('増4度', 3, 6),
  interval('減5度', 4, 6),
  interval('完全5度', 4, 7),
  interval('増5度', 4, 8),
  interval('短6度', 5, 8),
  interval('長6度', 5, 9),
  interval('短7度', 6, 10),
  interval('長7度', 6, 11),
  interval('1オクターブ', 7, 12),
];

const semitones = (count: number): string => `半音${count}個分`;

/** Between remote keys it has no everyday name, and is given in semitones. */
export function intervalName({ transposeSteps, transposeSemitones }: Transposition): string {
  const [steps, size] = [Math.abs(transposeSteps), Math.abs(transposeSemitones)];
  if (size === 0) return '同じ高さで書き換えます';
  const name = NAMED_INTERVALS.find((own) => own.steps === steps && own.semitones === size)?.name;
  return `${name ?? semitones(size)}${transposeSemitones > 0 ? '上' : '下'}`;
}

export const transposeText = {
  title: '移調',
  scope: '範囲',
  apply: '適用',
  wholePiece: '曲全体',
  soundChanges: '鳴る音が変わります。同じ音を別の楽器の譜面にするときは、楽器を選び直してください。',
  byInterval: '音程で決める',
  byKey: '調で決める',
  up: '上げる',
  down: '下げる',
  interval: '音程',
  usualInterval: '長2度',
  semitones,
  key: '移す先の調',
  withKeys: '調号も変える',
  keysNeedMeasures: '小節の途中で始まるか終わる範囲では、調号は変わりません。',
  from: '今の調号',
  to: '移調後の調号',
};
