// What the next note will be: the panel's settings, and the note under the finger.
import { continueTuplets, type Edit, type PadPitch } from '@shafu/notation/edit';
import type { Alter, Dots, DurationBase, NoteValue } from '@shafu/notation/model';
import { create } from 'zustand';
import { applyEdit, useEditorStore } from './document';

export interface TupletRun {
  readonly count: number;
  readonly value: NoteValue;
}

interface EntryState {
  /** Stays for later notes. */
  base: DurationBase;
  /** These three clear after each note. */
  dots: Dots;
  accidental: Alter | undefined;
  octaves: number;
  lockedAccidental: Alter | undefined;
  /** The last tap on an accidental since a note was entered, which a second tap can turn into a lock. */
  lastAccidentalTap: { alter: Alter; time: number } | undefined;
  /** Opens a new group whenever one fills. */
  tupletRun: TupletRun | undefined;
  /** The id of the note that a slur is being drawn from. */
  slurFrom: string | undefined;
}

export const AFTER_A_NOTE = {
  dots: 0,
  accidental: undefined,
  octaves: 0,
  lastAccidentalTap: undefined,
} as const;

const INITIAL: EntryState = {
  ...AFTER_A_NOTE,
  base: 'quarter',
  lockedAccidental: undefined,
  tupletRun: undefined,
  slurFrom: undefined,
};

export const useEntryStore = create<EntryState>(() => INITIAL);

export interface Hold {
  /** The written staff step under the finger, before the octave buttons and the limits of the range. */
  readonly diatonic: number;
  /** What a lift enters. */
  readonly pitch: PadPitch;
  readonly asRest: boolean;
  /** A new length for the selected note, chosen while it is held. */
  readonly correctedValue?: NoteValue;
}

/** A store of its own, so that a drag redraws only what shows the held note. */
export const useHoldStore = create<{ hold: Hold | null }>(() => ({ hold: null }));

export function pendingValue(): NoteValue {
  const { base, dots } = useEntryStore.getState();
  return { base, dots };
}

/** Enters something at the caret as one undo step, and readies the panel for the next note. */
export function enter(edit: Edit): void {
  const { tupletRun } = useEntryStore.getState();
  const continued: Edit = (state) => continueTuplets(edit(state), tupletRun!.count, tupletRun!.value);
  const runs = tupletRun !== undefined && useEditorStore.getState().cursor.member !== undefined;
  if (!applyEdit(runs ? continued : edit)) return;
  const inGroup = useEditorStore.getState().cursor.member !== undefined;
  useEntryStore.setState({ ...AFTER_A_NOTE, tupletRun: inGroup ? tupletRun : undefined });
}

useEditorStore.subscribe(({ loads, undone, cursor }, before) => {
  const undoneOutOfGroup = undone.length > before.undone.length && cursor.member === undefined;
  if (undoneOutOfGroup) useEntryStore.setState({ tupletRun: undefined });
  if (loads === before.loads) return;
  useHoldStore.setState({ hold: null });
  useEntryStore.setState(INITIAL);
});
