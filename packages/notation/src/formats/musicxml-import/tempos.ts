// A tempo as the page prints it. One that only playback has stays unprinted.
import {
  clampTo,
  LIMITS,
  patched,
  PLAIN_VALUES,
  QUARTER_TICKS,
  quartersPerMinute,
  usualBeat,
  valueOfTicks,
  valueTicks,
  within,
  type Meter,
  type NoteValue,
  type Tempo,
} from '../../model';
import { tempoText } from '../musicxml/tempoText';
import { halfWidth, shortened } from './elements';
import type { Losses } from './losses';
import { textMark } from './read/printedText';
import type { SourceMeasure, SourceTempo } from './sourceMeasure';

const QUARTER: NoteValue = { base: 'quarter', dots: 0 };
/** Programs store tempos as fractions such as 79.9998. */
const NOISE = 0.01;

const withoutNoise = (number: number): number =>
  Math.abs(Math.round(number) - number) < NOISE ? Math.round(number) : number;

function inBeats(quarters: number, beats: Omit<Tempo, 'perMinute'>): Tempo {
  return { ...beats, perMinute: withoutNoise(quarters / quartersPerMinute({ ...beats, perMinute: 1 })) };
}

/** Counted in quarters if their number is in range, and otherwise in the nearest value whose number is. */
function counted(quarters: number, losses: Losses): Tempo {
  const distance = (value: NoteValue): number => Math.abs(Math.log2(valueTicks(value) / QUARTER_TICKS));
  const tempos = [...PLAIN_VALUES]
    .sort((a, b) => distance(a) - distance(b))
    .map((beat) => inBeats(quarters, { beat }));
  const fitting = tempos.find(({ perMinute }) => within(perMinute, LIMITS.tempo));
  if (!fitting) losses.add('tempoLimited');
  return fitting ?? { beat: QUARTER, perMinute: clampTo(quarters, LIMITS.tempo) };
}

function numbered(
  { beat, tiedBeat, number = '', played }: SourceTempo,
  meter: Meter,
  losses: Losses,
): Tempo | undefined {
  const plain = halfWidth(number).replace(',', '.');
  const stated = Number(/\d+(\.\d+)?/.exec(plain)?.[0]);
  const sounded = played && valueOfTicks(Math.round((played / stated) * QUARTER_TICKS));
  const beats = { beat: beat ?? (sounded || usualBeat(meter)), ...(tiedBeat && { tiedBeat }) };
  if (Number(plain) !== stated) {
    const wording = shortened(number, LIMITS.headingLength, losses);
    return played
      ? inBeats(played, { ...beats, wording })
      : stated > 0
        ? { ...beats, wording, perMinute: stated }
        : undefined;
  }
  const tempo = { ...beats, perMinute: stated };
  if (played && Math.abs(played - quartersPerMinute(tempo)) > 1) losses.add('tempoDisagrees');
  return stated > 0 ? tempo : undefined;
}

export function tempoOf(source: SourceTempo, before: Tempo, meter: Meter, losses: Losses): Tempo | undefined {
  const { isPrinted, beat, tiedBeat, formerBeat, number, played } = source;
  let tempo: Tempo | undefined;
  if (beat && formerBeat) {
    const beats = { beat, formerBeat, ...(tiedBeat && { tiedBeat }) };
    const perMinute = (quartersPerMinute(before) * QUARTER_TICKS) / valueTicks(formerBeat);
    tempo = played ? inBeats(played, beats) : { ...beats, perMinute };
  } else if (number) tempo = numbered(source, meter, losses);
  if (isPrinted && !tempo) losses.add('tempoUnread');
  if (!tempo) return played ? { ...counted(played, losses), unprinted: true } : undefined;

  if (!within(tempo.perMinute, LIMITS.tempo)) {
    if (isPrinted) losses.add('tempoBeat');
    tempo = counted(quartersPerMinute(tempo), losses);
  }
  return patched(tempo, isPrinted ? { brackets: source.brackets } : { unprinted: true });
}

/** A measure prints one tempo. Any more inside it become words in their place, and are only played. */
export function spellOutInnerTempos({ shared, extent }: SourceMeasure): void {
  if (shared.changes.filter(({ marks }) => marks.tempo?.isPrinted).length < 2) return;
  shared.changes = shared.changes.map((change) => {
    const {
      onset,
      marks: { tempo },
    } = change;
    if (!tempo?.beat || !tempo.isPrinted || !tempo.number || onset === 0 || onset >= extent) return change;
    const text = tempoText({ ...tempo, beat: tempo.beat }, tempo.number);
    shared.directions.push({ onset, mark: textMark(text, 'above', shared.losses) });
    return { onset, marks: { tempo: { ...tempo, isPrinted: false } } };
  });
}

/** Two that stand at one barline: the printed one wins, and else the later. */
export function joinTempos(first: SourceTempo, second: SourceTempo, losses: Losses): SourceTempo {
  const [lost, kept] = first.isPrinted && !second.isPrinted ? [second, first] : [first, second];
  if (lost.isPrinted) losses.add(lost.number === kept.number ? 'twinMarks' : 'tempo');
  return { ...kept, played: kept.played ?? (lost.isPrinted ? undefined : lost.played) };
}
