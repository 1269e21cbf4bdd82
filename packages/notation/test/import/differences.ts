// How an imported part, exported again, differs from its source, and which lines of the report would say so.
import { marksMissing, printedMarksOf } from '../export/readers/printedMarks';

const OTHER_LINES = ['otherVoices', 'otherStaff', 'chordTop'];
const OTHER_SOUND = ['microtone', 'unpitched', 'rhythmRounded', 'lengthDisagrees', 'outOfRange', 'tooShort'];
const OTHER_ORDER = ['movements', 'repeat', 'repeatMoved', 'jump', 'jumpLost'];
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
  ending: ['repeat'],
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
  tied: ['tie'],
  time: ['meter', 'meterSymbol', 'settingMoved'],
  tremolo: ['twoNoteTremolo', 'tremolo'],
  tuplet: ['tupletRewritten', 'twoNoteTremolo', 'rhythmRounded'],
  'wavy-line': ['looseLine'],
  wedge: ['looseLine'],
  word: ['tempoMoved', 'longText', '<symbol>'],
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

/** Other spellings of the same print. MuseScore leaks its formatting tags, and types a dynamic as its glyph. */
const plainToken = (token) =>
  token
    .replace(/^(breath-mark) comma|^(tremolo) single/, '$1$2')
    .replace('word \uE520', 'dynamic p')
    .replace(/<\/?b>|<font|size=".*\/>/g, '');

function markDifferences(source, copy) {
  const [printed, kept] = [source, copy].map(({ element }) =>
    printedMarksOf(element).map((mark) => ({ ...mark, tokens: mark.tokens.map(plainToken) })),
  );
  const wordsIn = (measure) =>
    kept
      .filter((mark) => mark.measure === measure)
      .flatMap(({ tokens }) => tokens)
      .join('')
      .replaceAll('word ', '');
  // Programs cut one word into several elements.
  const runsOn = ({ measure, tokens }) =>
    tokens.every((token) => token.startsWith('word ') && wordsIn(measure).includes(token.slice(5)));
  return marksMissing(printed, kept)
    .filter((mark) => !runsOn(mark))
    .map(({ measure, tokens }) => {
      const [name] = tokens[0].split(' ');
      const named = [
        `<${name}>`,
        ...(LOSSES_OF_A_MARK[name] ?? []),
        ...OTHER_LINES,
        'rivalMarks',
        'twinMarks',
        'markOnRest',
      ];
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
