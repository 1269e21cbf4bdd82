// A player who copies a page, and knows which note on the staff was meant for which symbol on it.
import { addSpanner, enterGrace, removeSpanner, setMark, setMeasure } from '@shafu/notation/edit';
import { comparePositions, measureTicks, spannersOf, WHOLE_TICKS } from '@shafu/notation/model';
import { applyEdit, editState } from '../../src/stores/editor';
import { goToEnd } from '../../src/stores/editor/moves';
import { enterRestMeasures, pressDelete, pressRest, pressTie } from '../../src/stores/editor/panel';
import { createTuplet } from '../../src/stores/editor/tuplets';
import { chooseLength, dragTo, onStaff, select } from './hands';

export class Copyist {
  /** By symbol or group of the page: the id of what was entered for it. */
  ids = new Map();
  /** The symbols whose marks are on, and the slurs that are drawn. */
  done = new Set();

  constructor(page, dice) {
    Object.assign(this, { page, dice });
  }

  find(symbol) {
    const id = this.ids.get(symbol);
    return id && onStaff().find((seen) => seen.id === id);
  }

  /** Runs an entry, and gives the ids of what it added. */
  async added(entry) {
    const before = new Set(onStaff().map(({ id }) => id));
    await entry();
    return onStaff()
      .map(({ id }) => id)
      .filter((id) => !before.has(id));
  }

  /** False if the app refuses. */
  openGroup(group, { count, value } = group) {
    chooseLength(value);
    if (!createTuplet(count, false)) return false;
    const { score, cursor } = editState();
    this.ids.set(group, score.measures[cursor.measure].items[cursor.item].id);
    return true;
  }

  /** Enters `typed`, which a slip makes differ from `symbol`. False if the app refuses. */
  async type(symbol, typed = symbol) {
    const { score, cursor } = editState();
    const isLong = measureTicks(score.measures[cursor.measure] ?? score.measures.at(-1)) > WHOLE_TICKS;
    const [id] = await this.added(() => {
      if (typed.kind === 'measureRest' && (isLong || this.dice.oneIn(3))) return enterRestMeasures(1);
      chooseLength(typed.value);
      if (typed.kind !== 'note') return pressRest();
      return typed.tied ? pressTie() : dragTo(typed.written);
    });
    if (id) this.ids.set(symbol, id);
    if (id && typed.kind === symbol.kind) this.addMarks(symbol);
    return id !== undefined;
  }

  /** A long press on the Rest key. */
  async typeRests(symbols) {
    const ids = await this.added(() => enterRestMeasures(symbols.length));
    symbols.forEach((symbol, index) => {
      this.ids.set(symbol, ids[index]);
      this.addMarks(symbol);
    });
  }

  addMarks(symbol) {
    if (this.done.has(symbol)) return;
    this.done.add(symbol);
    const { at } = this.find(symbol);
    for (const mark of symbol.marks) applyEdit((state) => setMark(state, at, mark));
    for (const grace of symbol.graces) applyEdit((state) => enterGrace(state, at, 'before', grace));
    for (const slur of this.page.slurs) {
      if (this.done.has(slur) || !slur.every((end) => this.done.has(end))) continue;
      this.done.add(slur);
      const [start, stop] = slur.map((end) => ({ at: this.find(end).at }));
      applyEdit((state) => addSpanner(state, { kind: 'slur', start, stop }));
    }
  }

  /** What is deleted to be entered again takes its slurs with it, and they are drawn again. */
  erase({ id, at }) {
    const [symbol] = [...this.ids].find(([, own]) => own === id) ?? [];
    for (const slur of this.page.slurs.filter((ends) => ends.includes(symbol) && this.done.has(ends))) {
      const { measures } = editState().score;
      const firstPiece = (anchor) =>
        onStaff().findLast((seen) => comparePositions(seen.at, anchor.at) <= 0).id;
      const drawn = spannersOf(measures).find(
        ({ start, stop }) =>
          firstPiece(start) === this.ids.get(slur[0]) && firstPiece(stop) === this.ids.get(slur[1]),
      );
      applyEdit((state) => removeSpanner(state, drawn));
      this.done.delete(slur);
    }
    this.ids.delete(symbol);
    this.done.delete(symbol);
    select(at);
    pressDelete();
  }

  setChanges(changes) {
    goToEnd();
    applyEdit((state) => setMeasure(state, changes));
    goToEnd();
  }
}
