// The clef and the octave line in force at a note, which together decide where on the staff it stands.
import { placedCarriers, type PlaceInMeasure } from './carriers';
import type { Clef } from './clef';
import { markOf } from './marks';
import { MIDDLE_LINE } from './pitch';
import { comparePositions } from './position';
import type { Carrier, Measure, Slot } from './score';
import { spannerRule } from './spannerKinds';

export interface Register {
  readonly clef: Clef;
  /** How many octaves higher the notes are than they are drawn: 1 under 8va. */
  readonly octaves: number;
}

/** The written diatonic step that is drawn on the middle line. */
export function middleLineOf({ clef, octaves }: Register): number {
  return MIDDLE_LINE[clef] + 7 * octaves;
}

export interface RegisterReader {
  /** Call with each event and grace note in turn. It gives the same object until something changes. */
  readonly next: (event: Carrier | Slot) => Register;
  /** What is in force after those that have been read. */
  readonly now: () => Register;
}

export function registerReader(measure: Measure): RegisterReader {
  let register: Register = { clef: measure.settings.clef, octaves: measure.openOctaves ?? 0 };
  return {
    now: () => register,
    next(event) {
      if (event.kind === 'slot') return register;
      const clef = markOf(event, 'clef')?.clef;
      if (clef) register = { ...register, clef };
      let own = register;
      for (const { kind, edge, offset } of event.spannerEnds ?? []) {
        const { octaves } = spannerRule(kind);
        if (!octaves) continue;
        register = { ...register, octaves: edge === 'start' ? octaves : 0 };
        if (edge === 'start' && !offset) own = register;
      }
      return own;
    },
  };
}

/** In force for the selected event, or for a note that would be entered at a caret, ahead of the event there. */
export function registerAt(measure: Measure, at: PlaceInMeasure & { readonly selected: boolean }): Register {
  const reader = registerReader(measure);
  const target = { grace: at.selected ? 0 : -Infinity, ...at, measure: 0 };
  for (const { carrier, place } of placedCarriers(measure)) {
    const order = comparePositions({ ...place, measure: 0 }, target);
    if (order === 0 && at.selected) return reader.next(carrier);
    if (order >= 0) break;
    reader.next(carrier);
  }
  return reader.now();
}
