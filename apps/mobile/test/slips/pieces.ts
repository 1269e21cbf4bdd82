// Printed parts to copy: random ones, and excerpts of real ones.
import { tupletCountsFor } from '@shafu/notation/edit';
import { detectFile } from '@shafu/notation/formats/detect';
import { finish, importPart, openMusicXml } from '@shafu/notation/formats/musicxml-import';
import {
  isFull,
  LIMITS,
  meterTicks,
  placedEvents,
  tupletCount,
  valueTicks,
  within,
} from '@shafu/notation/model';
import { readdirSync, readFileSync } from 'node:fs';
import { grace, scoreOf, start, stop, value } from '../../../../packages/notation/test/support/shorthand';
import { sharedPath } from '../../../../packages/notation/test/support/sharedData';

const METERS = [
  '4/4',
  '4/4',
  '3/4',
  '3/4',
  '2/4',
  '6/8',
  '2/2',
  '3/8',
  '5/4',
  '7/8',
  '9/8',
  '12/8',
  '3/2',
  '4/2',
  '1/4',
];
const LENGTHS = ['1', '2.', '2', '2', '4.', '4', '4', '4', '8.', '8', '8', '16'];
const PITCHES = ['C4', 'D4', 'E4', 'F#4', 'G4', 'A4', 'Bb4', 'C5', 'Eb5'];
const MARKS = [
  { kind: 'staccato' },
  { kind: 'accent' },
  { kind: 'fermata' },
  { kind: 'dynamic', text: 'p' },
  { kind: 'words', text: 'Solo', placement: 'above' },
];

function anyMeter(dice) {
  const [num, den] = dice.pick(METERS).split('/').map(Number);
  return { num, den };
}

function anyGroup(dice, length) {
  const count = dice.pick(tupletCountsFor(value(length)));
  const unequal = dice.pick([[], [], [], [2], [0.5, 0.5], [1.5, 0.5]]);
  const equal = count - unequal.reduce((sum, units) => sum + units, 0);
  const shares = dice.shuffled([...unequal.map((units) => `*${units}`), ...Array(equal).fill('')]);
  const members = shares.map((share) => (dice.oneIn(6) ? 'r' : dice.pick(PITCHES)) + share);
  return `(${count}:${length} ${members.join(' ')})`;
}

function anyMeasure(dice, ticks) {
  const items = [];
  for (let room = ticks; room > 0;) {
    const length = dice.pick(LENGTHS.filter((text) => valueTicks(value(text)) <= room));
    room -= valueTicks(value(length));
    if (valueTicks(value(length)) >= 480 && dice.oneIn(7)) items.push(anyGroup(dice, length));
    else items.push(`${dice.oneIn(5) ? 'r' : dice.pick(PITCHES)}:${length}`);
  }
  return items.join(' ');
}

/** Ties some notes to the next, adds marks and grace notes, and slurs some runs. */
function decorate(dice, score) {
  const events = score.measures.flatMap(placedEvents).map(({ event }) => event);
  let slurred = false;
  const notes = events.filter(({ kind }) => kind === 'note');
  events.forEach((event, index) => {
    const [previous, isNote] = [events[index - 1], event.kind === 'note'];
    if (dice.oneIn(5)) event.marks = [dice.pick(isNote ? MARKS : MARKS.slice(2))];
    if (!isNote) return;
    if (previous?.kind === 'note' && dice.oneIn(7)) {
      previous.tie = true;
      event.pitch = previous.pitch;
    } else if (dice.oneIn(15)) event.gracesBefore = [grace(dice.pick(PITCHES))];
    if (event === notes.at(-1) ? slurred : dice.oneIn(4)) {
      event.spannerEnds = [slurred ? stop('slur') : start('slur')];
      slurred = !slurred;
    }
  });
  return { ...score, measures: score.measures.map((measure) => ({ ...measure, items: [...measure.items] })) };
}

export function randomPiece(dice) {
  let meter = anyMeter(dice);
  const marks = { 1: { meter } };
  const bars = [];
  if (dice.oneIn(3)) marks[1].actualTicks = 240;
  for (const length = 4 + dice.below(8); bars.length < length;) {
    const own = (marks[bars.length + 1] ??= {});
    if (bars.length > 0 && dice.oneIn(14)) {
      const next = anyMeter(dice);
      if (next.num !== meter.num || next.den !== meter.den) own.meter = meter = next;
    }
    if (dice.oneIn(bars.at(-1) === 'R' ? 3 : 14)) own.rehearsalMark = `${bars.length}`;
    const silent = dice.oneIn(bars.at(-1) === 'R' ? 2 : 4);
    bars.push(silent ? 'R' : anyMeasure(dice, own.actualTicks ?? meterTicks(meter)));
  }
  const instrumentId = dice.pick(['concert', 'clarinet-bb']);
  return decorate(dice, scoreOf(bars.join('|'), { marks, instrumentId }));
}

/** The parts of two small real scores, or of them all in a longer run. */
export function importedParts() {
  const wanted = process.env.SLIP_RUNS ? /xml$|mxl$/ : /^clarinet/;
  return readdirSync(sharedPath('real-scores'))
    .filter((name) => wanted.test(name))
    .flatMap((name) => {
      const file = finish(openMusicXml(detectFile(readFileSync(sharedPath('real-scores', name))).text));
      return file.parts.map((_, index) => finish(importPart(file, index, name)).score);
    });
}

/** The keys make neither a group of 9 nor a note outside the piano's range. */
const canBeTyped = (measure) =>
  isFull(measure) &&
  placedEvents(measure).every(
    ({ event, tuplet }) =>
      event.kind !== 'slot' &&
      (!event.pitch || within(event.pitch.midi, LIMITS.enteredMidi)) &&
      (!tuplet || tupletCountsFor(tuplet.value).includes(tupletCount(tuplet))),
  );

export function excerptOf(dice, scores) {
  for (;;) {
    const score = dice.pick(scores);
    const first = dice.oneIn(5) ? 0 : dice.below(score.measures.length);
    const measures = score.measures.slice(first, first + 12);
    if (measures.length > 3 && measures.every(canBeTyped)) return { ...score, measures };
  }
}
