// Everything that a MusicXML part prints besides its notes and rests. It knows nothing of the app's kinds of mark:
// any element in a <direction-type>, in <notations> or on a <barline> counts, whatever its name.
const elements = (node, name?) =>
  Array.from(node?.childNodes ?? []).filter((one) => one.nodeType === 1 && (!name || one.tagName === name));
const child = (node, name) => elements(node, name)[0];
const text = (node) => node?.textContent.trim() ?? '';
const attribute = (node, name) => node.getAttribute(name) ?? '';
const isHidden = (node) =>
  attribute(node, 'print-object') === 'no' || /^#00.{6}$/.test(attribute(node, 'color'));
const flat = (node) =>
  elements(node)
    .map((inner) => (elements(inner).length > 0 ? flat(inner) : text(inner) || inner.tagName))
    .join(' ');
/** The music font's letters for dynamics, which some people type as text. */
const FONT_LETTERS = { ...[...'pmfrszn'], 22: 'sf' };
const asLetters = (word) =>
  word.replace(/[\ue520-\ue526\ue536]/g, (glyph) => FONT_LETTERS[glyph.charCodeAt(0) - 0xe520]);
const LETTERS = /^[pmfrszn]+$/;

/** MuseScore leaks its own tags, such as <b>, into some text, and does not print them. */
const wordsIn = (printed) =>
  (printed.replace(/<\/?(b|i|font)\b[^>]*>/g, '').match(/[()[\]]|[^\s()[\]]+/g) ?? []).map((word) =>
    /^[\ue520-\ue526]+$/.test(word) ? `dynamic ${asLetters(word)}` : `word ${word}`,
  );

/** Letters that follow each other are one dynamic, as "s" and "fp" are. */
function dynamicsOf(node) {
  const pieces = elements(node).map((one) =>
    one.tagName === 'other-dynamics' ? asLetters(text(one)) : one.tagName,
  );
  const joined = pieces
    .map((piece) => (LETTERS.test(piece) ? `{${piece}}` : piece))
    .join(' ')
    .replaceAll('} {', '');
  return wordsIn(joined).map((word) => word.replace(/^word \{(\w+)\}$/, 'dynamic $1'));
}

/** Elements that print the same glyph as another. */
const SAME_PRINT = {
  ornamentTrill: 'trill-mark',
  ornamentMordent: 'mordent',
  ornamentShortTrill: 'inverted-mordent',
};

/** What one element prints. Text is compared word by word, since programs cut it into elements differently. */
function printOf(node) {
  const { tagName: name } = node;
  const type = attribute(node, 'type');
  if (isHidden(node) || type === 'continue') return [];
  if (name === 'words') {
    // Words in one <direction-type> run on, and the first of them stands for all.
    const run = elements(node.parentNode).filter((one) => !isHidden(one));
    const isRun = run.every(({ tagName }) => tagName === 'words');
    if (isRun && node !== run[0]) return [];
    const pieces = (isRun ? run : [node]).map(({ textContent }) => textContent);
    // The raised O of "1ᴼ" is a piece of its own, and no part of the number.
    return wordsIn(pieces.map((piece) => piece.replace(/^O\b/, ' O')).join(''));
  }
  if (name === 'other-direction') return wordsIn(text(node));
  if (name === 'symbol' && ['segno', 'coda'].includes(text(node))) return [text(node)];
  if (SAME_PRINT[attribute(node, 'smufl')]) return [SAME_PRINT[attribute(node, 'smufl')]];
  if (name === 'open') return ['open-string'];
  if (name === 'tremolo') return [`tremolo ${type || 'single'} ${text(node)}`];
  if (name === 'dynamics') return dynamicsOf(node);
  if (name === 'metronome')
    return [
      `metronome ${flat(node)}`,
      ...(attribute(node, 'parentheses') === 'yes' ? ['word (', 'word )'] : []),
    ];
  if (name === 'octave-shift' && type !== 'stop') return [`${name} ${type} ${attribute(node, 'size') || 8}`];
  if (name === 'ending') return [`ending ${attribute(node, 'number')} ${type === 'start' ? type : 'end'}`];
  if (name === 'repeat') return [`repeat ${attribute(node, 'direction')}`];
  if (name === 'tuplet' && attribute(node, 'show-number') === 'none') return [];
  if (name === 'bar-style' && text(node) === 'regular') return [];
  // These are the shapes that an empty element stands for.
  if (['fermata normal', 'breath-mark comma', 'caesura normal'].includes(`${name} ${text(node)}`))
    return [name];
  // The type of these says only which way they face.
  const edge = ['strong-accent', 'fermata'].includes(name) ? '' : type;
  return [[name, edge, elements(node).length > 0 ? '' : text(node)].filter(Boolean).join(' ')];
}

const HOLDERS = ['articulations', 'ornaments', 'technical'];

function printsOnNote(note) {
  const pitch = flat(child(note, 'pitch'));
  const [grace, accidental] = [child(note, 'grace'), child(note, 'accidental')];
  const bracketed =
    accidental && ['parentheses', 'bracket'].some((name) => attribute(accidental, name) === 'yes');
  const isSmall = child(note, 'cue') || (!grace && child(note, 'type')?.getAttribute('size') === 'cue');
  const head = child(note, 'notehead');
  return [
    grace
      ? [
          `grace ${pitch} ${text(child(note, 'type')) || 'eighth'} ${attribute(grace, 'slash') === 'yes' ? 'slashed' : ''}`,
        ]
      : [],
    isSmall ? ['cue'] : [],
    accidental ? [`accidental ${text(accidental)}${bracketed ? ' in brackets' : ''}`] : [],
    head && text(head) !== 'normal' ? [`notehead ${text(head)}`] : [],
    ...elements(note, 'notations')
      .filter((notations) => !isHidden(notations))
      .flatMap((notations) => elements(notations))
      .flatMap((node) => (HOLDERS.includes(node.tagName) ? elements(node) : [node]))
      .map(printOf),
  ];
}

const SETTINGS = {
  clef: flat,
  key: (key) => text(child(key, 'fifths')),
  time: (time) => `${flat(time)} ${attribute(time, 'symbol').replace('normal', '')}`,
};

function printOfSetting(node, inForce) {
  const sign = SETTINGS[node.tagName]?.(node);
  const slot = node.tagName + (attribute(node, 'number') || 1);
  if (sign === undefined || sign === inForce[slot]) return [];
  inForce[slot] = sign;
  return isHidden(node) ? [] : [`${node.tagName} ${sign}`];
}

/** The stop of a hairpin or dashed line prints nothing if no line is open, or if its start only follows it. */
function withoutLooseStops(marks) {
  const open = { wedge: 0, dashes: 0 };
  const early = {};
  const inTime = [...marks].sort((a, b) => a.measure - b.measure || a.beat - b.beat);
  const loose = inTime.filter((mark) => {
    const [name, type] = mark.tokens[0].split(' ');
    if (!(name in open)) return false;
    const stop = early[name];
    early[name] = type === 'stop' && open[name] === 0 ? mark : undefined;
    const followsItsStop = stop && mark.beat === 0 && mark.measure === stop.measure + 1;
    if (!early[name]) open[name] += type === 'stop' ? -1 : followsItsStop ? 0 : 1;
    return early[name];
  });
  return marks.filter((mark) => !loose.includes(mark));
}

/**
 * Each mark as { measure, beat, staff, tokens }. The measure counts from 0, and the beat is in quarters. One on a
 * note also has its written `pitch`, which is empty for a rest.
 */
export function printedMarksOf(part) {
  const marks = [];
  const inForce = {};
  let divisions = 1;
  elements(part, 'measure').forEach((bar, measure) => {
    let [time, onset] = [0, 0];
    for (const node of elements(bar)) {
      const quarters = (name) => Number(text(child(node, name))) / divisions;
      const staff = Number(text(child(node, 'staff')) || 1);
      const add = (prints, place?) =>
        marks.push(
          ...prints
            .filter(({ length }) => length > 0)
            .map((tokens) => ({ measure, beat: time, staff, tokens, ...place })),
        );
      if (!child(node, 'chord')) onset = time;
      if (node.tagName === 'attributes') {
        divisions = Number(text(child(node, 'divisions'))) || divisions;
        for (const sign of elements(node))
          add([printOfSetting(sign, inForce)], { staff: Number(attribute(sign, 'number') || 1) });
      } else if (node.tagName === 'direction') {
        const printed = elements(node, 'direction-type').flatMap((type) => elements(type));
        add(printed.map(printOf), { beat: time + quarters('offset') });
      } else if (node.tagName === 'barline') {
        const repeats = child(node, 'repeat');
        add(
          elements(node).flatMap((sign) => (repeats && sign.tagName === 'bar-style' ? [] : [printOf(sign)])),
        );
      } else if (node.tagName === 'harmony') add([[`harmony ${flat(node)}`]]);
      else if (node.tagName === 'note' && !isHidden(node)) {
        const pitch = flat(child(node, 'pitch') ?? child(node, 'unpitched'));
        add(printsOnNote(node), { beat: onset, pitch });
      }
      if (!child(node, 'chord')) time += (node.tagName === 'backup' ? -1 : 1) * quarters('duration');
    }
  });
  return withoutLooseStops(marks);
}

/** Whether another mark prints the same at the same moment. */
export function isDoubled(mark, marks) {
  const isTwin = ({ measure, beat, tokens }) =>
    measure === mark.measure && Math.abs(beat - mark.beat) < 0.001 && `${tokens}` === `${mark.tokens}`;
  return marks.filter(isTwin).length > 1;
}

/** The marks of `source` that `copy` lacks in the place that `placeOf` names. Each token of the copy serves once. */
export function marksMissing(source, copy, placeOf = ({ measure }) => measure) {
  const stock = new Map();
  const keysOf = (mark) => mark.tokens.map((token) => `${placeOf(mark)} ${token}`);
  for (const key of copy.flatMap(keysOf)) stock.set(key, (stock.get(key) ?? 0) + 1);
  const take = (key) => stock.set(key, (stock.get(key) ?? 0) - 1).get(key) >= 0;
  return source.filter((mark) => !keysOf(mark).map(take).every(Boolean));
}
