// Laying copied measures into a score, with their meters and the marks on their barlines.
import {
  carryForward,
  DEFAULT_SETTINGS,
  isJump,
  patched,
  sameSetting,
  signList,
  type Measure,
  type Patch,
  type Score,
  type Sign,
} from '../../model';
import { insertBlankMeasures } from '../blankMeasures';
import { atHome, rehomeFrom } from '../reflow';
import { marksAround } from '../structure/barlineMarks';
import { openMeasures, removeMeasures } from '../structure/measures';
import { setOver } from '../structure/statements';

/** A measure with nothing on its barlines. */
const BARE: Measure = { settings: DEFAULT_SETTINGS, items: [] };

/** New measures at the head of a section take over what opens it: its letter, key, tempo and repeat sign. */
export function openSection(measures: Measure[], index: number, count: number): void {
  const head = measures[index]!;
  insertBlankMeasures(measures, index, count);
  const opening = { ...marksAround(head, undefined), uncounted: undefined };
  for (let own = index; own < index + count; own++) {
    measures[own] = patched<Measure>(
      { settings: head.settings, items: [] },
      { ...(own === index && opening), ending: head.ending },
    );
  }
  measures[index + count] = patched(head, {
    ...marksAround(BARE, head),
    uncounted: head.uncounted,
  });
  carryForward(measures, index, index + count);
}

/** Makes the `count` measures from `first` into `wanted`. What closed the last of them closes the new last. */
export function resize(
  score: Score,
  measures: Measure[],
  first: number,
  count: number,
  wanted: number,
): void {
  if (wanted === count) return;
  const closer = measures[first + count - 1]!;
  if (wanted > count) {
    measures[first + count - 1] = patched(closer, marksAround(closer, BARE));
    openMeasures(measures, first + count, wanted - count);
    for (let own = first + count; own < first + wanted; own++)
      measures[own] = patched(measures[own]!, { ending: closer.ending });
  } else removeMeasures(measures, first + wanted, count - wanted, score.instrumentId);
  const last = measures[first + wanted - 1]!;
  measures[first + wanted - 1] = patched(last, marksAround(last, closer));
}

const signId = (sign: Sign): string => (isJump(sign) ? 'jump' : `${sign.kind} ${sign.number ?? 1}`);

/** A repeat comes along only with both its signs, since one alone would pair with a sign of the score. */
function holdsWholeRepeats(sources: readonly Measure[]): boolean {
  const firstSign = sources.find(({ repeatStart, repeatEnd, ending }) => repeatStart ?? repeatEnd ?? ending);
  const lastSign = sources.findLast(({ repeatStart, repeatEnd }) => repeatStart ?? repeatEnd);
  return Boolean(firstSign?.repeatStart && lastSign?.repeatEnd);
}

/** The score's own marks stay. A rehearsal mark or sign that it has elsewhere is not doubled. */
function bringBarlineMarks(measures: Measure[], first: number, sources: readonly Measure[]): void {
  const isNamed = sources.some(({ rehearsalMark, signs }) => rehearsalMark ?? signs);
  const taken = new Set(
    isNamed ? measures.flatMap(({ rehearsalMark, signs = [] }) => [rehearsalMark, ...signs.map(signId)]) : [],
  );
  const targets = measures.slice(first, first + sources.length);
  const repeats =
    holdsWholeRepeats(sources) && !targets.some((own) => own.repeatStart ?? own.repeatEnd ?? own.ending);
  sources.forEach((source, offset) => {
    const target = targets[offset]!;
    const signs = source.signs?.filter((sign) => !taken.has(signId(sign))) ?? [];
    const isInside = offset < sources.length - 1;
    const brought: Patch<Measure> = {
      rehearsalMark:
        target.rehearsalMark ?? (taken.has(source.rehearsalMark) ? undefined : source.rehearsalMark),
      tempoHeading: target.tempoHeading ?? (offset > 0 ? source.tempoHeading : undefined),
      barline: target.barline ?? (isInside ? source.barline : undefined),
      barlineFermata: target.barlineFermata ?? source.barlineFermata,
      uncounted: target.uncounted ?? (offset > 0 ? source.uncounted : undefined),
      ...(signs.length > 0 && { signs: signList([...(target.signs ?? []), ...signs]) }),
      ...(repeats && { repeatStart: source.repeatStart, repeatEnd: source.repeatEnd, ending: source.ending }),
    };
    measures[first + offset] = patched(target, brought);
  });
}

/** The passage opens in the key and tempo of its new place, and keeps the changes that it makes on the way. */
function bringChanges<Name extends 'key' | 'tempo'>(
  measures: Measure[],
  first: number,
  sources: readonly Measure[],
  name: Name,
): void {
  const change = sources.findIndex(({ settings }) => !sameSetting(name, settings, sources[0]!.settings));
  if (change > 0)
    setOver(
      measures,
      first + change,
      name,
      sources.slice(change).map(({ settings }) => settings[name]),
    );
}

/** Gives the measures from `first` the music of `sources`. They keep their clefs and their place beside other parts. */
export function layMeasures(measures: Measure[], first: number, sources: readonly Measure[]): void {
  sources.forEach(({ items, actualTicks }, offset) => {
    measures[first + offset] = patched(atHome(measures[first + offset]!), { items, actualTicks });
  });
  rehomeFrom(measures, first + sources.length);
  setOver(
    measures,
    first,
    'meter',
    sources.map(({ settings }) => settings.meter),
  );
  bringChanges(measures, first, sources, 'key');
  bringChanges(measures, first, sources, 'tempo');
  bringBarlineMarks(measures, first, sources);
}
