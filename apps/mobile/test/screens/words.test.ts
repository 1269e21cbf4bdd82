import { instrumentOf, INSTRUMENTS } from '@shafu/notation/model';
import { searched } from '../../src/components/common/searchText';
import { pitch } from '../../../../packages/notation/test/support/shorthand';
import { searchableNames, transpositionInWords } from '../../src/strings/music';
import { keyName, pitchName, spokenPitch } from '../../src/strings/noteNames';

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
  expect([-7, -2, 0, 3, 7].map((fifths) => keyName(fifths, 'solfege'))).toEqual([
    '♭7 変ハ長調・変イ短調',
    '♭2 変ロ長調・ト短調',
    'なし ハ長調・イ短調',
    '♯3 イ長調・嬰ヘ短調',
    '♯7 嬰ハ長調・嬰イ短調',
  ]);
});

test.each([
  [
    'solfege',
    'シ♭ シ ミ♭ ラ♭ ファ♯ ド♭ シ♭♭ ソ♯♯',
    'シのフラット 4',
    '♭2 変ロ長調・ト短調',
    '♯5 ロ長調・嬰ト短調',
  ],
  ['german', 'B H Es As Fis Ces Heses Gisis', 'ベー 4', '♭2 B dur・g moll', '♯5 H dur・gis moll'],
  [
    'english',
    'B♭ B E♭ A♭ F♯ C♭ B♭♭ G♯♯',
    'Bのフラット 4',
    '♭2 B♭メジャー・Gマイナー',
    '♯5 Bメジャー・G♯マイナー',
  ],
])('notes and keys are named in %s', (naming, names, spoken, ...keys) => {
  const notes = 'Bb4 B4 Eb4 Ab4 F#4 Cb5 Bbb4 G##4'.split(' ').map(pitch);
  expect(notes.map((note) => pitchName(note, naming)).join(' ')).toBe(names);
  expect(spokenPitch(notes[0], naming)).toBe(spoken);
  expect([-2, 5].map((fifths) => keyName(fifths, naming))).toEqual(keys);
});

test.each([
  ['あると さっくす', 'alto-sax'],
  ['Ｂb ｸﾗ', 'clarinet-bb'],
  ['バイオリン', 'violin'],
])('searching for %s finds %s first', (query, id) => {
  expect(searched(INSTRUMENTS, query, searchableNames)[0].id).toBe(id);
});
