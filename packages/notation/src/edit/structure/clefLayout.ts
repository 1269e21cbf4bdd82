// Where a part's clefs stand: those that are shown, and those set aside for its other instruments.
import {
  mapCarriers,
  markList,
  patched,
  placedCarriers,
  someCarrier,
  type Carrier,
  type Clef,
  type Instrument,
  type Mark,
  type Measure,
} from '../../model';

/** A clef at the start of a measure, or ahead of the note or rest with this id. */
export interface ClefChange {
  readonly measure: number;
  readonly eventId?: string;
  readonly clef: Clef;
}

/** One instrument's clefs, in order. */
export type ClefLayout = readonly ClefChange[];

export const isClefMark = ({ kind }: Mark): boolean => kind === 'clef' || kind === 'shelvedClef';

export const hasClefMarks = (measure: Measure): boolean =>
  someCarrier(measure, ({ marks }) => marks !== undefined && marks.some(isClefMark));

/** By instrument id. The one that is shown comes first. */
export function clefLayoutsOf(measures: readonly Measure[], shownId: string): Map<string, ClefLayout> {
  const layouts = new Map<string, ClefChange[]>([[shownId, []]]);
  function addShelved(id: string, change: ClefChange): void {
    if (id !== shownId) (layouts.get(id) ?? layouts.set(id, []).get(id)!).push(change);
  }
  const shown = layouts.get(shownId)!;
  measures.forEach((own, measure) => {
    if (measure === 0 || own.stated?.clef) shown.push({ measure, clef: own.settings.clef });
    for (const id in own.shelvedClefs) addShelved(id, { measure, clef: own.shelvedClefs[id]! });
    if (!hasClefMarks(own)) return;
    for (const { carrier } of placedCarriers(own)) {
      for (const mark of carrier.marks ?? []) {
        const at = { measure, eventId: carrier.id };
        if (mark.kind === 'clef') shown.push({ ...at, clef: mark.clef });
        if (mark.kind === 'shelvedClef') addShelved(mark.instrumentId, { ...at, clef: mark.clef });
      }
    }
  });
  return layouts;
}

/** The same music for `to`: its own usual clef in place of the other's, and of any that it does not read. */
export function adaptedLayout(layout: ClefLayout, from: Instrument, to: Instrument): ClefLayout {
  const adapt = (clef: Clef): Clef =>
    clef !== from.defaultClef && to.clefs.includes(clef) ? clef : to.defaultClef;
  return layout.flatMap((change, index) => {
    const [before, clef] = [layout[index - 1]?.clef, adapt(change.clef)];
    const changesNoMore =
      before && adapt(before) === clef && (before !== change.clef || to.clefs.length === 1);
    return changesNoMore ? [] : [{ ...change, clef }];
  });
}

export function sameLayout(a: ClefLayout, b: ClefLayout): boolean {
  const same = ({ measure, eventId, clef }: ClefChange, other: ClefChange): boolean =>
    measure === other.measure && eventId === other.eventId && clef === other.clef;
  return a.length === b.length && a.every((change, index) => same(change, b[index]!));
}

/** Replaces the marks that `goes` picks with those that `added` gives each event. */
export function withClefMarks(
  measure: Measure,
  goes: (mark: Mark) => boolean,
  added: (eventId: string) => readonly Mark[],
): Measure {
  return mapCarriers(measure, (carrier) => {
    const { marks = [] } = carrier;
    const own = added(carrier.id);
    if (own.length === 0 && !marks.some(goes)) return carrier;
    const kept = marks.filter((mark) => !goes(mark));
    return patched<Carrier>(carrier, { marks: markList([...kept, ...own]) }) as typeof carrier;
  });
}

export function withoutClefMarks(measure: Measure): Measure {
  return withClefMarks(
    measure,
    ({ kind }) => kind === 'clef',
    () => [],
  );
}
