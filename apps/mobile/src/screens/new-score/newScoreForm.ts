// The New Score form's values, defaults and rules.
import type { NewScore } from '@shafu/notation/edit';
import {
  DEFAULT_SETTINGS,
  instrumentOf,
  LIMITS,
  meterTicks,
  usualBeat,
  type NoteValue,
} from '@shafu/notation/model';
import { z, type ZodType } from 'zod';
import {
  chosenBeat,
  lengthSchema,
  meterValues,
  settingsShape,
  tempoSchema,
  typedLengthUnit,
  typedMeter,
  UNCHOSEN,
  type SettingsValues,
} from '../../components/form/settingsRules';
import { integerSchema, titleSchema } from '../../stores/fieldRules';
import { validation } from '../../strings/validation';

const DEFAULT_MEASURE_COUNT = 16;

export type NewScoreValues = SettingsValues & { title: string; instrumentId: string; measureCount: string };

export function newScoreDefaults(instrumentId: string): NewScoreValues {
  const { meter, key, tempo } = DEFAULT_SETTINGS;
  return {
    title: '',
    instrumentId,
    clef: instrumentOf(instrumentId).defaultClef,
    ...meterValues(meter),
    key: String(key.fifths),
    beat: UNCHOSEN,
    tempo: String(tempo.perMinute),
    lengthUnit: UNCHOSEN,
    lengthCount: '',
    measureCount: String(DEFAULT_MEASURE_COUNT),
  };
}

export function newScoreBeat(values: NewScoreValues): NoteValue {
  return chosenBeat(values.beat) ?? usualBeat(typedMeter(values));
}

export function newScoreSchema(values: NewScoreValues): ZodType<NewScore> {
  const meter = typedMeter(values);
  return z
    .object({
      ...settingsShape,
      title: titleSchema,
      instrumentId: z.string(),
      tempo: tempoSchema,
      lengthCount: lengthSchema(typedLengthUnit(values)).refine(
        (ticks) => (ticks ?? 0) < meterTicks(meter),
        validation.pickupTooLong,
      ),
      measureCount: integerSchema(LIMITS.initialMeasures),
    })
    .transform(({ title, instrumentId, clef, key, tempo, lengthCount, measureCount }) => ({
      title,
      instrumentId,
      clef,
      meter,
      writtenFifths: key,
      tempo: { beat: newScoreBeat(values), perMinute: tempo },
      pickupTicks: lengthCount,
      measureCount,
    }));
}
