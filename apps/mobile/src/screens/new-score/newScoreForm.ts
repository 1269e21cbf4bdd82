// The New Score form's values, defaults and rules.
import { DEFAULT_SETTINGS, instrumentOf, LIMITS } from '@shafu/notation/model';
import type { NewScore } from '@shafu/notation/edit';
import { z, type ZodType } from 'zod';
import { settingsShape, tempoSchema, type SettingsValues } from '../../components/form/settingsRules';
import { integerSchema, titleSchema } from '../../stores/fieldRules';

const DEFAULT_MEASURE_COUNT = 16;

export type NewScoreValues = SettingsValues & { title: string; instrumentId: string; measureCount: string };

export function newScoreDefaults(instrumentId: string): NewScoreValues {
  const { meter, key, tempo } = DEFAULT_SETTINGS;
  return {
    title: '',
    instrumentId,
    clef: instrumentOf(instrumentId).defaultClef,
    timeNum: String(meter.num),
    timeDen: String(meter.den),
    key: String(key.fifths),
    beat: 'quarter',
    tempo: String(tempo.perMinute),
    measureCount: String(DEFAULT_MEASURE_COUNT),
  };
}

export function newScoreSchema({ beat }: NewScoreValues): ZodType<NewScore, NewScoreValues> {
  return z
    .object({
      ...settingsShape,
      title: titleSchema,
      instrumentId: z.string(),
      tempo: tempoSchema(beat),
      measureCount: integerSchema(LIMITS.initialMeasures),
    })
    .transform(({ title, instrumentId, clef, timeNum, timeDen, key, tempo, measureCount }) => ({
      title,
      instrumentId,
      clef,
      meter: { num: timeNum, den: timeDen },
      writtenFifths: key,
      tempo: { ...DEFAULT_SETTINGS.tempo, perMinute: tempo },
      measureCount,
    }));
}
