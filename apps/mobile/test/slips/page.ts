// A piece as the copyist reads it, one printed note or rest at a time, and as the copy is compared with it.
import {
  instrumentOf,
  isFull,
  measureTicks,
  placedEvents,
  sameKey,
  sameMeter,
  spannersOf,
  tiesOnward,
  toWritten,
  tupletCount,
  WHOLE_TICKS,
  writtenFifths,
} from '@shafu/notation/model';
import { pitchText } from '../../../../packages/notation/test/support/shorthand';

/** What the measure settings sheet is needed for. Absent if nothing. */
function changesAt({ measures, instrumentId }, index) {
  const [{ settings, actualTicks, rehearsalMark }, before] = [measures[index], measures[index - 1]?.settings];
  const changes = {
    ...(before && !sameMeter(before.meter, settings.meter) && { meter: settings.meter }),
    ...(before &&
      !sameKey(before.key, settings.key) && {
        writtenFifths: writtenFifths(settings.key, instrumentOf(instrumentId)),
      }),
    ...(actualTicks && { actualTicks }),
    ...(rehearsalMark && { rehearsalMark }),
  };
  return Object.keys(changes).length > 0 ? changes : undefined;
}

const isCopied = (mark) => !mark.offset && mark.kind !== 'clef' && mark.kind !== 'shelvedClef';

export function pageOf(score) {
  const symbols = [];
  const byPlace = new Map();
  let previous;
  score.measures.forEach((measure, index) => {
    let group;
    placedEvents(measure).forEach(({ event, item, member, tuplet, value, ticks }, order) => {
      if (!member) group = tuplet && { count: tupletCount(tuplet), value: tuplet.value };
      const silent =
        event.kind === 'rest' && !tuplet && ticks === WHOLE_TICKS && ticks === measureTicks(measure);
      const symbol = {
        kind: silent ? 'measureRest' : event.kind,
        measure: index,
        changes: order === 0 ? changesAt(score, index) : undefined,
        value,
        group,
        written:
          event.pitch && toWritten(event.pitch, measure.settings.key, instrumentOf(score.instrumentId)),
        tied: tiesOnward(previous),
        marks: event.marks?.filter(isCopied) ?? [],
        graces: event.gracesBefore?.map(({ pitch, value: drawn }) => ({ pitch, value: drawn })) ?? [],
      };
      symbols.push(symbol);
      byPlace.set(`${index} ${item} ${member}`, symbol);
      previous = event;
    });
  });
  const symbolAt = ({ at }) => byPlace.get(`${at.measure} ${at.item} ${at.member}`);
  const slurs = spannersOf(score.measures)
    .filter(({ start, stop }) => start.end.kind === 'slur' && !start.at.grace && !stop.at.grace)
    .map(({ start, stop }) => [symbolAt(start), symbolAt(stop)]);
  return { symbols, slurs };
}

const valueText = ({ base, dots }) => base + '.'.repeat(dots);

function symbolText({ kind, changes, written, value, group, tied, marks, graces }, index, symbols) {
  return [
    changes && JSON.stringify(changes),
    group && group !== symbols[index - 1]?.group && `(${group.count}:${valueText(group.value)}`,
    ...graces.map(({ pitch }) => `grace ${pitchText(pitch)}`),
    tied && '~',
    kind === 'measureRest' ? 'R' : `${written ? pitchText(written) : 'r'}:${valueText(value)}`,
    ...marks.map((mark) => mark.text ?? mark.kind),
  ]
    .filter(Boolean)
    .join(' ');
}

/** One line for each measure up to the last with music, and one for the slurs. */
export function printed(score) {
  const measures = score.measures.slice(0, score.measures.findLastIndex(({ items }) => items.length) + 1);
  const { symbols, slurs } = pageOf({ ...score, measures });
  const lines = measures.map((measure) => (isFull(measure) ? '|' : '| short'));
  symbols.forEach((symbol, index) => (lines[symbol.measure] += ` ${symbolText(symbol, index, symbols)}`));
  const spans = slurs.map((ends) => ends.map((end) => symbols.indexOf(end)).join('-'));
  return [...lines, `slurs ${[...new Set(spans)].sort()}`];
}
