// Repeats and jumps as short text, with measures apart by commas. "{" and "}" (or "}3") are repeat signs, "[12]" is
// an ending, "segno2" has a number, and "ds2-coda2-rep" is "D.S. 2 al Coda 2" with its repeats taken again.
import { signList } from '../../src/model';
import { scoreOf } from '../support/shorthand';

function signOf(word) {
  const [, kind, number, until, codaNumber, repeats] = /^([a-z]+)(\d)?(?:-(fine|coda)(\d)?)?(-rep)?$/i.exec(
    word,
  );
  return {
    kind,
    ...(number && { number: Number(number) }),
    ...(until && { until }),
    ...(codaNumber && { codaNumber: Number(codaNumber) }),
    ...(repeats && { repeats: true }),
  };
}

const marksOf = (text) => ({
  repeatStart: text.includes('{') || undefined,
  repeatEnd: text.includes('}') ? Number(/\}(\d*)/.exec(text)[1] || 2) : undefined,
  ending: /\[(\d+)\]/.exec(text)?.[1].split('').map(Number),
  signs: signList(text.match(/[a-z][\w-]*/g)?.map(signOf) ?? []),
});

/** The measures hold a rising scale of whole notes, and their numbers as rehearsal marks. */
export function roadMap(text) {
  const measures = text.split(',');
  const notes = measures.map((_, index) => `${'CDEFGAB'[index % 7]}${4 + (Math.floor(index / 7) % 3)}:1`);
  const marks = measures.map((own, index) => [index + 1, { ...marksOf(own), rehearsalMark: `${index + 1}` }]);
  return scoreOf(notes.join('|'), { marks: Object.fromEntries(marks) });
}

/** [what it shows, the road map, the measures as played] */
export const EXPLICIT_FORMS = [
  [
    'a march with two D.S. and two codas',
    ',segno1,toCoda1,ds1-coda1,coda1,segno2,toCoda2,ds2-coda2,coda2',
    '1 2 3 4 2 3 5 6 7 8 6 7 9',
  ],
  [
    'two codas from one segno',
    ',segno,toCoda1,toCoda2,ds-coda1,coda1,ds-coda2,coda2',
    '1 2 3 4 5 2 3 6 7 2 3 4 8',
  ],
  [
    'al Coda passes the Fine that al Fine stops at',
    ',segno,fine,toCoda,dc-coda,coda,ds-fine',
    '1 2 3 4 5 1 2 3 4 6 7 2 3',
  ],
  ['al Fine passes a To Coda', 'toCoda,fine,dc-fine,coda', '1 2 3 1 2'],
  ['a D.S. passes a nearer segno of another number', 'segno2,segno,ds2', '1 2 3 1 2 3'],
  ['a segno and To Coda in one measure', ',segno toCoda,ds-coda,coda', '1 2 3 2 4'],
  ['repeats taken again', '{},,fine,dc-fine-rep', '1 1 2 3 4 1 1 2 3'],
  ['endings taken again', '{,[1]},[2]fine,dc-fine-rep', '1 2 1 3 4 1 2 1 3'],
  [
    'a Fine inside a repeat that is taken again waits for the last time',
    '{fine,},dc-fine-rep',
    '1 2 1 2 3 1 2 1',
  ],
  ['one jump takes a repeat again and another does not', '{},dc-rep,dc', '1 1 2 1 1 2 3 1 2 3'],
  ['a 2nd ending that starts the next repeat', ',[1]},[2]{,,}', '1 2 1 3 4 5 3 4 5'],
  ['a long 2nd ending that starts a repeat with endings', ',[1]},[2]{,[2],[1]},[2]', '1 2 1 3 4 5 3 4 6'],
  ['a repeat that starts within a 2nd ending', ',[1]},[2],[2]{,}', '1 2 1 3 4 5 4 5'],
  ['a 3rd ending that starts the next repeat', ',[12]},[3]{,}', '1 2 1 2 1 3 4 3 4'],
  ['a D.C. through a 2nd ending that starts a repeat', ',[1]},[2]{,}fine,dc-fine', '1 2 1 3 4 3 4 5 1 3 4'],
];
