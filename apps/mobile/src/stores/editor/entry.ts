// What the next note will be: the panel's settings, and the note under the finger.
import { isInOrAfterTuplet, sameCursor, selectedCarrier, type PadPitch } from '@shafu/notation/edit';
import type { Alter, Dots, DurationBase, NoteValue } from '@shafu/notation/model';
import { create } from 'zustand';
import { useEditorStore } from './document';

export interface TupletRun {
  readonly count: number;
  readonly value: NoteValue;
  /** Something has been entered since the sheet closed. */
  readonly begun: boolean;
}

/** The keys that are armed for one note. */
interface Armed {
  dots: Dots;
  accidental: Alter | undefined;
  octaves: number;
  /** The last note waits for one of its pitch to be tied to. */
  tieWaits: boolean;
}

interface EntryState extends Armed {
  /** Stays for later notes. */
  base: DurationBase;
  /** Takes the place of `base` until the caret leaves the tuplet in which it was chosen. */
  memberBase: DurationBase | undefined;
  lockedAccidental: Alter | undefined;
  /** Each note that is entered after a full group opens the next one. */
  tupletRun: TupletRun | undefined;
}

const UNARMED: Armed = { dots: 0, accidental: undefined, octaves: 0, tieWaits: false };

const INITIAL: EntryState = {
  ...UNARMED,
  base: 'quarter',
  memberBase: undefined,
  lockedAccidental: undefined,
  tupletRun: undefined,
};

export const useEntryStore = create<EntryState>(() => INITIAL);

/** Tells no key to redraw unless something changes, which after most notes nothing does. */
export function changeEntry(changes: Partial<EntryState>): void {
  const entry = useEntryStore.getState();
  const names = Object.keys(changes) as (keyof EntryState)[];
  if (names.some((name) => changes[name] !== entry[name])) useEntryStore.setState(changes);
}

export function disarm(): void {
  changeEntry(UNARMED);
}

/** For an action that moves the caret on behalf of the note that the keys are armed for. */
export function keepingKeysArmed<T>(action: () => T): T {
  const { dots, accidental, octaves, tieWaits } = useEntryStore.getState();
  const result = action();
  changeEntry({ dots, accidental, octaves, tieWaits });
  return result;
}

export interface Hold {
  /** The written staff step under the finger, before the octave keys. */
  readonly diatonic: number;
  /** What a lift enters. */
  readonly pitch: PadPitch;
  /** The lift changes the selected note or rest, and enters no new one. */
  readonly corrects: boolean;
  readonly asRest: boolean;
  /** The Tie key has been pressed for this note. */
  readonly tied: boolean;
  /** A new length for the selected note, chosen while it is held. */
  readonly correctedValue?: NoteValue;
}

/** A store of its own, so that a drag redraws only what shows the held note. */
export const useHoldStore = create<{ hold: Hold | null }>(() => ({ hold: null }));

export const isHeld = (): boolean => useHoldStore.getState().hold !== null;

export function pendingValue(): NoteValue {
  const { base, dots } = useEntryStore.getState();
  return { base, dots };
}

useEditorStore.subscribe(({ loads, score, cursor }, before) => {
  if (loads !== before.loads || !score || !before.score) {
    useHoldStore.setState({ hold: null });
    return useEntryStore.setState(INITIAL);
  }
  const [now, then] = [
    { score, cursor },
    { score: before.score, cursor: before.cursor },
  ];
  // Undo can put a note in the place of the selected rest that the keys were armed for.
  if (sameCursor(cursor, before.cursor) && selectedCarrier(now)?.kind === selectedCarrier(then)?.kind) return;
  const { memberBase, tupletRun } = useEntryStore.getState();
  const inSameGroup =
    cursor.member !== undefined && cursor.measure === then.cursor.measure && cursor.item === then.cursor.item;
  changeEntry({
    ...UNARMED,
    memberBase: inSameGroup ? memberBase : undefined,
    tupletRun: tupletRun && isInOrAfterTuplet(now) ? tupletRun : undefined,
  });
});
