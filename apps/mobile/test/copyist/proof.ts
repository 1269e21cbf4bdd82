// Everything but sound that a copy must share with its page, as lines that can be compared.
import { placedCarriers, placedEvents, spannersOf } from '@shafu/notation/model';

/** Sources nudge directions off their notes, and the copyist puts each at the nearest beat of the same note. */
const anywhereInNote = ({ offset: _, ...mark }) => Object.entries(mark).sort().join(' ');

/** The number of a tempo that is not printed is not on the page, and its brackets and a jump's wording cannot be typed. */
function structureOf({ settings: { meter, key, clef, tempo }, stated, signs = [], ...measure }, index) {
  const printsTempo = (index === 0 || stated?.tempo) && !tempo.unprinted;
  const names = 'tempoHeading rehearsalMark repeatStart repeatEnd ending barlineFermata actualTicks'.split(
    ' ',
  );
  return JSON.stringify([
    [meter.num, meter.den, meter.symbol, key.fifths, clef],
    printsTempo ? [tempo.beat, Math.round(tempo.perMinute)] : 'no tempo',
    signs.map(({ kind, until }) => [kind, until]),
    names.map((name) => measure[name]),
    measure.barline === 'double',
  ]);
}

function eventsOf(measure) {
  const events = placedEvents(measure);
  return placedCarriers(measure).map(({ carrier: { kind, pitch, value, slash, marks = [] }, place }) => {
    const { ticks } = events.find(({ item, member }) => item === place.item && member === place.member);
    const shown = marks.filter((mark) => mark.kind !== 'shelvedClef').map(anywhereInNote);
    const name = kind === 'grace' ? `grace ${value.base} ${slash}` : ticks;
    return [name, pitch ? `${pitch.step}${pitch.midi}` : 'rest', ...shown.sort()].join(' ');
  });
}

export function printedLines(measures) {
  const place = ({ at }) => `${at.measure + 1}:${[at.item, at.member, at.grace]}`;
  return [
    ...measures.map(
      (measure, index) => `${index + 1} ${structureOf(measure, index)} ${eventsOf(measure).join(', ')}`,
    ),
    ...spannersOf(measures)
      .map(
        ({ start, stop }) =>
          `${start.end.kind} ${start.end.placement ?? ''} ${place(start)} to ${place(stop)}`,
      )
      .sort(),
  ];
}
