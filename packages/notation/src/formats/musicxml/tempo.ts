// A measure's tempo and heading as they are printed. The <sound> always counts quarter notes.
import { quartersPerMinute, type Measure, type NoteValue, type Tempo } from '../../model';
import { escapeXml } from '../xml';
import { direction, words } from './markup';
import { tempoText } from './tempoText';

const BOLD = 'font-weight="bold"';

const beatUnit = ({ base, dots }: NoteValue): string =>
  `<beat-unit>${base}</beat-unit>${'<beat-unit-dot/>'.repeat(dots)}`;

function metronomeXml({ beat, formerBeat, perMinute, wording, brackets }: Tempo): string {
  const number = `<per-minute>${escapeXml(wording ?? `${perMinute}`)}</per-minute>`;
  const content = formerBeat ? beatUnit(formerBeat) + beatUnit(beat) : beatUnit(beat) + number;
  return `<metronome${brackets === 'round' ? ' parentheses="yes"' : ''}>${content}</metronome>`;
}

/** MusicXML 4.0 has no attribute for square brackets, so they are words. */
function printedTempo(tempo: Tempo): string[] {
  if (tempo.unprinted) return [];
  // MuseScore 3 stops reading a part at <beat-unit-tied>.
  if (tempo.tiedBeat) return [words(tempoText(tempo, tempo.wording ?? `${tempo.perMinute}`), BOLD)];
  const metronome = metronomeXml(tempo);
  return tempo.brackets === 'square' ? [words('[', BOLD), metronome, words(']', BOLD)] : [metronome];
}

export function tempoXml({ settings: { tempo }, tempoHeading }: Measure, isStated: boolean): string {
  const heading = words(tempoHeading, BOLD);
  const sound = isStated ? `<sound tempo="${quartersPerMinute(tempo)}"/>` : '';
  const printed = isStated ? printedTempo(tempo) : [];
  if (!heading && printed.length === 0) return sound;
  return direction('above', [heading, ...printed], sound, heading && ' directive="yes"');
}
