// A MusicXML file's notes, numbers, tempos and playing order, by the standard alone. It shares no code with the app.
import { printedMarksOf } from '../export/readers/printedMarks';
import { parseXml } from '../export/readers/xml';

const SEMITONES = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
/** The DOM's own search keeps a live list, which takes ten times as long. */
function all(node, name, found = []) {
  for (let inner = node.firstChild; inner; inner = inner.nextSibling) {
    if (inner.tagName === name) found.push(inner);
    else all(inner, name, found);
  }
  return found;
}

const textIn = (node, name) => all(node, name)[0]?.textContent;
const has = (node, name) => all(node, name).length > 0;
const numberIn = (node, name) => Number(textIn(node, name) ?? 0);
const values = (nodes, name) => nodes.flatMap((node) => node.getAttribute(name) || []);
const ofType = (nodes, type) => nodes.filter((node) => node.getAttribute('type') === type);

/** For each measure, every sounding note of every voice as { midi, onset, length } in quarters. */
function notesOf(part) {
  let [divisions, shift] = [1, 0];
  return all(part, 'measure').map((measure) => {
    const notes = [];
    let [time, onset] = [0, 0];
    for (const node of Array.from(measure.childNodes).filter(({ nodeType }) => nodeType === 1)) {
      const length = numberIn(node, 'duration') / divisions;
      if (node.tagName === 'attributes') {
        divisions = numberIn(node, 'divisions') || divisions;
        const [transpose] = all(node, 'transpose');
        if (transpose) shift = numberIn(transpose, 'chromatic') + 12 * numberIn(transpose, 'octave-change');
      } else if (node.tagName === 'backup') time = Math.max(0, time - length);
      else if (node.tagName === 'forward') time += length;
      else if (node.tagName === 'note' && !has(node, 'grace')) {
        if (!has(node, 'chord')) [onset, time] = [time, time + length];
        if (!has(node, 'pitch') || has(node, 'cue')) continue;
        const written = 12 * numberIn(node, 'octave') + 12 + SEMITONES[textIn(node, 'step').trim()];
        const pitch = ['step', 'alter', 'octave']
          .flatMap((name) => textIn(all(node, 'pitch')[0], name)?.trim() ?? [])
          .join(' ');
        notes.push({ midi: written + numberIn(node, 'alter') + shift, onset, length, pitch });
      }
    }
    return notes;
  });
}

/** What any part says of each measure holds for them all. */
function roadMapOf(parts) {
  const measures = parts.map((part) => all(part, 'measure'));
  let passes;
  return measures[0].map((_, index) => {
    const inAny = (name) => measures.flatMap((own) => (own[index] ? all(own[index], name) : []));
    const [sounds, repeats, endings] = ['sound', 'repeat', 'ending'].map(inAny);
    const back = repeats.find((repeat) => repeat.getAttribute('direction') === 'backward');
    const [start] = ofType(endings, 'start');
    if (start)
      passes = (start.textContent.match(/\d+/g) ?? start.getAttribute('number').match(/\d+/g))?.map(Number);
    const bar = {
      ...Object.fromEntries(
        ['segno', 'coda', 'dacapo', 'dalsegno', 'tocoda', 'fine'].map((name) => [
          name,
          values(sounds, name)[0],
        ]),
      ),
      tempos: values(sounds, 'tempo').map(Number),
      printsTempo: inAny('metronome').length > 0,
      opens: values(repeats, 'direction').includes('forward'),
      times: back && Number(back.getAttribute('times') || 2),
      passes,
    };
    if (back || endings.length > ofType(endings, 'start').length) passes = undefined;
    return bar;
  });
}

/** Measure indices. After a jump, repeats are not taken, and only the last ending is played. */
function orderOf(bars) {
  const order = [];
  const taken = new Set();
  let [from, pass, hasJumped] = [0, 1, false];
  for (let index = 0; index < bars.length; index++) {
    const bar = bars[index];
    const isReturn = index === from && pass > 1 && (bar.opens || !bar.passes);
    const endsInRepeat = () =>
      bars.slice(index).find((other) => other.passes !== bar.passes || other.times)?.passes === bar.passes;
    if (bar.passes && !isReturn && (hasJumped ? endsInRepeat() : !bar.passes.includes(pass))) continue;
    const leavesEndings = !bar.passes && bars[index - 1]?.passes && !bars[from]?.passes;
    if (!isReturn && (bar.opens || leavesEndings)) [from, pass] = [index, 1];
    order.push(index);
    if (bar.times && !hasJumped && (bar.passes || pass < bar.times)) {
      [index, pass] = [from - 1, pass + 1];
      continue;
    }
    if (bar.times) [from, pass] = [index + 1, 1];
    if (hasJumped && bar.fine) break;
    if (hasJumped && bar.tocoda) {
      [index, hasJumped] = [bars.findIndex(({ coda }) => coda === bar.tocoda) - 1, false];
      [from, pass] = [index + 1, 1];
    } else if ((bar.dacapo || bar.dalsegno) && !taken.has(index)) {
      taken.add(index);
      hasJumped = true;
      index = (bar.dacapo ? 0 : bars.findIndex(({ segno }) => segno === bar.dalsegno)) - 1;
    }
  }
  return order;
}

export function readSource(text) {
  const elements = all(parseXml(text), 'part').filter((part) => has(part, 'measure'));
  const bars = roadMapOf(elements);
  const parts = elements.map((element) => ({
    marks: printedMarksOf(element),
    notes: notesOf(element),
    labels: all(element, 'measure').map((measure) => measure.getAttribute('number')),
  }));
  return { parts, bars, order: orderOf(bars) };
}
