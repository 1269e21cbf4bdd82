// Opens a native file.
import { normalizeScore } from '../../edit';
import type { Score } from '../../model';
import { childOutlines, finish, type Steps } from '../xml';
import { readOriginalEnd } from './originalEnd';
import { readVoice } from './readVoice';
import { openSource, type SourceExtras } from './source';

export interface MusilSummary {
  readonly title: string;
  readonly partName?: string;
  readonly instrumentId: string;
  readonly measureCount: number;
  readonly modifiedAt?: string;
}

export function readMusil(fileText: string): Score {
  return finish(readMusilInSteps(fileText));
}

/** Goes over the file twice, so the share done starts again once. */
export function* readMusilInSteps(fileText: string): Steps<Score> {
  const source = yield* openSource(fileText);
  const { text, version, voice, header, hasOtherVoices } = source;
  const measures = yield* readVoice(text, voice, {
    version,
    instrumentId: header.instrumentId,
    aligned: hasOtherVoices,
  });
  const originalEnd = hasOtherVoices ? readOriginalEnd(voice.attributes, measures) : 0;
  const sourceExtras: SourceExtras = { ...source, originalEnd };
  return normalizeScore({ ...header, measures, sourceExtras });
}

/** What a library row shows. The notes are not read, so a file that passes here may still be refused. */
export function summarizeMusil(fileText: string): MusilSummary {
  const { header, voice } = finish(openSource(fileText));
  const { title, partName, instrumentId, modifiedAt } = header;
  const measureCount = childOutlines(voice, 'measure').length;
  return {
    title,
    instrumentId,
    measureCount,
    ...(partName && { partName }),
    ...(modifiedAt && { modifiedAt }),
  };
}
