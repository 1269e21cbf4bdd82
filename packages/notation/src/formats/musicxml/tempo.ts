// A measure's tempo and heading as they are printed. The <sound> always counts quarter notes.
import { quartersPerMinute, type Measure, type NoteValue, type Tempo } from '../../model';
import { escapeXml } from '../xml';
import { direction, words, wrapped } from './markup';

const beatUnit = ({ base, dots }: NoteValue): string =>
  `<beat-unit>${base}</beat-unit>${'<beat-unit-dot/>'.repeat(dots)}`;

function metronomeXml({ beat, tiedBeat, formerBeat, perMinute, wording }: Tempo): string {
  const own = beatUnit(beat) + (tiedBeat ? wrapped('beat-unit-tied', beatUnit(tiedBeat)) : '');
  const number = `<per-minute>${escapeXml(wording ?? `${perMinute}`)}</per-minute>`;
  return wrapped('metronome', formerBeat ? beatUnit(formerBeat) + own : own + number);
}

export function tempoXml({ settings: { tempo }, tempoHeading }: Measure, isStated: boolean): string {
  const heading = words(tempoHeading, 'font-weight="bold"');
  const sound = isStated ? `<sound tempo="${quartersPerMinute(tempo)}"/>` : '';
  const metronome = isStated && !tempo.unprinted ? metronomeXml(tempo) : '';
  if (!heading && !metronome) return sound;
  return direction('above', [heading, metronome], sound, heading && ' directive="yes"');
}
