// The instruments on offer. Transpositions are written minus concert; MIDI programs count from 0.
import type { Clef } from './clef';
import type { Transposition } from './transposition';

export interface Instrument extends Transposition {
  readonly id: string;
  readonly nameJa: string;
  readonly defaultClef: Clef;
  readonly midiProgram: number;
  readonly musicXmlSound: string;
}

type Row = [
  id: string,
  name: string,
  semitones: number,
  steps: number,
  clef: Clef,
  program: number,
  sound: string,
];

const ROWS: readonly Row[] = [
  ['concert', '実音（移調なし）', 0, 0, 'treble', 0, 'keyboard.piano'],
  ['piccolo', 'ピッコロ', -12, -7, 'treble', 72, 'wind.flutes.flute.piccolo'],
  ['flute', 'フルート', 0, 0, 'treble', 73, 'wind.flutes.flute'],
  ['alto-flute', 'アルトフルート', 5, 3, 'treble', 73, 'wind.flutes.flute.alto'],
  ['oboe', 'オーボエ', 0, 0, 'treble', 68, 'wind.reed.oboe'],
  ['english-horn', 'イングリッシュホルン', 7, 4, 'treble', 69, 'wind.reed.english-horn'],
  ['bassoon', 'ファゴット（バスーン）', 0, 0, 'bass', 70, 'wind.reed.bassoon'],
  ['contrabassoon', 'コントラファゴット', 12, 7, 'bass', 70, 'wind.reed.contrabassoon'],
  ['clarinet-eb', 'E♭クラリネット', -3, -2, 'treble', 71, 'wind.reed.clarinet.eflat'],
  ['clarinet-bb', 'B♭クラリネット', 2, 1, 'treble', 71, 'wind.reed.clarinet.bflat'],
  ['clarinet-a', 'Aクラリネット', 3, 2, 'treble', 71, 'wind.reed.clarinet.a'],
  ['alto-clarinet', 'アルトクラリネット', 9, 5, 'treble', 71, 'wind.reed.clarinet.alto'],
  ['bass-clarinet', 'バスクラリネット', 14, 8, 'treble', 71, 'wind.reed.clarinet.bass'],
  [
    'contra-alto-clarinet',
    'コントラアルトクラリネット',
    21,
    12,
    'treble',
    71,
    'wind.reed.clarinet.contra-alto',
  ],
  ['contrabass-clarinet', 'コントラバスクラリネット', 26, 15, 'treble', 71, 'wind.reed.clarinet.contrabass'],
  ['soprano-sax', 'ソプラノサクソフォーン', 2, 1, 'treble', 64, 'wind.reed.saxophone.soprano'],
  ['alto-sax', 'アルトサクソフォーン', 9, 5, 'treble', 65, 'wind.reed.saxophone.alto'],
  ['tenor-sax', 'テナーサクソフォーン', 14, 8, 'treble', 66, 'wind.reed.saxophone.tenor'],
  ['baritone-sax', 'バリトンサクソフォーン', 21, 12, 'treble', 67, 'wind.reed.saxophone.baritone'],
  ['trumpet-bb', 'B♭トランペット', 2, 1, 'treble', 56, 'brass.trumpet.bflat'],
  ['trumpet-c', 'Cトランペット', 0, 0, 'treble', 56, 'brass.trumpet.c'],
  ['trumpet-eb', 'E♭トランペット', -3, -2, 'treble', 56, 'brass.trumpet'],
  ['trumpet-d', 'Dトランペット', -2, -1, 'treble', 56, 'brass.trumpet.d'],
  ['trumpet-e', 'Eトランペット', -4, -2, 'treble', 56, 'brass.trumpet'],
  ['trumpet-f', 'Fトランペット', -5, -3, 'treble', 56, 'brass.trumpet'],
  ['cornet', 'コルネット', 2, 1, 'treble', 56, 'brass.cornet'],
  ['flugelhorn', 'フリューゲルホルン', 2, 1, 'treble', 56, 'brass.flugelhorn'],
  ['horn-f', 'Fホルン', 7, 4, 'treble', 60, 'brass.french-horn'],
  ['horn-c', 'Cホルン', 12, 7, 'treble', 60, 'brass.french-horn'],
  ['horn-d', 'Dホルン', 10, 6, 'treble', 60, 'brass.french-horn'],
  ['horn-eb', 'E♭ホルン', 9, 5, 'treble', 60, 'brass.french-horn'],
  ['horn-e', 'Eホルン', 8, 5, 'treble', 60, 'brass.french-horn'],
  ['horn-g', 'Gホルン', 5, 3, 'treble', 60, 'brass.french-horn'],
  ['horn-a', 'Aホルン', 3, 2, 'treble', 60, 'brass.french-horn'],
  ['horn-bb-basso', 'B♭バッソホルン', 14, 8, 'treble', 60, 'brass.french-horn'],
  ['alto-horn', 'E♭アルトホルン', 9, 5, 'treble', 60, 'brass.alto-horn'],
  ['trombone', 'トロンボーン', 0, 0, 'bass', 57, 'brass.trombone'],
  ['bass-trombone', 'バストロンボーン', 0, 0, 'bass', 57, 'brass.trombone.bass'],
  ['euphonium', 'ユーフォニアム', 0, 0, 'bass', 58, 'brass.euphonium'],
  ['euphonium-treble', 'ユーフォニアム（ト音記号・B♭）', 14, 8, 'treble', 58, 'brass.euphonium'],
  ['tuba', 'テューバ（チューバ）', 0, 0, 'bass', 58, 'brass.tuba'],
  ['violin', 'ヴァイオリン', 0, 0, 'treble', 40, 'strings.violin'],
  ['viola', 'ヴィオラ', 0, 0, 'alto', 41, 'strings.viola'],
  ['cello', 'チェロ', 0, 0, 'bass', 42, 'strings.cello'],
  ['contrabass', 'コントラバス', 12, 7, 'bass', 43, 'strings.contrabass'],
  ['electric-bass', 'エレキベース', 12, 7, 'bass', 33, 'pluck.bass.electric'],
  ['timpani', 'ティンパニ', 0, 0, 'bass', 47, 'drum.timpani'],
  ['glockenspiel', 'グロッケンシュピール', -24, -14, 'treble', 9, 'pitched-percussion.glockenspiel'],
  ['xylophone', 'シロフォン', -12, -7, 'treble', 13, 'pitched-percussion.xylophone'],
  ['marimba', 'マリンバ', 0, 0, 'treble', 12, 'pitched-percussion.marimba'],
  ['vibraphone', 'ヴィブラフォン', 0, 0, 'treble', 11, 'pitched-percussion.vibraphone'],
  ['tubular-bells', 'チャイム', 0, 0, 'treble', 14, 'pitched-percussion.tubular-bells'],
  ['celesta', 'チェレスタ', -12, -7, 'treble', 8, 'keyboard.celesta'],
  ['harp', 'ハープ', 0, 0, 'treble', 46, 'pluck.harp'],
  ['piano', 'ピアノ', 0, 0, 'treble', 0, 'keyboard.piano'],
  ['soprano-recorder', 'ソプラノリコーダー', -12, -7, 'treble', 74, 'wind.flutes.recorder.soprano'],
  ['alto-recorder', 'アルトリコーダー', 0, 0, 'treble', 74, 'wind.flutes.recorder.alto'],
  ['guitar', 'ギター', 12, 7, 'treble', 24, 'pluck.guitar.nylon-string'],
];

export const INSTRUMENTS: readonly Instrument[] = ROWS.map(
  ([id, nameJa, transposeSemitones, transposeSteps, defaultClef, midiProgram, musicXmlSound]) => ({
    id,
    nameJa,
    transposeSemitones,
    transposeSteps,
    defaultClef,
    midiProgram,
    musicXmlSound,
  }),
);

const BY_ID = new Map(INSTRUMENTS.map((instrument) => [instrument.id, instrument]));

export const CONCERT_INSTRUMENT = BY_ID.get('concert')!;

export function isKnownInstrument(id: string): boolean {
  return BY_ID.has(id);
}

/** An unknown id is shown at concert pitch. */
export function instrumentOf(id: string): Instrument {
  return BY_ID.get(id) ?? CONCERT_INSTRUMENT;
}
