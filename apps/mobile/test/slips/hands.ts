// What a user's fingers do, through the editor's stores, and what the user sees on the staff.
import { cursorAfterTap, selecting } from '@shafu/notation/edit';
import { diatonicOf, instrumentOf, isSplit, placedEvents, toWritten } from '@shafu/notation/model';
import { editState, moveCursor } from '../../src/stores/editor';
import { pressAccidental } from '../../src/stores/editor/accidentals';
import { useShownValueStore } from '../../src/stores/editor/entering';
import { useHoldStore } from '../../src/stores/editor/entry';
import { beginHold, commitHold, stepHold } from '../../src/stores/editor/pad';
import { pressDots, pressDuration } from '../../src/stores/editor/panel';

function read({ measures, instrumentId }) {
  const seen = [];
  let previous;
  measures.forEach((own, measure) => {
    for (const { event, item, member, tuplet, ticks, value } of placedEvents(own)) {
      if (isSplit(previous)) seen.at(-1).ticks += ticks;
      else if (event.kind !== 'slot') {
        const written = event.pitch && toWritten(event.pitch, own.settings.key, instrumentOf(instrumentId));
        const at = member === undefined ? { measure, item } : { measure, item, member };
        seen.push({
          id: event.id,
          kind: event.kind,
          at,
          tuplet,
          ticks,
          value,
          written,
          tied: Boolean(previous?.tie),
        });
      }
      previous = event;
    }
  });
  return seen;
}

const readings = new WeakMap();

/** Each note and rest on the staff, however barlines have cut it. */
export function onStaff() {
  const { score } = editState();
  if (!readings.has(score)) readings.set(score, read(score));
  return readings.get(score);
}

export function tap(at) {
  moveCursor(cursorAfterTap(editState(), selecting(at)));
}

export const select = (at) => moveCursor(selecting(at));

export function putCaretAfter(at) {
  select(at);
  tap(at);
}

/** Presses length keys until the lit ones show `value`. Dots go off first, so that no step is longer than needed. */
export function chooseLength({ base, dots }) {
  const lit = () => useShownValueStore.getState();
  if (lit().dots > 0 && (lit().dots !== dots || lit().base !== base)) pressDots(lit().dots);
  if (lit().base !== base) pressDuration(base);
  if (lit().dots !== dots) pressDots(dots);
}

export function dragTo(written) {
  const held = () => useHoldStore.getState().hold.pitch.written;
  beginHold();
  stepHold(diatonicOf(written) - diatonicOf(held()));
  if (held().alter !== written.alter) pressAccidental(written.alter);
  commitHold();
}
