// A tempo as the part prints it: its heading, and then its beat with the number, a wording or the former beat.
import type { NoteValue, Tempo } from '../model';
import { drawArc } from './arcs';
import { NOTE_GLYPHS } from './glyphs';
import { glyphLabel, inRow, inRowOrStack, textLabel, type Label, type TextStyle } from './labels';
import { BELOW } from './plate';

const HEADING: TextStyle = { size: 1.9, weight: 600 };
const FIGURE: TextStyle = { size: 1.7, weight: 600 };
const NOTE_SCALE = 0.62;
/** The head rests on the baseline. */
const NOTE_LIFT = 0.35;
const BRACKETS = { round: ['(', ')'], square: ['[', ']'] } as const;
const TIE_GAP = 0.7;
/** What a beat with a tie and its equals sign take at most. */
const BEAT_ROOM = 10;

function noteLabel({ base, dots }: NoteValue): Label {
  const dot = glyphLabel(['augmentationDot'], 0.9, NOTE_LIFT);
  return inRow(
    [glyphLabel([NOTE_GLYPHS[base]], NOTE_SCALE, NOTE_LIFT), ...Array<Label>(dots).fill(dot)],
    0.2,
  );
}

function beatLabel({ beat, tiedBeat }: Tempo): Label {
  const first = noteLabel(beat);
  if (!tiedBeat) return first;
  const both = inRow([first, noteLabel(tiedBeat)], TIE_GAP);
  return {
    ...both,
    descent: 0.8,
    draw: (plate, left, baseline) =>
      plate.asOne('mark', () => {
        both.draw(plate, left, baseline);
        const [height, right] = [baseline + 0.1, left + first.width + TIE_GAP + 0.3];
        drawArc(plate, 'mark', {
          side: BELOW,
          left: left + 0.5,
          right,
          leftHeight: height,
          rightHeight: height,
          bow: 0.4,
        });
      }),
  };
}

function metronomeLabel(tempo: Tempo, room: number): Label {
  const { formerBeat, wording, perMinute, brackets } = tempo;
  const [opening, closing = ''] = brackets ? BRACKETS[brackets] : [];
  const words = (text: string | undefined): Label | undefined =>
    text ? textLabel(text, FIGURE, room - BEAT_ROOM) : undefined;
  const figure = wording ?? String(Number(perMinute.toFixed(2)));
  const parts = formerBeat
    ? [noteLabel(formerBeat), words('='), beatLabel(tempo), words(closing)]
    : [beatLabel(tempo), words(`= ${figure}${closing}`)];
  return inRow([words(opening), inRow(parts, 0.45)], 0.15);
}

/** `tempo` is the one that the measure states, if it does. */
export function tempoLabel(
  heading: string | undefined,
  tempo: Tempo | undefined,
  room: number,
): Label | undefined {
  const metronome = tempo && !tempo.unprinted && metronomeLabel(tempo, room);
  if (!heading && !metronome) return undefined;
  return inRowOrStack([heading && textLabel(heading, HEADING, room), metronome], 0.9, room);
}
