// A change of instrument. Each instrument's clefs are set aside when it goes, and come back with it.
import {
  carryForward,
  instrumentOf,
  keyFromWritten,
  patched,
  toConcert,
  toWritten,
  writtenFifths,
  type Clef,
  type Mark,
  type Measure,
  type Settings,
} from '../../model';
import { STRUCTURE_TEXT } from '../../strings/structure';
import { resultOf } from '../flow';
import { changedRange, type EditResult, type EditState } from '../state';
import {
  adaptedLayout,
  clefLayoutsOf,
  hasClefMarks,
  isClefMark,
  sameLayout,
  withClefMarks,
  type ClefLayout,
} from './clefLayout';
import { repitch, requireWritable } from './repitch';
import { notStating, stating } from './statements';

type Layouts = ReadonlyMap<string, ClefLayout>;

/** For an instrument without clefs of its own: the others' that keep the most changes, or else the first's. */
function derivedLayout(layouts: Layouts, id: string): ClefLayout {
  return [...layouts]
    .filter(([other]) => other !== id)
    .map(([other, layout]) => adaptedLayout(layout, instrumentOf(other), instrumentOf(id)))
    .reduce((best, layout) => (layout.length > best.length ? layout : best));
}

/** Shows the layout of `shownId`, and shelves the others. */
function withLayouts(measures: readonly Measure[], layouts: Layouts, shownId: string): Measure[] {
  const atBarlines = new Map<number, Record<string, Clef>>();
  const atEvents = new Map<string, Mark[]>();
  for (const [instrumentId, layout] of layouts) {
    for (const { measure, eventId, clef } of layout) {
      const mark: Mark =
        instrumentId === shownId ? { kind: 'clef', clef } : { kind: 'shelvedClef', clef, instrumentId };
      if (eventId === undefined)
        atBarlines.set(measure, { ...atBarlines.get(measure), [instrumentId]: clef });
      else atEvents.set(eventId, [...(atEvents.get(eventId) ?? []), mark]);
    }
  }
  const changed = measures.map((measure, index) => {
    const hasMarks = hasClefMarks(measure);
    if (!hasMarks && !atBarlines.has(index) && !measure.stated?.clef && !measure.shelvedClefs) return measure;
    const { [shownId]: clef, ...shelved } = atBarlines.get(index) ?? {};
    // Every clef at an event was read from a mark there.
    const marked = hasMarks
      ? withClefMarks(measure, isClefMark, (eventId) => atEvents.get(eventId) ?? [])
      : measure;
    return patched(
      clef ? stating(marked, 'clef', { ...measure.settings, clef }) : notStating(marked, 'clef'),
      {
        shelvedClefs: Object.keys(shelved).length > 0 ? shelved : undefined,
      },
    );
  });
  carryForward(changed, ...changedRange(measures, changed));
  return changed;
}

/** Shows the same sounding music for another instrument. */
export function changeInstrument(state: EditState, instrumentId: string): EditResult {
  const { score, cursor } = state;
  if (instrumentId === score.instrumentId) return state;
  requireWritable(score.measures, instrumentOf(instrumentId), STRUCTURE_TEXT.unwritableIn);
  const known = clefLayoutsOf(score.measures, score.instrumentId);
  const others = [...known.keys()].filter((id) => id !== instrumentId).sort();
  const layouts = new Map([
    [instrumentId, known.get(instrumentId) ?? derivedLayout(known, instrumentId)],
    ...others.map((id) => [id, known.get(id)!] as const),
  ]);
  // Shelving nothing that would be derived again lets a change and its reversal give the very same score.
  for (const id of others) if (sameLayout(layouts.get(id)!, derivedLayout(layouts, id))) layouts.delete(id);
  return resultOf({ ...score, instrumentId }, withLayouts(score.measures, layouts, instrumentId), cursor);
}

/** For a part copied under the wrong instrument: keeps what is written, and transposes what is stored. */
export function correctInstrument(state: EditState, instrumentId: string): EditResult {
  const { score, cursor } = state;
  if (instrumentId === score.instrumentId) return state;
  const [wrong, right] = [instrumentOf(score.instrumentId), instrumentOf(instrumentId)];
  const layouts = clefLayoutsOf(score.measures, score.instrumentId);
  layouts.set(instrumentId, layouts.get(score.instrumentId)!).delete(score.instrumentId);

  const corrected = new Map<Settings, Settings>();
  const measures = withLayouts(score.measures, layouts, instrumentId).map((measure) => {
    const { settings } = measure;
    if (!corrected.has(settings)) {
      corrected.set(settings, {
        ...settings,
        key: keyFromWritten(writtenFifths(settings.key, wrong), right),
      });
    }
    return { ...measure, settings: corrected.get(settings)! };
  });
  repitch(measures, right, (index) => ({ pitch }) => {
    const written = toWritten(pitch, score.measures[index]!.settings.key, wrong);
    return { pitch: toConcert(written, measures[index]!.settings.key, right) };
  });
  return resultOf({ ...score, instrumentId }, measures, cursor);
}
