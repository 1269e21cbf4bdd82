// The marks on a <note>: those that the app keeps, and the kinds of those that it does not.
import type { MarkKind } from '../../model';
import type { XmlElement } from '../xml';
import { textOf } from './elements';
import type { LossKind } from './losses';
import type { SourceNote } from './sourceMeasure';

const ARTICULATIONS_OF = new Map<string, readonly MarkKind[]>([
  ['staccato', ['staccato']],
  ['staccatissimo', ['staccato']],
  ['spiccato', ['staccato']],
  ['accent', ['accent']],
  ['tenuto', ['tenuto']],
  ['detached-legato', ['staccato', 'tenuto']],
  ['strong-accent', ['marcato']],
]);

const LOSS_OF = new Map<string, LossKind>([
  ['tremolo', 'tremolo'],
  ['staccatissimo', 'staccatissimo'],
  ['spiccato', 'staccatissimo'],
]);

function readArticulation({ name }: XmlElement, note: SourceNote): void {
  const kept = note.pitch && ARTICULATIONS_OF.get(name);
  const loss = kept ? LOSS_OF.get(name) : 'otherMark';
  if (kept) note.articulations.push(...kept);
  if (loss) note.losses.add(loss);
}

function readNotation(element: XmlElement, note: SourceNote): void {
  const { type, number = '1' } = element.attributes;
  switch (element.name) {
    case 'tied':
      if (type === 'start' || type === 'continue') note.tie = true;
      else if (type !== 'stop') note.losses.add('tie');
      break;
    case 'slur':
      if (type === 'start' || type === 'stop') note.slurs.push({ type, number });
      break;
    case 'tuplet':
      note.brackets += type === 'start' ? 1 : -1;
      break;
    case 'fermata':
      note.fermata = true;
      break;
    case 'articulations':
      for (const articulation of element.children) readArticulation(articulation, note);
      break;
    case 'ornaments':
      for (const { name } of element.children) note.losses.add(LOSS_OF.get(name) ?? 'ornament');
      break;
    // `readMeasure` takes dynamics together with those of directions.
    case 'dynamics':
    case 'footnote':
    case 'level':
      break;
    default:
      note.losses.add('otherMark');
  }
}

function isCourtesy({ attributes: { cautionary, editorial, parentheses, bracket } }: XmlElement): boolean {
  return [cautionary, editorial, parentheses, bracket].includes('yes');
}

export function readMarks(element: XmlElement, note: SourceNote): void {
  for (const mark of element.children) {
    if (mark.name === 'notations') mark.children.forEach((notation) => readNotation(notation, note));
    else if (mark.name === 'tie') note.tie ||= mark.attributes.type === 'start';
    else if (mark.name === 'lyric') note.losses.add('lyrics');
    else if (mark.name === 'accidental' && isCourtesy(mark)) note.losses.add('courtesyAccidental');
    else if (mark.name === 'notehead' && (textOf(mark) !== 'normal' || isCourtesy(mark))) {
      note.losses.add('otherMark');
    }
  }
}
