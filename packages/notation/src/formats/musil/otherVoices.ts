// The parts and voices that the app keeps but never edits, read for the exporters.
import { normalizeScore } from '../../edit';
import {
  filledTicks,
  instrumentOf,
  isKnownInstrument,
  measureTicks,
  Refusal,
  type Measure,
  type Score,
} from '../../model';
import { musilStrings } from '../../strings/musil';
import { xmlStrings } from '../../strings/xml';
import { childOutlines, type Outline, finish } from '../xml';
import type { Version } from './elements';
import { readVoice } from './readVoice';
import { instrumentIdOf, sourceExtrasOf } from './source';

/** `reason` says in Japanese why the voice cannot be read. */
type Music = { readonly measures: readonly Measure[] } | { readonly reason: string };

export type OtherVoice = { readonly label: string; readonly instrumentId: string } & Music;

export interface OtherVoices {
  readonly voices: readonly OtherVoice[];
  /** The other voices' measures from this index on lie beyond the edited voice's original end. */
  readonly originalEnd: number;
}

/** Unknown markup that holds music or moves time: reading past it would give wrong notes. */
const UNREAD_MUSIC = /<(note|rest|tuplet|measure|chord|grace|backup|forward)[\s/>]|\s(chord|grace)\s*=/;
const NOT_MARKUP = /<!--[^]*?-->|<!\[CDATA\[[^]*?]]>|<\?[^]*?\?>/g;

const hidesMusic = (source: string): boolean => UNREAD_MUSIC.test(source.replace(NOT_MARKUP, ''));

function isOneLine(measure: Measure): boolean {
  const members = measure.items.flatMap((item) => (item.kind === 'tuplet' ? item.members : []));
  return (
    filledTicks(measure) <= measureTicks(measure) &&
    ![measure, ...measure.items, ...members].some(
      ({ extras }) => extras && Object.values(extras).some(hidesMusic),
    )
  );
}

function readMusic(text: string, voice: Outline, instrumentId: string, version: Version): Music {
  const ahead = text.slice(voice.contentStart, childOutlines(voice, 'measure')[0]?.start ?? voice.contentEnd);
  if (hidesMusic(ahead)) return { reason: musilStrings.notOneLine };
  try {
    const measures = finish(readVoice(text, voice, { version, instrumentId, aligned: false }));
    if (measures.length === 0) return { reason: musilStrings.noMeasures };
    const faulty = measures.findIndex((measure) => !isOneLine(measure));
    if (faulty >= 0) return { reason: xmlStrings.inMeasure(faulty + 1, musilStrings.notOneLine) };
    return { measures: normalizeScore({ title: '', instrumentId, measures }).measures };
  } catch (error) {
    if (error instanceof Refusal) return { reason: error.message };
    throw error;
  }
}

const musicByVoice = new WeakMap<Outline, Music>();

export function readOtherVoices(score: Score): OtherVoices {
  const source = sourceExtrasOf(score);
  if (!source?.hasOtherVoices) return { voices: [], originalEnd: 0 };
  const { text, root, originalEnd } = source;
  const { otherVoicesVersion } = source.headerElement;
  const voices = childOutlines(root, 'part').flatMap((part, partIndex): OtherVoice[] => {
    const statedId = instrumentIdOf(part);
    const instrumentId = part === source.part ? score.instrumentId : statedId;
    const name = isKnownInstrument(instrumentId) ? instrumentOf(instrumentId).nameJa : undefined;
    const outlines = childOutlines(part, 'voice');
    const labelOf = (index: number): string =>
      musilStrings.voiceLabel(partIndex + 1, name, outlines.length > 1 ? index + 1 : undefined);
    if (outlines.length === 0)
      return [{ label: labelOf(0), instrumentId, reason: musilStrings.noVoiceInPart }];
    return outlines.flatMap((voice, index) => {
      if (voice === source.voice) return [];
      if (!musicByVoice.has(voice))
        musicByVoice.set(voice, readMusic(text, voice, statedId, otherVoicesVersion));
      return [{ label: labelOf(index), instrumentId, ...musicByVoice.get(voice)! }];
    });
  });
  return { voices, originalEnd };
}
