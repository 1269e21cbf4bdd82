// The names of clefs, note values and transpositions, and the labels of the fields that take them.
import type { Clef, DurationBase, Instrument, NoteValue, Tempo, Transposition } from '@shafu/notation/model';

export const clefNames: Record<Clef, string> = {
  treble: 'ト音記号',
  bass: 'ヘ音記号',
  alto: 'アルト記号',
  tenor: 'テノール記号',
};

const BASE_NAMES: Record<DurationBase, string> = {
  whole: '全',
  half: '2分',
  quarter: '4分',
  eighth: '8分',
  '16th': '16分',
  '32nd': '32分',
  '64th': '64分',
  '128th': '128分',
};

export function noteValueName({ base, dots }: NoteValue): string {
  return `${['', '付点', '複付点'][dots]}${BASE_NAMES[base]}音符`;
}

/** "付点4分音符＝60", with whatever else an imported page prints. */
export function tempoInWords({ beat, tiedBeat, perMinute, wording, formerBeat }: Tempo): string {
  const beats = [beat, ...(tiedBeat ? [tiedBeat] : [])].map(noteValueName).join('＋');
  if (formerBeat) return `前の${noteValueName(formerBeat)}＝${beats}`;
  return `${beats}＝${wording ?? Number(perMinute.toFixed(2))}`;
}

/** By staff steps, then by semitones. */
const INTERVALS: readonly Record<number, string>[] = [
  { 0: '' },
  { 1: '短2度', 2: '長2度' },
  { 3: '短3度', 4: '長3度' },
  { 5: '完全4度' },
  { 7: '完全5度' },
  { 8: '短6度', 9: '長6度' },
  { 10: '短7度', 11: '長7度' },
];

export function transpositionInWords({ transposeSemitones, transposeSteps }: Transposition): string {
  if (transposeSemitones === 0) return '記譜どおりに鳴る';
  const steps = Math.abs(transposeSteps);
  const octaves = Math.floor(steps / 7);
  const interval = INTERVALS[steps % 7]?.[Math.abs(transposeSemitones) - 12 * octaves];
  const distance = [octaves > 0 && `${octaves}オクターブ`, interval].filter(Boolean).join('と');
  return `記譜より${distance}${transposeSemitones > 0 ? '低く' : '高く'}鳴る`;
}

export const fields = {
  title: '曲名',
  instrument: '楽器',
  clef: '音部記号',
  meter: '拍子',
  meterNum: '拍子の分子',
  meterDen: '拍子の分母',
  meterSymbols: { common: '拍子を C で書く', cut: '拍子を ¢ で書く' },
  key: '調号',
  concertKey: (tonalities: string): string => `実音では${tonalities}`,
  tempo: 'テンポ',
  tempoBeat: 'テンポの基準の音符',
  lengthUnit: '長さの単位の音符',
  lengthCount: '音符いくつ分の長さか',
};

/** What else players call an instrument, by a part of its listed name. */
const OTHER_NAMES = Object.entries({
  サクソフォーン: 'サックス',
  ヴァイオリン: 'バイオリン',
  ヴィオラ: 'ビオラ',
  ヴィブラフォン: 'ビブラフォン',
  ユーフォニアム: 'ユーフォニウム',
  'E♭クラリネット': 'エスクラリネット',
  イングリッシュホルン: 'コールアングレ',
  コントラバス: '弦バス',
  シロフォン: '木琴',
  グロッケンシュピール: '鉄琴',
});

/** Every name that a search should find an instrument by. */
export function searchableNames({ id, nameJa }: Instrument): string {
  const others = OTHER_NAMES.filter(([listed]) => nameJa.includes(listed));
  return [nameJa, id, ...others.map(([listed, other]) => nameJa.replace(listed, other))].join(' ');
}
