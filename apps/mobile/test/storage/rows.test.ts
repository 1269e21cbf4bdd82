import { fileTitleOf, safeFileName } from '../../src/platform/storage/fileNames';
import { rowName, timelineRows, twinsAmong } from '../../src/screens/library/timeline';

const LONG = '交響曲'.repeat(40);
const entry = (name, fields) => ({
  ...{ name, stamp: '', modifiedAt: '2027-01-01T00:00:00.000Z', readable: true },
  ...{ title: '行進曲', instrumentId: 'violin', measureCount: 8, ...fields },
});
const names = (entries, query = '') =>
  timelineRows(entries, twinsAmong(entries), query, 0)
    .filter((item) => 'entry' in item)
    .map(rowName);

test('parts of one piece are told apart by their names, however long the title', () => {
  const parts = ['Violin 1', 'Violin 2'].map((partName) => entry(partName, { title: LONG, partName }));
  expect(names(parts)).toEqual([
    expect.stringMatching(/（Violin 1）$/),
    expect.stringMatching(/（Violin 2）$/),
  ]);
  expect(names(parts, 'violin 2')).toHaveLength(1);
  expect(safeFileName(fileTitleOf(parts[1]), '.musil')).toMatch(/^交響曲.*（Violin 2）\.musil$/);
});

test.each([
  ['one title', {}, {}],
  ['titles that differ in width and spaces', { title: 'Ｎｏ. 1' }, { title: 'No.1' }],
  ['titles that differ where they are cut', { title: `${LONG}1${LONG}` }, { title: `${LONG}2${LONG}` }],
])('rows with %s show their files', (_, first, second) => {
  expect(names([entry('a.musil', first), entry('b.musil', second)])).toEqual([
    expect.stringContaining('（a.musil）'),
    expect.stringContaining('（b.musil）'),
  ]);
});

test('rows for different instruments need no file name', () => {
  expect(names([entry('a.musil'), entry('b.musil', { instrumentId: 'flute' })])).toEqual([
    '行進曲',
    '行進曲',
  ]);
});
