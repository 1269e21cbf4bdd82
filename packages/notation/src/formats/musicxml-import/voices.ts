// Finds the one line to import among a part's voices. Voice numbers say little: scanning apps scatter one melody
// over several, while two players on a staff keep one each, and share a voice where they play alike.
import type { LineChoice } from './read/partState';
import { byOnset, EPSILON, type SourceMeasure, type SourceNote } from './sourceMeasure';

export interface VoicePlan {
  /** The voices of the first staff, the most wanted first. */
  readonly order: readonly string[];
  /** Each voice is a player, whose rests are not filled with the other's notes. */
  readonly hasPlayers: boolean;
  /** Whether the other choice of line would give other notes. */
  readonly hasTwoLines: boolean;
}

interface Tally {
  readonly voice: string;
  readonly measures: Set<SourceMeasure>;
  notes: number;
  onFirstStaff: number;
  /** Of its notes in measures where two voices sound at once. */
  sharedNotes: number;
  sharedPitchSum: number;
}

const isPlayed = ({ pitch, role }: SourceNote): boolean => pitch !== undefined && role === 'played';
const endOf = ({ onset, duration }: SourceNote): number => onset + duration - EPSILON;

function talliesOf(measures: readonly SourceMeasure[]): Tally[] {
  const tallies = new Map<string, Tally>();
  for (const measure of measures) {
    for (const note of measure.notes) {
      const { voice } = note;
      let tally = tallies.get(voice);
      if (!tally) {
        tally = { voice, measures: new Set(), notes: 0, onFirstStaff: 0, sharedNotes: 0, sharedPitchSum: 0 };
        tallies.set(voice, tally);
      }
      if (note.role === 'played') tally.measures.add(measure);
      tally.notes += Number(isPlayed(note));
      tally.onFirstStaff += note.isOnFirstStaff ? 1 : -1;
    }
  }
  const all = [...tallies.values()].sort((a, b) => Number(a.voice) - Number(b.voice) || 0);
  const first = all.filter(({ onFirstStaff }) => onFirstStaff >= 0);
  return first.some(({ notes }) => notes > 0) ? first : all;
}

function countSharedNotes(measures: readonly SourceMeasure[], tallies: readonly Tally[]): void {
  const byVoice = new Map(tallies.map((tally) => [tally.voice, tally]));
  for (const measure of measures) {
    const notes = measure.notes.filter((note) => isPlayed(note) && byVoice.has(note.voice)).sort(byOnset);
    const clashes = (note: SourceNote, index: number): boolean =>
      index > 0 && note.voice !== notes[index - 1]!.voice && note.onset < endOf(notes[index - 1]!);
    if (!notes.some(clashes)) continue;
    for (const { voice, pitch } of notes) {
      const tally = byVoice.get(voice)!;
      tally.sharedNotes++;
      tally.sharedPitchSum += pitch!.midi;
    }
  }
}

export function planVoices(measures: readonly SourceMeasure[], line: LineChoice): VoicePlan {
  const tallies = talliesOf(measures);
  if (tallies.length > 1) countSharedNotes(measures, tallies);
  const height = ({ sharedPitchSum, sharedNotes }: Tally): number => sharedPitchSum / sharedNotes;
  const rivals = tallies.filter(({ sharedNotes }) => sharedNotes > 0).sort((a, b) => height(b) - height(a));
  const [main, ...lesser] = [...tallies].sort(
    (a, b) => b.measures.size - a.measures.size || b.notes - a.notes,
  );
  const sum = (count: (tally: Tally) => number): number =>
    lesser.reduce((total, tally) => total + count(tally), 0);

  // A program gives its first voice to whatever is played alone, so a first voice that is mostly absent is stray.
  const isScattered = main !== undefined && main.measures.size > 2 * tallies[0]!.measures.size;
  const hasPlayers =
    rivals.length > 1 && !isScattered && 4 * sum((one) => one.sharedNotes) >= sum((one) => one.notes);
  const upperFirst = hasPlayers ? rivals : [main ?? [], rivals].flat();
  const ranked = [...new Set(upperFirst)];
  if (line === 'lower') ranked.reverse();
  const order = [...new Set([...ranked, ...tallies])].map(({ voice }) => voice);
  const hasChords = measures.some(({ notes }) =>
    notes.some(
      ({ losses, voice }) => (losses.has('chordTop') || losses.has('chordBottom')) && order.includes(voice),
    ),
  );
  return { order, hasPlayers, hasTwoLines: rivals.length > 1 || hasChords };
}

/** Adds those of `offered` that overlap nothing. Both lists, and the result, are in order of time. */
function filled(kept: readonly SourceNote[], offered: readonly SourceNote[]): SourceNote[] {
  const line: SourceNote[] = [];
  let next = 0;
  for (const note of offered) {
    while (next < kept.length && kept[next]!.onset < note.onset + EPSILON) line.push(kept[next++]!);
    const [before, after] = [line.at(-1), kept[next]];
    if ((!before || endOf(before) < note.onset) && (!after || endOf(note) < after.onset)) line.push(note);
  }
  return line.concat(kept.slice(next));
}

/** What is played comes first, then cue notes in the gaps, then rests, and last what the page hides. */
function rankOf(note: SourceNote, isPlayersRest: boolean): number {
  if (note.role !== 'played') return note.role === 'cue' ? 1 : note.pitch ? 3 : 4;
  return note.pitch || isPlayersRest ? 0 : 2;
}

/** Leaves the measure with the notes of one line. */
export function keepOneLine(measure: SourceMeasure, { order, hasPlayers }: VoicePlan): void {
  const { losses } = measure;
  const notes = [...measure.notes].sort(byOnset);
  const voices = order.filter((voice) => notes.some((note) => note.voice === voice));
  let line: SourceNote[] = [];
  if (voices.length === 1)
    line = filled(
      [],
      notes.filter(({ voice }) => voice === voices[0]),
    );
  else {
    const restsCount = hasPlayers && notes.some((note) => isPlayed(note) && voices.includes(note.voice));
    for (let rank = 0; rank <= 4; rank++) {
      for (const voice of voices) {
        line = filled(
          line,
          notes.filter((note) => note.voice === voice && rankOf(note, restsCount) === rank),
        );
      }
    }
    if (new Set(line.filter(isPlayed).map(({ voice }) => voice)).size > 1) losses.add('voicesJoined');
  }
  measure.notes = line;
  if (line.length === notes.length) return;
  const kept = new Set(line);
  for (const note of notes.filter((one) => !kept.has(one))) {
    if (note.pitch) losses.add(order.includes(note.voice) ? 'otherVoices' : 'otherStaff');
    else if (note.marks.some(({ kind }) => kind !== 'cue') && order.includes(note.voice))
      losses.add('markOnRest');
  }
}
