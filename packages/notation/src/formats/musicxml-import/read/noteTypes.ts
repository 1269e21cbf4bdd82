// MusicXML's note types, which reach past the app's values at both ends.
import { DURATION_BASES, valueOfTicks, WHOLE_TICKS, type NoteValue } from '../../../model';

const LONGER = ['maxima', 'long', 'breve'];
const TYPES = [...LONGER, ...DURATION_BASES, '256th', '512th', '1024th'];

export function typeTicks(type: string | undefined, dots: number): number | undefined {
  const index = TYPES.indexOf(type ?? '');
  return index < 0 ? undefined : WHOLE_TICKS * 2 ** (LONGER.length - index) * (2 - 2 ** -dots);
}

export function typeValue(type: string | undefined, dots: number): NoteValue | undefined {
  return valueOfTicks(typeTicks(type, dots) ?? 0);
}
