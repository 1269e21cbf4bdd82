// The user guide's 「直す」, followed to the letter. Undo is never used: the slip is noticed too late for that.
import {
  canCloseGap,
  caretAt,
  closeGap,
  deleteMeasures,
  insertMeasures,
  shortMeasures,
  startOfMeasure,
} from '@shafu/notation/edit';
import { sameValue, tupletCount, valueTicks } from '@shafu/notation/model';
import { applyEdit, editState, moveCursor } from '../../src/stores/editor';
import { goToGap } from '../../src/stores/editor/moves';
import { pressDelete, pressDuration, pressRest, pressTie } from '../../src/stores/editor/panel';
import { offeredGap } from '../../src/stores/editor/repairs';
import { chooseLength, dragTo, onStaff, putCaretAfter, select } from './hands';

function pressCloseGap() {
  const gap = offeredGap();
  return gap !== undefined && canCloseGap(editState(), gap) && applyEdit((state) => closeGap(state, gap));
}

const measuresNow = () => editState().score.measures;
const groups = () =>
  measuresNow().flatMap(({ items }, measure) =>
    items.flatMap((tuplet, item) => (tuplet.kind === 'tuplet' ? [{ tuplet, at: { measure, item } }] : [])),
  );
const samePitch = (a, b) => a?.midi === b.midi && a.step === b.step;

export class Proofreader {
  constructor(copyist, symbols) {
    Object.assign(this, { copyist, symbols, dice: copyist.dice });
  }

  eraseGroup(id) {
    const member = () => onStaff().findLast(({ tuplet }) => tuplet?.id === id);
    while (member()) this.copyist.erase(member());
    moveCursor(caretAt({ ...groups().find(({ tuplet }) => tuplet.id === id).at, member: 0 }));
    pressDelete();
  }

  /** Notes that the page lacks, notes on the wrong side of a bracket, and groups of the wrong kind. */
  eraseExtras() {
    const { copyist, symbols } = this;
    const { ids } = copyist;
    for (const { tuplet } of groups()) {
      const { group } = symbols.find((symbol) => symbol.group && ids.get(symbol.group) === tuplet.id) ?? {};
      if (group?.count === tupletCount(tuplet) && sameValue(group.value, tuplet.value)) continue;
      this.eraseGroup(tuplet.id);
      ids.delete(group);
    }
    const belongs = ({ id, tuplet }) =>
      symbols.some(
        (symbol) =>
          ids.get(symbol) === id && (symbol.group && (ids.get(symbol.group) ?? 'none')) === tuplet?.id,
      );
    const extras = () => onStaff().filter((seen) => !belongs(seen));
    while (extras().length > 0) {
      const extra = this.dice.pick(extras());
      const { rehearsalMark, actualTicks } = measuresNow()[extra.at.measure];
      const isPlainRest = extra.kind === 'measureRest' && !rehearsalMark && !actualTicks;
      if (isPlainRest && measuresNow().length > 1 && this.dice.oneIn(2)) {
        select(extra.at);
        applyEdit((state) => deleteMeasures(state, 1));
      } else copyist.erase(extra);
    }
  }

  async fixLength(symbol) {
    const { copyist } = this;
    const seen = () => copyist.find(symbol);
    select(seen().at);
    if (seen().kind === 'measureRest') {
      if (symbol.kind === 'measureRest') return;
      chooseLength(symbol.value);
      const [id] = await copyist.added(symbol.kind === 'note' ? () => dragTo(symbol.written) : pressRest);
      // A whole rest that still does not fit stays a measure of rest until the music before it is right.
      if (id) copyist.ids.set(symbol, id);
      return;
    }
    if (symbol.kind !== 'note' && seen().kind === 'note') pressRest();
    if (seen().kind === 'measureRest') return this.fixLength(symbol);
    if (symbol.kind === 'note' && seen().kind === 'rest') dragTo(symbol.written);
    const isRight = symbol.group
      ? sameValue(seen().value, symbol.value)
      : seen().ticks === valueTicks(symbol.value);
    if (isRight && symbol.kind !== 'measureRest') return;
    chooseLength(symbol.value);
    if (symbol.kind === 'measureRest') pressDuration('whole');
    else if (seen().kind === 'measureRest') await this.fixLength(symbol);
  }

  fixPitchAndTie(symbol, previous) {
    const seen = () => this.copyist.find(symbol);
    const toggleTie = () => {
      select(this.copyist.find(previous).at);
      pressTie();
    };
    if (seen().tied && !(symbol.tied && samePitch(seen().written, symbol.written))) toggleTie();
    if (!samePitch(seen().written, symbol.written)) {
      select(seen().at);
      dragTo(symbol.written);
    }
    if (!seen().tied && symbol.tied) toggleTie();
  }

  /** Closes the gaps that stand between what is right so far and the event at `at`. */
  closeGapsBefore(place) {
    const gapBefore = () => shortMeasures(editState().score).find((gap) => gap < place().measure);
    for (let gap; (gap = gapBefore()) !== undefined;) {
      goToGap(gap);
      if (!pressCloseGap()) return;
    }
  }

  caretAfter(previous) {
    if (previous) putCaretAfter(this.copyist.find(previous).at);
    else moveCursor(startOfMeasure(0));
  }

  /** A skipped measure is inserted by the measure settings, so that later marks move with their music. */
  openSkippedMeasure(symbol, previous) {
    const own = this.symbols.filter(({ measure }) => measure === symbol.measure);
    const isSkipped =
      own[0] === symbol &&
      own.every((other) => !this.copyist.find(other) && !this.copyist.ids.has(other.group));
    if (!isSkipped || !measuresNow()[symbol.measure]?.items.length || symbol.changes)
      return this.caretAfter(previous);
    moveCursor(startOfMeasure(symbol.measure));
    applyEdit((state) => insertMeasures(state, 'before', 1));
  }

  async enterMissing(symbol, previous) {
    const { copyist } = this;
    const { group } = symbol;
    this.openSkippedMeasure(symbol, previous);
    if (group && !copyist.ids.has(group)) copyist.openGroup(group);
    else if (group && previous?.group !== group) moveCursor(caretAt({ ...this.groupAt(group), member: 0 }));
    if (!(await copyist.type(symbol, { ...symbol, tied: false })))
      throw new Error('A missing note was refused');
  }

  groupAt(group) {
    return groups().find(({ tuplet }) => tuplet.id === this.copyist.ids.get(group)).at;
  }

  /** In a group, what is too long is shortened first, which makes room for the rest. */
  async shortenMembers(group) {
    for (const member of this.symbols.filter((symbol) => symbol.group === group)) {
      const seen = this.copyist.find(member);
      if (seen && valueTicks(seen.value) > valueTicks(member.value)) await this.fixLength(member);
    }
  }

  /** Reads from the top, and puts each symbol right before going on to the next. */
  async proofread() {
    const { copyist, symbols, dice } = this;
    const closesAtOnce = dice.oneIn(2);
    this.eraseExtras();
    if (dice.oneIn(3)) {
      const inAnyOrder = dice.shuffled(symbols.filter((symbol) => !symbol.group && copyist.find(symbol)));
      for (const symbol of inAnyOrder) await this.fixLength(symbol);
    }
    for (const [index, symbol] of symbols.entries()) {
      const [previous, { group }] = [symbols[index - 1], symbol];
      const { score } = editState();
      if (group && group !== previous?.group && copyist.ids.has(group)) {
        this.closeGapsBefore(() => this.groupAt(group));
        await this.shortenMembers(group);
      }
      if (!copyist.find(symbol)) await this.enterMissing(symbol, previous);
      for (let pass = 0; pass < 2; pass++) {
        this.closeGapsBefore(() => copyist.find(symbol).at);
        await this.fixLength(symbol);
        if (closesAtOnce && editState().score !== score) pressCloseGap();
      }
      this.closeGapsBefore(() => ({
        measure: symbol.measure + (symbols[index + 1]?.measure === symbol.measure ? 0 : 1),
      }));
      if (symbol.kind === 'note') this.fixPitchAndTie(symbol, previous);
      copyist.addMarks(symbol);
    }
  }
}
