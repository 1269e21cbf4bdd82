// What a MusicXML part prints besides its notes, read with a DOM parser by code that shares nothing with the app.
import { DOMParser } from '@xmldom/xmldom';

const children = (node) => Array.from(node?.childNodes ?? []).filter(({ nodeType }) => nodeType === 1);
const all = (node, name) => Array.from(node.getElementsByTagName(name));
const text = (node, name) => all(node, name)[0]?.textContent.trim();
const inside = (node, ...groups) => groups.flatMap((group) => all(node, group).flatMap(children));

let parsed = {};

/** A score's parts are read one after another, and it is parsed once. */
function partsOf(xml) {
  if (parsed.xml !== xml)
    parsed = { xml, parts: all(new DOMParser().parseFromString(xml, 'text/xml'), 'part') };
  return parsed.parts;
}

function onNote(note) {
  const grace = all(note, 'grace')[0];
  const pitch = ['step', 'alter', 'octave'].map((name) => text(note, name) ?? 0).join('/');
  const signs = inside(note, 'articulations', 'ornaments', 'technical').map(
    (sign) => `${sign.tagName} ${sign.getAttribute('type') ?? ''}${sign.textContent.trim()}`,
  );
  const names = [
    ...signs.filter((sign) => !/^(wavy-line continue|strong-accent)/.test(sign)),
    ...all(note, 'strong-accent').map(() => 'marcato'),
    ...all(note, 'slur')
      .map((slur) => `slur ${slur.getAttribute('type')}`)
      .filter((name) => name !== 'slur continue'),
    ...all(note, 'fermata').map(() => 'fermata'),
    ...all(note, 'accidental').map((sign) => `accidental ${sign.textContent.trim()}`),
  ];
  if (!grace) return names;
  return [`${text(note, 'type')} slash=${grace.getAttribute('slash') === 'yes'}`, ...names].map(
    (name) => `grace ${pitch} ${name}`,
  );
}

/** A metronome mark's offset only sets it clear of its heading. */
const offsetOf = (direction) =>
  all(direction, 'metronome').length > 0 ? 0 : Number(text(direction, 'offset') ?? 0);

/** Dynamics count as words, since files put the "più" of "più f" in either. */
function inDirection(direction) {
  return [
    ...inside(direction, 'dynamics').map((sign) => `words ${sign.textContent.trim() || sign.tagName}`),
    ...all(direction, 'words').map((words) => `words ${words.textContent.trim()}`),
    ...all(direction, 'wedge').map((wedge) => `wedge ${wedge.getAttribute('type')}`),
    ...all(direction, 'metronome').map(
      (mark) =>
        `tempo ${children(mark)
          .map((own) => own.textContent.trim() || own.tagName)
          .join(' ')}`,
    ),
    ...all(direction, 'rehearsal').map((mark) => `rehearsal ${mark.textContent.trim()}`),
  ];
}

/**
 * Each mark of the first `measures` measures, with its time in quarter notes. `onNote` tells those that belong to
 * a note from directions, whose offsets an engraver nudges.
 */
export function printedMarks(xml, part, measures = Infinity) {
  const bars = all(partsOf(xml)[part], 'measure');
  const marks = [];
  let [time, divisions, end] = [0, 1, 0];
  bars.forEach((bar, index) => {
    for (const element of children(bar)) {
      const add = (names, at, isOnNote) =>
        marks.push(...names.map((name) => ({ name, measure: index + 1, time: at, onNote: isOnNote })));
      if (element.tagName === 'attributes') divisions = Number(text(element, 'divisions') ?? divisions);
      for (const meter of all(element, 'time').filter((own) => /common|cut/.test(own.getAttribute('symbol'))))
        add([`meter ${meter.getAttribute('symbol')}`], time, true);
      if (element.tagName === 'direction')
        add(inDirection(element), time + offsetOf(element) / divisions, false);
      if (element.tagName === 'barline' && text(element, 'bar-style') === 'light-light')
        add(['double bar'], time, true);
      if (element.tagName === 'note') add([...new Set(onNote(element))], time, true);
      time += ((element.tagName === 'backup' ? -1 : 1) * Number(text(element, 'duration') ?? 0)) / divisions;
    }
    if (index < measures) end = time;
  });
  // A hairpin that runs up to the last barline stops just after it.
  return marks.filter(
    ({ name, measure, time: at }) => measure <= measures || (name === 'wedge stop' && at <= end),
  );
}

/** The marks that only one side has. A direction may lie up to `slack` quarter notes from its place. */
export function unmatchedMarks(source, copy, slack) {
  const extra = [...copy];
  const missing = source.filter(({ name, time, onNote }) => {
    const match = extra.findIndex(
      (own) => own.name === name && Math.abs(own.time - time) <= (onNote ? 0.01 : slack),
    );
    return match < 0 || !extra.splice(match, 1);
  });
  const named = (marks) =>
    marks.map(({ name, measure, time }) => `${name} in bar ${measure} at ${time.toFixed(2)}`);
  return { missing: named(missing), extra: named(extra) };
}

/** A score prints its tempo marks over the top part only, and a copied part has them too. */
export function withoutTempoMarksOf(topPart, copy, source) {
  const has = (marks, { name, time }) => marks.some((own) => own.name === name && own.time === time);
  return copy.filter((mark) => mark.onNote || !has(topPart, mark) || has(source, mark));
}
