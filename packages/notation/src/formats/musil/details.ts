// The fields of measures and events that version 1 has no attribute for.
import {
  BARLINES,
  BREAKS,
  CLEFS,
  type Clef,
  type Marked,
  type Measure,
  type Member,
  type Note,
  type Pushable,
} from '../../model';
import type { Outline, Writable } from '../xml';
import type { Reading } from './extras';
import { fieldElement, needed, oneOf, present, readFields, text, type Fields } from './fields';
import { decimal, integer } from './values';

type InAttributes = 'rehearsalMark' | 'actualTicks' | 'repeatStart' | 'repeatEnd' | 'ending' | 'alignsWith';
type InOtherElements = 'settings' | 'stated' | 'signs' | 'shelvedClefs' | 'items' | 'extras';
type NeverSaved = keyof Pushable | 'openOctaves';

const MEASURE_DETAILS: Fields<Omit<Measure, InAttributes | InOtherElements | NeverSaved>> = {
  tempoHeading: text,
  number: integer,
  uncounted: present,
  breakBefore: oneOf(BREAKS),
  barline: oneOf(BARLINES),
  barlineFermata: present,
};

const SHELVED_CLEF: Fields<{ instrumentId: string; clef: Clef }> = {
  instrumentId: needed(text),
  clef: needed(oneOf(CLEFS)),
};

type NoteElsewhere =
  keyof Marked | 'kind' | 'id' | 'pitch' | 'tie' | 'stemDir' | `graces${string}` | 'extras';

export const NOTE_DETAILS: Fields<Omit<Note, NoteElsewhere>> = { ownAccidental: present, tiedIn: present };
export const MEMBER_DETAILS: Fields<Pick<Member, 'units'>> = { units: decimal };
export const MEMBER_NOTE_DETAILS = { ...NOTE_DETAILS, ...MEMBER_DETAILS };

export function readMeasureDetails(
  measure: Writable<Measure>,
  added: readonly Outline[],
  reading: Reading,
): void {
  for (const element of added) {
    if (element.name === 'details') Object.assign(measure, readFields(element, MEASURE_DETAILS, reading));
    if (element.name !== 'shelvedClef') continue;
    const { instrumentId, clef } = readFields(element, SHELVED_CLEF, reading);
    measure.shelvedClefs = { ...measure.shelvedClefs, [instrumentId]: clef };
  }
}

export function writeMeasureDetails(measure: Measure, line: string): string {
  const shelved = Object.entries(measure.shelvedClefs ?? {}).map(([instrumentId, clef]) =>
    fieldElement('shelvedClef', SHELVED_CLEF, { instrumentId, clef }, line),
  );
  return fieldElement('details', MEASURE_DETAILS, measure, line) + shelved.join('');
}
