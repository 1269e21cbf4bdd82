import { AppState } from 'react-native';
import { scoreOf } from '../../../../packages/notation/test/support/shorthand';
import { LEDGER_ROOM } from '../../src/screens/editor/staff/placement';
import { createViewport } from '../../src/screens/editor/staff/viewport';
import { diceFor, seeds } from '../slips/dice';

const [TITLE, WIDTH, HEIGHT] = [32, 390, 400];
/** Of very different widths and heights, so that every guess is wrong. */
const BARS = scoreOf(`C5:1 | G3:4 C7:4 E3:2 | ${'C#5:16 D5:16 '.repeat(8)} | R | C5:2 D5:2`).measures;

/** A staff in a scroll view that, like a real one, stops at its content's ends and reports every move. */
function staffShowing(measures) {
  const viewport = createViewport(TITLE);
  const start = (measure) => ({ measure, item: 0, selected: false });
  let wanted = {
    score: { ...scoreOf(''), measures },
    cursor: start(measures.length - 1),
    width: WIDTH,
    height: HEIGHT,
  };
  let [offset, drawn] = [0, undefined];
  const moveTo = (y) => {
    offset = Math.max(0, Math.min(y, TITLE + drawn.shift + drawn.galley.height + LEDGER_ROOM - HEIGHT));
  };
  function render(changes = {}) {
    wanted = { ...wanted, ...changes };
    drawn = viewport.layOut(wanted, wanted.cursor);
    viewport.rendered();
    moveTo(offset);
    viewport.scrolledTo(offset);
  }
  viewport.attach({ scrollTo: ({ y }) => moveTo(y) });
  viewport.revision.subscribe(() => render());
  render();
  return {
    score: () => wanted.score,
    cursor: () => wanted.cursor.measure,
    edit: (score, measure) => render({ score, cursor: start(measure) }),
    scrollBy(distance) {
      moveTo(offset + distance);
      viewport.scrolledTo(offset);
    },
    /** With their places in the view. */
    lines: () =>
      drawn.lines
        .map(({ system, top }) => ({ system, y: TITLE + drawn.shift + top - offset }))
        .filter(({ system, y }) => y < HEIGHT && y + system.height > 0),
    offset: () => offset,
    tapAt: (y) => viewport.placeAt(WIDTH / 2, y + offset - TITLE).measure,
  };
}

const holds = ({ system }, measure) => measure >= system.first && measure < system.first + system.count;
const places = (staff) => staff.lines().map(({ system, y }) => [system.key, Math.round(y)]);
const someBars = (dice, count) => Array.from({ length: count }, () => ({ ...dice.pick(BARS) }));

function expectFilledAndTouchable(staff) {
  const lines = staff.lines();
  const [first, last] = [lines[0], lines.at(-1)];
  expect(first.y <= 0 || first.system.first === 0).toBe(true);
  expect(last.y + last.system.height >= HEIGHT || !last.system.next).toBe(true);
  lines.forEach((line, index) => {
    if (index > 0) expect(line.y).toBeCloseTo(lines[index - 1].y + lines[index - 1].system.height);
    expect(holds(line, staff.tapAt(line.y + line.system.height / 2))).toBe(true);
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

test.each(seeds(12))(
  'edits, jumps and scrolling always leave music in view, which a pause never moves (%i)',
  async (seed) => {
    const dice = diceFor(seed);
    const staff = staffShowing(someBars(dice, dice.pick([60, 400])));
    const edits = [
      (score) => score,
      (score, at) => ({
        ...score,
        measures: score.measures.toSpliced(at, 1, ...someBars(dice, 1 + dice.below(50))),
      }),
      (score) => ({ ...score, measures: score.measures.map((own) => ({ ...own })) }),
      (score) => ({ ...score, instrumentId: dice.pick(['concert', 'alto-sax', 'piccolo']) }),
    ];
    for (let step = 0; step < 30; step++) {
      if (dice.oneIn(3)) {
        const before = places(staff);
        await jest.advanceTimersByTimeAsync(dice.pick([210, 2000]));
        expect(places(staff)).toEqual(before);
      } else if (dice.oneIn(2)) {
        const direction = dice.pick([-1, 1]);
        for (let frames = dice.below(40); frames > 0; frames--) staff.scrollBy(direction * 45);
      } else {
        const at = dice.oneIn(2) ? staff.cursor() : dice.below(staff.score().measures.length);
        staff.edit(dice.pick(edits)(staff.score(), at), at);
        const { system, y } = staff.lines().find((line) => holds(line, at));
        expect([y >= 0, y + system.height <= HEIGHT]).toEqual([true, true]);
      }
      expectFilledAndTouchable(staff);
    }
  },
);

test.each([0, 2])(
  'one long fling straight after opening reaches the first measure (bar %i throughout)',
  (bar) => {
    const staff = staffShowing(Array(400).fill(BARS[bar]));
    for (let frames = 0; frames < 1000; frames++) staff.scrollBy(-100);
    expect(places(staff)[0]).toEqual(['0', TITLE]);
  },
);

test('a long score that is opened and left alone is never scrolled', async () => {
  const staff = staffShowing(Array(400).fill(BARS[2]));
  const [offset, shown] = [staff.offset(), places(staff)];
  await jest.advanceTimersByTimeAsync(3000);
  expect([staff.offset(), places(staff)]).toEqual([offset, shown]);
});
