// Every part of a score, measure for measure in step with the edited one, as MusicXML and MIDI need them.
import {
  filledTicks,
  instrumentOf,
  measureNumber,
  measureTicks,
  sameMeter,
  sameTempo,
  type Instrument,
  type Item,
  type Measure,
  type Score,
} from '../../model';
import { ENSEMBLE_TEXT } from '../../strings/ensemble';
import { readOtherVoices } from '../musil';

export interface Part {
  readonly name: string;
  readonly instrument: Instrument;
  readonly measures: readonly Measure[];
}

export interface Ensemble {
  /** The edited part is first. The others have its meters, tempos, lengths and marks. */
  readonly parts: readonly [Part, ...Part[]];
  /** A Japanese sentence for each part that cannot be exported rightly, naming it and the cause. */
  readonly leftOut: readonly string[];
}

const isSilent = ({ items }: Measure): boolean =>
  items.every(({ kind }) => kind === 'rest' || kind === 'measureRest');

/** Why `other` cannot sound with the edited measure at `index`, if it cannot. */
function misfit(edited: readonly Measure[], index: number, other: Measure | undefined): string | undefined {
  const measure = edited[index]!;
  if (!other || isSilent(other)) return undefined;
  const number = measureNumber(edited, index);
  if (!sameMeter(measure.settings.meter, other.settings.meter)) return ENSEMBLE_TEXT.meterDiffers(number);
  const fits =
    other.actualTicks === undefined
      ? filledTicks(other) <= measureTicks(measure)
      : other.actualTicks === measureTicks(measure);
  return fits ? undefined : ENSEMBLE_TEXT.lengthDiffers(number);
}

function partnerOf({ alignsWith }: Measure, voice: readonly Measure[]): Measure | undefined {
  return alignsWith === undefined ? undefined : voice[alignsWith];
}

function firstMisfit(edited: readonly Measure[], voice: readonly Measure[]): string | undefined {
  for (const [index, measure] of edited.entries()) {
    const reason = misfit(edited, index, partnerOf(measure, voice));
    if (reason) return reason;
  }
  return undefined;
}

/** Adds silent measures for what `voice` holds beyond the edited part's original end. */
function withTail(edited: readonly Measure[], voice: readonly Measure[], from: number): readonly Measure[] {
  let { settings } = edited.at(-1)!;
  const tail = voice
    .slice(from)
    .map(({ settings: { meter, tempo }, actualTicks, rehearsalMark }, offset): Measure => {
      const changesTempo = !sameTempo(tempo, voice[from + offset - 1]!.settings.tempo);
      settings = { ...settings, meter, ...(changesTempo && { tempo }) };
      return { settings, items: [], actualTicks, rehearsalMark, alignsWith: from + offset };
    });
  return edited.concat(tail);
}

function withoutClosingTie(items: readonly Item[]): readonly Item[] {
  const untied = { tie: undefined, split: undefined };
  return items.map((item, index) => {
    if (index < items.length - 1) return item;
    if (item.kind !== 'tuplet') return { ...item, ...untied };
    return { ...item, members: item.members.with(-1, { ...item.members.at(-1)!, ...untied }) };
  });
}

function inStep(edited: readonly Measure[], voice: readonly Measure[]): Measure[] {
  let { key, clef } = (edited.map((measure) => partnerOf(measure, voice)).find(Boolean) ?? voice[0]!)
    .settings;
  return edited.map((measure, index) => {
    const other = partnerOf(measure, voice);
    if (other) ({ key, clef } = other.settings);
    const items = other && filledTicks(other) <= measureTicks(measure) ? other.items : [];
    const runsOn = other && edited[index + 1]?.alignsWith === measure.alignsWith! + 1;
    return {
      ...measure,
      settings: { ...measure.settings, key, clef },
      items: runsOn ? items : withoutClosingTie(items),
    };
  });
}

export function ensembleOf(score: Score): Ensemble {
  const { voices, originalEnd } = readOtherVoices(score);
  const kept: Part[] = [];
  const leftOut: string[] = [];
  let edited = score.measures;

  for (const voice of voices) {
    if ('reason' in voice) {
      leftOut.push(ENSEMBLE_TEXT.leftOut(voice.label, voice.reason));
      continue;
    }
    const reason = firstMisfit(edited, voice.measures);
    if (reason) {
      leftOut.push(ENSEMBLE_TEXT.leftOut(voice.label, reason));
      continue;
    }
    edited = withTail(edited, voice.measures, originalEnd + edited.length - score.measures.length);
    kept.push({ name: voice.label, instrument: instrumentOf(voice.instrumentId), measures: voice.measures });
  }

  const instrument = instrumentOf(score.instrumentId);
  const others = kept.map((part) => ({ ...part, measures: inStep(edited, part.measures) }));
  return { parts: [{ name: instrument.nameJa, instrument, measures: edited }, ...others], leftOut };
}

const DRUM_CHANNEL = 9;
const MELODIC_CHANNELS = 15;
const PORTS = 16;

/** Each part has a channel to itself. Both count from 0. */
export function midiChannelOf(partIndex: number): { port: number; channel: number } {
  const place = partIndex % MELODIC_CHANNELS;
  return {
    port: Math.floor(partIndex / MELODIC_CHANNELS) % PORTS,
    channel: place < DRUM_CHANNEL ? place : place + 1,
  };
}
