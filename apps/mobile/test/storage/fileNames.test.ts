import fc from 'fast-check';
import { freeScoreName, isScoreName, nameKey, safeFileName } from '../../src/platform/storage/fileNames';

test.each([
  ['練習曲 第1番', '練習曲 第1番.mid'],
  ['../a', '_a.mid'],
  ['a/b:c?[1]|', 'a_b_c__1__.mid'],
  ['<&">', '_&__.mid'],
  ['007', '007.mid'],
  [' . ', '無題.mid'],
  ['か\u3099', 'が.mid'],
])('the title %j gives the name %j', (title, name) => {
  expect(safeFileName(title, '.mid')).toBe(name);
});

test('a name that is taken, in any case or Unicode form, gets a number', () => {
  expect(freeScoreName('etude', ['ETUDE.musil', 'Etude (2).musil'])).toBe('etude (3).musil');
  expect(freeScoreName('が', ['か\u3099.musil'])).toBe('が (2).musil');
});

test('any title gives a visible, legal name of at most 255 bytes that is not taken', () => {
  const anyTitle = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 80, size: 'max' }),
    fc.string({ unit: fc.constantFrom(...'./\\ \n\0[^%한🎼'), maxLength: 80, size: 'max' }),
  );
  fc.assert(
    fc.property(anyTitle, (title) => {
      const first = freeScoreName(title, []);
      const second = freeScoreName(title, [first]);
      expect(nameKey(second)).not.toBe(nameKey(first));
      expect(isScoreName(first) && isScoreName(second)).toBe(true);
      expect(second).not.toMatch(/[\\/:*?"<>|[\]^\p{Cc}]/u);
      expect(Buffer.byteLength(second.normalize('NFD'))).toBeLessThanOrEqual(255);
    }),
    { seed: 4, numRuns: 300 },
  );
});
