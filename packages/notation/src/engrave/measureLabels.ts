// What a measure prints above the staff: its rehearsal mark, signs and tempo at the start, and jumps at the end.
import { SIGN_EDGES, signFace, statesSetting, type Measure, type Sign } from '../model';
import { glyphLabel, inRow, textLabel, type Label, type TextStyle } from './labels';
import { tempoLabel } from './tempoLabel';
import { textWidth } from './text';

export const LABEL_GAP = 0.7;
export const FRAME_LINE = 0.13;
const SIGN_WORDS: TextStyle = { size: 1.7, weight: 600 };
const SYMBOLS = { segno: glyphLabel(['segno'], 0.82), coda: glyphLabel(['coda'], 0.62, -0.2) } as const;
const REHEARSAL_SIZE = 1.9;
const REHEARSAL_HEIGHT = 2.6;
const REHEARSAL_DESCENT = 0.6;
/** A measure is widened for its labels up to this. Longer ones run on over the measures beside it. */
const MOST_RESERVED = 13;

function rehearsalLabel(text: string): Label {
  const width = Math.max(REHEARSAL_HEIGHT, textWidth(text, REHEARSAL_SIZE) + 1);
  return {
    width,
    ascent: REHEARSAL_HEIGHT - REHEARSAL_DESCENT,
    descent: REHEARSAL_DESCENT,
    draw: (plate, left, baseline) =>
      plate.asOne('mark', () => {
        const [bottom, right] = [baseline + REHEARSAL_DESCENT, left + width];
        const top = bottom - REHEARSAL_HEIGHT;
        for (const x of [left, right - FRAME_LINE]) plate.rectangle('mark', x, top, x + FRAME_LINE, bottom);
        for (const y of [top, bottom - FRAME_LINE]) plate.rectangle('mark', left, y, right, y + FRAME_LINE);
        plate.text({
          text,
          x: left + width / 2,
          y: baseline,
          size: REHEARSAL_SIZE,
          weight: 600,
          anchor: 'middle',
        });
      }),
  };
}

function signLabel(sign: Sign, room: number): Label[] {
  const { before, symbol, after } = signFace(sign);
  const words = (text: string | undefined, anchor: 'start' | 'end'): Label | undefined =>
    text ? textLabel(text, SIGN_WORDS, room - 3, anchor) : undefined;
  const parts = [words(before, 'end'), symbol && SYMBOLS[symbol], words(after, 'start')];
  return parts.some(Boolean) ? [inRow(parts, 0.4)] : [];
}

const signLabels = ({ signs = [] }: Measure, edge: 'start' | 'end', room: number): Label[] =>
  signs.flatMap((sign) => (SIGN_EDGES[sign.kind] === edge ? signLabel(sign, room) : []));

/** From left to right. None is wider than `room`. */
export function openingLabels(measure: Measure, previous: Measure | undefined, room: number): Label[] {
  const { rehearsalMark, tempoHeading, settings } = measure;
  const tempo = tempoLabel(
    tempoHeading,
    statesSetting('tempo', measure, previous) ? settings.tempo : undefined,
    room,
  );
  return [
    ...(rehearsalMark ? [rehearsalLabel(rehearsalMark)] : []),
    ...signLabels(measure, 'start', room),
    ...(tempo ? [tempo] : []),
  ];
}

export function closingLabels(measure: Measure, room: number): Label[] {
  const { repeatEnd = 0 } = measure;
  const times = repeatEnd > 2 ? [textLabel(`×${repeatEnd}`, SIGN_WORDS, room, 'end')] : [];
  return [...times, ...signLabels(measure, 'end', room)];
}

export function mayHaveLabels(measure: Measure, previous: Measure | undefined): boolean {
  const { rehearsalMark, tempoHeading, signs, repeatEnd } = measure;
  return !!(rehearsalMark || tempoHeading || signs || repeatEnd) || statesSetting('tempo', measure, previous);
}

export const rowWidth = (labels: readonly Label[]): number =>
  labels.reduce((sum, { width }) => sum + width + LABEL_GAP, 0);

/** The least width of a measure, for the sake of its labels. */
export function reservedForLabels(measure: Measure, previous: Measure | undefined): number {
  // A pickup that was stretched under its tempo would not look like one.
  if (!mayHaveLabels(measure, previous) || (!previous && measure.actualTicks)) return 0;
  const labels = [...openingLabels(measure, previous, Infinity), ...closingLabels(measure, Infinity)];
  return Math.min(rowWidth(labels), MOST_RESERVED);
}
