// Every screen but the Library. Each is evaluated when it is first needed, so that launching waits for none.
/* eslint-disable @typescript-eslint/no-require-imports */
import type { ComponentType } from 'react';
import type { Routes } from '../stores/routing';

type LazyScreen = () => ComponentType;

export const editorScreen: LazyScreen = () => require('../screens/editor/EditorScreen').EditorScreen;
export const readingScreen: LazyScreen = () => require('../screens/reading/ReadingScreen').ReadingScreen;

export const SHEETS: { readonly [name in keyof Routes]?: LazyScreen } = {
  Export: () => require('../screens/export/ExportScreen').ExportScreen,
  Help: () => require('../screens/help/HelpScreen').HelpScreen,
  Import: () => require('../screens/import/PartImportScreen').PartImportScreen,
  Instrument: () => require('../screens/instrument/InstrumentScreen').InstrumentScreen,
  Jump: () => require('../screens/jump/JumpScreen').JumpScreen,
  Transpose: () => require('../screens/transpose/TransposeScreen').TransposeScreen,
  Playback: () => require('../screens/playback/PlaybackScreen').PlaybackScreen,
  Credits: () => require('../screens/credits/CreditsScreen').CreditsScreen,
  Marks: () => require('../screens/marks/MarksScreen').MarksScreen,
  Words: () => require('../screens/marks/WordsScreen').WordsScreen,
  MeasureSettings: () => require('../screens/measure-settings/MeasureSettingsScreen').MeasureSettingsScreen,
  NewScore: () => require('../screens/new-score/NewScoreScreen').NewScoreScreen,
  Licenses: () => require('../screens/settings/LicensesScreen').LicensesScreen,
  Settings: () => require('../screens/settings/PreferencesScreen').PreferencesScreen,
  Tuplet: () => require('../screens/tuplet/TupletScreen').TupletScreen,
};
