// The user's preferences, kept in AsyncStorage.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { CONCERT_INSTRUMENT, isKnownInstrument } from '@shafu/notation/model';
import { PAPERS, STAFF_SIZES, USUAL_SETUP } from '@shafu/notation/paper/sheet';
import { z } from 'zod';
import { create } from 'zustand';
import { common } from '../strings/common';
import { showToast } from './dialogs';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const NOTE_NAMINGS = ['solfege', 'german', 'english'] as const;

const SETTINGS_KEY = 'settings';

/** A value that is missing or damaged takes its default, and leaves the others as they are. */
const preferencesSchema = z.object({
  lastInstrumentId: z.string().refine(isKnownInstrument).catch(CONCERT_INSTRUMENT.id),
  audioPreview: z.boolean().catch(true),
  theme: z.enum(THEME_CHOICES).catch('system'),
  /** An accidental lasts to the barline, as it does in print. */
  accidentalsLast: z.boolean().catch(false),
  padHintSeen: z.boolean().catch(false),
  suggestions: z.boolean().catch(true),
  padOnRight: z.boolean().catch(false),
  noteNames: z.enum(NOTE_NAMINGS).catch('solfege'),
  paper: z.enum(PAPERS).catch(USUAL_SETUP.paper),
  staffSize: z.enum(STAFF_SIZES).catch(USUAL_SETUP.staffSize),
  /** The distance between staff lines in the reading view, in points. */
  readingSpace: z.number().min(5).max(20).catch(9),
  click: z.boolean().catch(false),
  countIn: z.boolean().catch(false),
  /** The latest first. */
  recentWords: z.array(z.object({ text: z.string(), placement: z.enum(['above', 'below']) })).catch([]),
});

type Preferences = z.infer<typeof preferencesSchema>;

export const useSettingsStore = create<Preferences>(() => preferencesSchema.parse({}));

export async function restoreSettings(): Promise<void> {
  try {
    const stored = await AsyncStorage.getItem(SETTINGS_KEY);
    if (stored) useSettingsStore.setState(preferencesSchema.parse(JSON.parse(stored)));
  } catch {
    // Unreadable settings must not keep the user from their scores: the defaults stand.
  }
}

export function updateSettings(changes: Partial<Preferences>): void {
  useSettingsStore.setState(changes);
  AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(useSettingsStore.getState())).catch(() =>
    showToast('error', common.settingsNotSaved),
  );
}
