// What a copyist fills in for a part's meters, keys, tempos, repeats and signs.
import { instrumentOf, meterTicks, usualBeat, writtenFifths } from '../../packages/notation/src/model';

const beatOption = ({ base, dots }) => (dots ? `dotted${base[0].toUpperCase()}${base.slice(1)}` : base);

const meterFields = (form, { num, den, symbol }, before = {}) => ({
  [`${form}-time-num`]: num,
  [`${form}-time-den`]: den,
  ...(!symbol !== !before.symbol && symbol && { [`${form}-time-symbol`]: true }),
});

const tempoFields = (form, { beat, perMinute }, meter) => ({
  ...(beatOption(beat) !== beatOption(usualBeat(meter)) && { [`${form}-tempo-beat`]: beatOption(beat) }),
  [`${form}-tempo`]: Math.round(perMinute),
});

function lengthFields({ actualTicks, settings: { meter } }) {
  if (!actualTicks) return {};
  const count = (actualTicks * meter.num) / meterTicks(meter);
  return Number.isInteger(count)
    ? { 'measure-length': count }
    : { 'measure-length-unit': '16th', 'measure-length': actualTicks / 120 };
}

const signFields = ({ signs = [] }) =>
  Object.fromEntries(
    signs.map(({ kind, until }, index) => [
      `measure-navigation${index > 0 ? `-${index + 1}` : ''}`,
      until ? `${kind}-${until}` : kind,
    ]),
  );

/** The fields of Measure Settings for what a measure prints. New Score has taken the first one's settings. */
export function structureOf(measures, index, instrument) {
  const measure = measures[index];
  const { stated = {}, settings } = measure;
  const { meter, tempo, key, clef } = settings;
  const rare = Object.entries({
    'measure-barline': measure.barline,
    'measure-barline-fermata': measure.barlineFermata,
  }).filter(([, value]) => value);
  const fields = {
    ...(stated.meter && meterFields('measure', meter, measures[index - 1].settings.meter)),
    ...(stated.tempo && !tempo.unprinted && tempoFields('measure', tempo, meter)),
    ...(stated.key && { 'measure-key': writtenFifths(key, instrument) }),
    ...(stated.clef && { 'measure-clef': clef }),
    'measure-tempo-printed': index === 0 ? tempo.unprinted : undefined,
    'measure-tempo-heading': measure.tempoHeading,
    'measure-rehearsal': measure.rehearsalMark,
    ...lengthFields(measure),
    'measure-repeat-start': measure.repeatStart,
    'measure-repeat-end': measure.repeatEnd,
    'measure-ending': measure.ending?.join(),
    ...signFields(measure),
    ...(rare.length > 0 && { 'measure-more': true, ...Object.fromEntries(rare) }),
  };
  return Object.entries(fields).filter(([, value]) => value !== undefined);
}

/** The fields of New Score. */
export function newScoreFields({ instrumentId, measures }) {
  const { meter, key, tempo, clef } = measures[0].settings;
  return {
    'new-title': '写し',
    'new-instrument': instrumentId,
    'new-clef': clef,
    ...meterFields('new', meter),
    'new-key': writtenFifths(key, instrumentOf(instrumentId)),
    ...tempoFields('new', tempo, meter),
    'new-measures': 8,
  };
}
