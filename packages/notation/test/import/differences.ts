// How an imported part, exported again, differs from its source, and which lines of the report would say so.
import { isDoubled, marksMissing } from '../export/readers/printedMarks';

const OTHER_LINES = ['otherVoices', 'otherStaff', 'chordTop'];
const OTHER_SOUND = ['microtone', 'unpitched', 'rhythmRounded', 'lengthDisagrees', 'outOfRange', 'tooShort'];
const OTHER_ORDER = [
  'movements',
  'repeat',
  'repeatMoved',
  'jump',
  'jumpLost',
  'jumpMoved',
  'endingLengthened',
];
const OTHER_TEMPO = ['tempo', 'tempoMoved', 'tempoDisagrees'];

/** By the first word of a printed mark. An element that the app has no mark for is named as itself. */
const LOSSES_OF_A_MARK = {
  accidental: [
    'rareAccidental',
    'accidentalDisagrees',
    'microtone',
    'key',
    'unlistedTransposition',
    'transpositionChange',
    'outOfRange',
  ],
  fermata: ['fermataShape'],
  glissando: ['slide'],
  slide: ['slide'],
  'bar-style': ['barline'],
  bracket: ['bracketLine'],
  clef: ['clef', 'octaveClef', 'octaveClefAsInstrument', 'settingMoved'],
  cue: ['smallNote'],
  dashes: ['looseLine'],
  ending: ['repeat', 'endingLengthened'],
  fingering: ['markAsWords'],
  grace: ['grace', 'graceMoved'],
  key: ['key', 'settingMoved', 'unlistedTransposition', 'transpositionChange'],
  metronome: ['tempo', 'tempoMoved', 'tempoUnread', 'tempoBeat'],
  notehead: ['notehead'],
  'octave-shift': ['octaveLine', 'looseLine'],
  'other-articulation': ['markAsWords'],
  'other-notation': ['markAsWords'],
  'other-technical': ['markAsWords'],
  rehearsal: ['rehearsalMark'],
  slur: ['slur'],
  tied: ['tie', 'tieAsSlur'],
  time: ['meter', 'meterSymbol', 'settingMoved'],
  tremolo: ['twoNoteTremolo', 'tremolo'],
  tuplet: ['tupletRewritten', 'twoNoteTremolo', 'rhythmRounded'],
  'wavy-line': ['looseLine'],
  wedge: ['looseLine'],
  word: ['tempoMoved', 'longText'],
};

/** Rounded durations put a note a little off its place. */
const NEAR = 0.03;
const sounds = (notes, midi, time) =>
  notes.some(
    (note) => note.midi === midi && note.onset - NEAR < time && time < note.onset + note.length + NEAR,
  );
const isWithin = ({ midi, onset, length }, notes) =>
  [0, 0.5, 1].every((share) => sounds(notes, midi, onset + share * length));
const isStruck = ({ midi, onset }, notes) =>
  notes.some((note) => note.midi === midi && Math.abs(note.onset - onset) < NEAR);

function noteDifferences(source, copy) {
  return source.notes.flatMap((notes, measure) => {
    const own = copy.notes[measure];
    const isMissing = notes.some((note) => !isStruck(note, own) || !isWithin(note, own));
    const isInvented = own.some((note) => !isWithin(note, notes));
    return [
      isMissing ? { measure, what: 'a missing note', named: [...OTHER_LINES, ...OTHER_SOUND] } : [],
      isInvented ? { measure, what: 'a wrong note', named: [...OTHER_SOUND, 'measureRepeat'] } : [],
    ].flat();
  });
}

function numberDifferences(source, copy) {
  return source.labels.flatMap((label, measure) => {
    const isSame = !/^\d+$/.test(label) || Number(label) === Number(copy.labels[measure]);
    return isSame
      ? []
      : { measure, what: `number ${label} as ${copy.labels[measure]}`, named: ['measureNumber'] };
  });
}

function tempoDifferences(source, copy) {
  let [expected, played] = [120, 120];
  return source.bars.slice(0, copy.bars.length).flatMap(({ tempos, printsTempo }, measure) => {
    const own = copy.bars[measure];
    [expected, played] = [tempos.at(-1) ?? expected, own.tempos.at(-1) ?? played];
    const isInvented = own.printsTempo && !printsTempo;
    const differs = tempos.length > 0 && Math.abs(expected - played) > 1;
    return isInvented || differs
      ? { measure, what: `tempo ${expected} as ${played}`, named: OTHER_TEMPO, reach: 1 }
      : [];
  });
}

/** The losses that can take this very mark: it is on a note or staff that was left out, or has a twin or a rival. */
function causesOf(mark, source, copy) {
  const { measure, beat, staff, pitch, tokens } = mark;
  const [own, kept] = [source, copy].map(({ notes }) =>
    notes[measure].filter(({ onset }) => Math.abs(onset - beat) < NEAR),
  );
  const beside = source.marksByMeasure[measure].filter(
    (other) => other !== mark && Math.abs(other.beat - beat) < NEAR,
  );
  const isLeftOut =
    pitch && !kept.some(({ midi }) => own.some((note) => note.pitch === pitch && note.midi === midi));
  const isUnison = own.filter((note) => note.pitch === pitch).length > 1;
  // A line goes when either of its notes does.
  const isLine = / (start|stop)/.test(tokens[0]) && pitch !== undefined;
  const isOnRest = pitch === '';
  const isOfTheLine = isLeftOut || isUnison || isLine || isOnRest || /^(grace|cue)/.test(tokens[0]);
  const hasTwin = isDoubled(mark, source.marksByMeasure[measure]);
  return [
    staff > 1 ? 'otherStaff' : [],
    isOfTheLine || hasTwin ? OTHER_LINES : [],
    hasTwin ? 'twinMarks' : [],
    beside.length > 0 ? 'rivalMarks' : [],
    isOnRest || source.notes[measure].length === 0 ? 'markOnRest' : [],
  ].flat();
}

function markDifferences(source, copy) {
  const marksByMeasure = source.labels.map(() => []);
  for (const mark of source.marks) marksByMeasure[mark.measure].push(mark);
  const marks = source.marks.map((mark) => ({
    ...mark,
    causes: causesOf(mark, { ...source, marksByMeasure }, copy),
  }));
  // What opens a measure may be written at the end of the one before.
  const opensNext = ({ measure, beat, tokens }) =>
    /^(clef|repeat forward|segno)/.test(tokens[0]) &&
    beat > 0 &&
    copy.marks.some(
      (kept) => kept.measure === measure + 1 && kept.beat === 0 && `${kept.tokens}` === `${tokens}`,
    ) &&
    !copy.notes[measure].some(({ onset }) => onset > beat - NEAR);
  // Of several alike in a measure, the copy is taken to hold those that nothing would excuse.
  const excuses = ({ causes }) => causes.filter((cause) => cause !== 'rivalMarks').length;
  return marksMissing(
    marks.sort((a, b) => excuses(a) - excuses(b)),
    copy.marks,
  )
    .filter((mark) => !opensNext(mark))
    .map(({ measure, tokens, causes }) => {
      const [name] = tokens[0].split(' ');
      const named = [`<${name}>`, ...(LOSSES_OF_A_MARK[name] ?? []), ...causes];
      if (/[\ue000-\uf8ff]/.test(tokens.join())) named.push('<symbol>');
      // The two ends of a tie or slur can be in different measures, and the report names one. So can a clef and its return.
      return { measure, what: tokens.join(), named, reach: / stop$|^clef/.test(tokens[0]) ? 8 : 0 };
    });
}

/** Each as { measure, what, named, reach }: a loss of a `named` kind, up to `reach` measures before, tells of it. */
export function differencesOf(source, partIndex, copy) {
  const [part, [own]] = [source.parts[partIndex], copy.parts];
  if (part.labels.length !== own.labels.length) {
    const pitches = ({ notes }) =>
      notes
        .flatMap((all) => all.filter((note, index) => note.onset !== all[index - 1]?.onset))
        .map(({ midi }) => midi)
        .join();
    return [{ what: 'the measures', named: pitches(part) === pitches(own) ? ['measureDivided'] : [] }];
  }
  const order = source.order.filter((index) => index < own.labels.length);
  return [
    ...noteDifferences(part, own),
    ...numberDifferences(part, own),
    ...tempoDifferences(source, copy),
    ...markDifferences(part, own),
    ...(order.join() === copy.order.join() ? [] : [{ what: 'the playing order', named: OTHER_ORDER }]),
  ];
}
