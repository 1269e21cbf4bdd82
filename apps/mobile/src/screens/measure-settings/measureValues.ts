// What the Measure Settings form shows for a measure, or for a range that starts there.
import { inheritedSettings, measureAt, signsAround, type EditState } from '@shafu/notation/edit';
import {
  instrumentOf,
  sameMeter,
  sameSetting,
  statesSetting,
  usualBeat,
  writtenFifths,
  type Barline,
  type Measure,
  type NoteValue,
  type SettingName,
  type Sign,
} from '@shafu/notation/model';
import {
  chosenBeat,
  meterValues,
  NONE,
  typedMeter,
  UNCHOSEN,
  unitTicks,
  usualLengthUnit,
  type SettingsValues,
} from '../../components/form/settingsRules';

/** The fields that belong to the range's last measure, or to both its ends. */
export interface ClosingValues {
  repeatEnd: string;
  barline: Barline | typeof NONE;
  barlineFermata: boolean;
  signs: readonly Sign[];
}

export interface MeasureValues extends Omit<SettingsValues, 'clef'>, ClosingValues {
  clef: SettingsValues['clef'] | typeof NONE;
  /** Whether a value that equals the measure before's is stated all the same. */
  restate: Record<SettingName, boolean>;
  notesFollow: boolean;
  tempoPrinted: boolean;
  tempoHeading: string;
  rehearsalMark: string;
  repeatStart: boolean;
  ending: string;
  number: string;
  uncounted: boolean;
  breakBefore: NonNullable<Measure['breakBefore']> | typeof NONE;
}

export function statesAtCursor({ score: { measures }, cursor }: EditState, name: SettingName): boolean {
  return statesSetting(name, measureAt(measures, cursor.measure), measures[cursor.measure - 1]);
}

export function closingValues({ score: { measures }, cursor }: EditState, rangeCount: number): ClosingValues {
  const last = measureAt(measures, cursor.measure + rangeCount - 1);
  return {
    repeatEnd: String(last.repeatEnd ?? NONE),
    barline: last.barline ?? NONE,
    barlineFermata: last.barlineFermata ?? false,
    signs: signsAround(measures[cursor.measure], last) ?? [],
  };
}

export function measureValues(state: EditState, rangeCount = 1): MeasureValues {
  const { score, cursor } = state;
  const measure = measureAt(score.measures, cursor.measure);
  const { settings, actualTicks } = measure;
  const inherited = inheritedSettings(score, cursor.measure);
  const states = (name: SettingName): boolean => statesAtCursor(state, name);
  const restates = (name: SettingName): boolean => states(name) && sameSetting(name, settings, inherited);
  const lengthUnit = usualLengthUnit(settings.meter, actualTicks);
  return {
    ...meterValues(settings.meter),
    key: String(writtenFifths(settings.key, instrumentOf(score.instrumentId))),
    clef: states('clef') ? settings.clef : NONE,
    beat: UNCHOSEN,
    tempo: states('tempo') ? String(Number(settings.tempo.perMinute.toFixed(2))) : '',
    tempoPrinted: !states('tempo') || !settings.tempo.unprinted,
    // Clef and tempo are blank where they are not stated, so any value entered there is meant.
    restate: {
      meter: restates('meter'),
      key: restates('key'),
      clef: restates('clef') || !states('clef'),
      tempo: restates('tempo') || !states('tempo'),
    },
    notesFollow: false,
    tempoHeading: measure.tempoHeading ?? '',
    rehearsalMark: measure.rehearsalMark ?? '',
    repeatStart: measure.repeatStart ?? false,
    ending: measure.ending?.join(',') ?? NONE,
    lengthUnit: actualTicks ? lengthUnit : UNCHOSEN,
    lengthCount: actualTicks ? String(actualTicks / unitTicks(lengthUnit)) : '',
    number: String(measure.number ?? ''),
    uncounted: measure.uncounted ?? false,
    breakBefore: measure.breakBefore ?? NONE,
    ...closingValues(state, rangeCount),
  };
}

/** A stated tempo keeps its beat, unless its number is retyped for a new meter. Any other takes the meter's. */
export function typedBeat(state: EditState, values: MeasureValues): NoteValue {
  const { meter, tempo } = measureAt(state.score.measures, state.cursor.measure).settings;
  const newMeter = typedMeter(values);
  const keepsBeat =
    statesAtCursor(state, 'tempo') &&
    (sameMeter(meter, newMeter) || values.tempo === measureValues(state).tempo);
  return chosenBeat(values.beat) ?? (keepsBeat ? tempo.beat : usualBeat(newMeter));
}
