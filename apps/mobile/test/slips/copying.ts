// One sitting: a page is copied with slips, and proofread when something gives them away, or at the end.
import { createScore } from '@shafu/notation/edit';
import { readMusil, writeMusil } from '@shafu/notation/formats/musil';
import { diatonicOf, instrumentOf, pitchAt, PLAIN_VALUES, writtenFifths } from '@shafu/notation/model';
import { pitch, textOf } from '../../../../packages/notation/test/support/shorthand';
import { editState, loadIntoEditor } from '../../src/stores/editor';
import { goToEnd } from '../../src/stores/editor/moves';
import { Copyist } from './copyist';
import { pageOf } from './page';
import { Proofreader } from './repairs';

const SLIPS = ['length', 'length', 'dot', 'pitch', 'missing', 'extra', 'missingMeasure', 'extraMeasure'];

const otherLength = (dice, { base, dots }) => ({
  base: dice.pick(PLAIN_VALUES.slice(0, 5).filter((other) => other.base !== base)).base,
  dots,
});

function mistyped(dice, symbol, slip) {
  const kind = symbol.kind === 'note' ? 'note' : 'rest';
  if (slip === 'length') return { ...symbol, kind, value: otherLength(dice, symbol.value) };
  if (slip === 'dot') return { ...symbol, kind, value: { ...symbol.value, dots: symbol.value.dots ? 0 : 1 } };
  if (slip !== 'pitch') return symbol;
  if (kind === 'rest') return { ...symbol, kind: 'note', written: pitch('A4') };
  if (dice.oneIn(4)) return { ...symbol, kind: 'rest' };
  return { ...symbol, tied: false, written: pitchAt(diatonicOf(symbol.written) + dice.pick([-1, 1]), 0) };
}

/** The same music again, as symbols that the page does not have. */
function twinsOf(symbols) {
  const groups = new Map(symbols.map(({ group }) => [group, group && { ...group }]));
  return symbols.map((own) => ({
    ...own,
    group: groups.get(own.group),
    changes: undefined,
    marks: [],
    graces: [],
  }));
}

/** What the hands type, in order: `symbol` is what it stands for. A change of meter or a mark is never skipped. */
function withSlips(dice, symbols, log) {
  let steps = symbols.map((symbol) => ({ symbol }));
  for (const symbol of dice.shuffled(symbols).slice(0, 1 + dice.below(4))) {
    const slip = dice.pick(SLIPS);
    const bar = symbols.filter(({ measure }) => measure === symbol.measure);
    const [index, end] = [symbol, bar.at(-1)].map((own) => steps.findIndex((step) => step.symbol === own));
    if (index < 0) continue;
    log.push(`${slip} at symbol ${bar.indexOf(symbol) + 1} of measure ${symbol.measure + 1}`);
    const skipped = slip === 'missing' ? [symbol] : bar;
    if (slip.startsWith('missing')) {
      const opensMarked = bar[0].changes && skipped.length === bar.length;
      if (!opensMarked)
        steps = steps.map((step) => (skipped.includes(step.symbol) ? { ...step, skip: true } : step));
    } else if (slip === 'extra') {
      const twin = { ...twinsOf([symbol])[0], group: undefined };
      steps.splice(index + 1, 0, {
        symbol: twin,
        typed: mistyped(dice, twin, dice.pick(['length', 'pitch', ''])),
      });
    } else if (slip === 'extraMeasure') {
      steps.splice(end + 1, 0, ...twinsOf(bar).map((twin) => ({ symbol: twin })));
    } else {
      const group = slip === 'length' && symbol.group && dice.oneIn(2) && symbol.group;
      const first = group && steps.find((step) => step.symbol.group === group);
      if (first) first.typedGroup = { ...group, value: otherLength(dice, group.value) };
      else steps[index].typed = mistyped(dice, symbol, slip);
    }
  }
  return steps;
}

function blankCopyOf({ instrumentId, measures: [{ settings }] }, dice) {
  const { meter, clef, tempo, key } = settings;
  const fifths = writtenFifths(key, instrumentOf(instrumentId));
  const measureCount = dice.pick([1, 8, 16]);
  return createScore({
    title: '写し',
    instrumentId,
    meter,
    clef,
    tempo,
    writtenFifths: fifths,
    measureCount,
  });
}

/** Gives the finished copy. `log` receives what happened, for a failure's message. */
export async function copyWithSlips(source, dice, log) {
  const page = pageOf(source);
  const steps = withSlips(dice, page.symbols, log);
  const copyist = new Copyist(page, dice);
  loadIntoEditor(blankCopyOf(source, dice));

  const proofreadUpTo = async (end) => {
    log.push(`noticed: ${textOf(editState().score)}`);
    if (dice.oneIn(3)) loadIntoEditor(readMusil(writeMusil(editState().score)));
    await new Proofreader(copyist, page.symbols.slice(0, end)).proofread();
    goToEnd();
  };
  const enter = async ({ symbol, typed, typedGroup, skip }) => {
    const { group } = symbol;
    if (skip) return true;
    if (group && !copyist.ids.has(group) && !copyist.openGroup(group, typedGroup)) return false;
    return copyist.type(symbol, typed);
  };
  const isCleanRest = (step) => step?.symbol.kind === 'measureRest' && !step.typed && !step.skip;

  for (let index = 0; index < steps.length; index++) {
    const { symbol } = steps[index];
    const place = page.symbols.indexOf(symbol);
    if (symbol.changes) {
      // A rehearsal mark after a rest is put on without a look back. Anything else shows whether the copy is in step.
      const { score, cursor } = editState();
      const afterRest =
        score.measures[cursor.measure - 1]?.items[0]?.kind === 'measureRest' && cursor.item === 0;
      const isInStep =
        afterRest && isCleanRest(steps[index - 1]) && Object.keys(symbol.changes).join() === 'rehearsalMark';
      if (!isInStep) await proofreadUpTo(place);
      copyist.setChanges(symbol.changes);
    }
    let rests = 1;
    while (
      isCleanRest(steps[index]) &&
      isCleanRest(steps[index + rests]) &&
      !steps[index + rests].symbol.changes
    )
      rests++;
    if (rests > 1 && dice.oneIn(2)) {
      await copyist.typeRests(steps.slice(index, index + rests).map((step) => step.symbol));
      index += rests - 1;
    } else if (!(await enter(steps[index])) && place >= 0) {
      // A refusal makes the copyist look up, and finish the group or note with care.
      const end = symbol.group ? page.symbols.findLastIndex(({ group }) => group === symbol.group) : place;
      await proofreadUpTo(end + 1);
      index = steps.findIndex((step) => step.symbol === page.symbols[end]);
    }
  }
  await proofreadUpTo(page.symbols.length);
  return editState().score;
}
