// Every part of a score, measure for measure in step with the edited one, as MusicXML and MIDI need them.
import {
  clefAtEnd,
  instrumentOf,
  sameMeter,
  sameTempo,
  type Instrument,
  type Measure,
  type Score,
} from '../../model';
import { ENSEMBLE_TEXT } from '../../strings/ensemble';
import { readOtherVoices } from '../musil';
import { firstMisfit, inStep, type Places } from './inStep';

export interface Part {
  readonly name: string;
  readonly instrument: Instrument;
  /**
   * By index, ascending, with the ensemble's meters, tempos and lengths. Never empty. Where it has none, the
   * part rests and keeps its key and clef.
   */
  readonly music: ReadonlyMap<number, Measure>;
}

export interface Ensemble {
  /** The edited part's, and then silent ones for as long as any other part goes on. */
  readonly measures: readonly Measure[];
  /** The edited part is first. */
  readonly parts: readonly Part[];
  /** A Japanese sentence for each part that cannot be exported rightly, naming it and the cause. */
  readonly leftOut: readonly string[];
}

/** A silent measure for one that `voice` holds beyond the edited part's original end. */
function tailMeasure(previous: Measure, voice: readonly Measure[], alignsWith: number): Measure {
  const { settings, actualTicks, rehearsalMark, tempoHeading } = voice[alignsWith]!;
  const { meter, tempo } = settings;
  const changesTempo = !sameTempo(tempo, (voice[alignsWith - 1] ?? previous).settings.tempo);
  return {
    settings: { ...previous.settings, meter, clef: clefAtEnd(previous), ...(changesTempo && { tempo }) },
    stated: {
      ...(changesTempo && { tempo: true }),
      ...(!sameMeter(meter, previous.settings.meter) && { meter: true }),
    },
    items: [],
    actualTicks,
    rehearsalMark,
    tempoHeading,
    alignsWith,
  };
}

export function ensembleOf(score: Score): Ensemble {
  const { voices, originalEnd } = readOtherVoices(score);
  const measures = [...score.measures];
  const places: Places = new Map();
  function place({ alignsWith }: Measure, index: number): void {
    if (alignsWith !== undefined) places.set(alignsWith, [...(places.get(alignsWith) ?? []), index]);
  }
  measures.forEach(place);

  const leftOut: string[] = [];
  const kept = voices.flatMap((voice) => {
    const reason = 'reason' in voice ? voice.reason : firstMisfit(measures, places, voice.measures);
    if (reason) leftOut.push(ENSEMBLE_TEXT.leftOut(voice.label, reason));
    if (reason || 'reason' in voice) return [];
    for (
      let own = originalEnd + measures.length - score.measures.length;
      own < voice.measures.length;
      own++
    ) {
      measures.push(tailMeasure(measures.at(-1)!, voice.measures, own));
      place(measures.at(-1)!, measures.length - 1);
    }
    return [voice];
  });

  const instrument = instrumentOf(score.instrumentId);
  const edited = {
    name: score.partName ?? instrument.nameJa,
    instrument,
    music: new Map(measures.entries()),
  };
  const others = kept.map((voice) => ({
    name: voice.label,
    instrument: instrumentOf(voice.instrumentId),
    music: inStep(measures, places, voice.measures),
  }));
  return { measures, parts: [edited, ...others], leftOut };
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
