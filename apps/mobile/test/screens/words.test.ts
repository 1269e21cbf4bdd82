import { instrumentOf, INSTRUMENTS } from '@shafu/notation/model';
import { searched } from '../../src/components/common/searchText';
import { keyName, searchableNames, transpositionInWords } from '../../src/strings/music';

test.each([
  ['flute', '記譜どおりに鳴る'],
  ['clarinet-bb', '記譜より長2度低く鳴る'],
  ['alto-sax', '記譜より長6度低く鳴る'],
  ['horn-f', '記譜より完全5度低く鳴る'],
  ['clarinet-eb', '記譜より短3度高く鳴る'],
  ['tenor-sax', '記譜より1オクターブと長2度低く鳴る'],
  ['glockenspiel', '記譜より2オクターブ高く鳴る'],
])('the transposition of %s reads %s', (id, words) => {
  expect(transpositionInWords(instrumentOf(id))).toBe(words);
});

test('every transposition that is not in octaves names its interval', () => {
  for (const instrument of INSTRUMENTS) {
    expect(transpositionInWords(instrument).includes('度')).toBe(instrument.transposeSemitones % 12 !== 0);
  }
});

test('keys are named by their signs, major and minor', () => {
  expect([-7, -2, 0, 3, 7].map(keyName)).toEqual([
    '♭7 変ハ長調・変イ短調',
    '♭2 変ロ長調・ト短調',
    'なし ハ長調・イ短調',
    '♯3 イ長調・嬰ヘ短調',
    '♯7 嬰ハ長調・嬰イ短調',
  ]);
});

test.each([
  ['あると さっくす', 'alto-sax'],
  ['Ｂb ｸﾗ', 'clarinet-bb'],
  ['バイオリン', 'violin'],
])('searching for %s finds %s first', (query, id) => {
  expect(searched(INSTRUMENTS, query, searchableNames)[0].id).toBe(id);
});
