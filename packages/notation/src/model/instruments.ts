// The instruments on offer. Transpositions are written minus concert; MIDI programs count from 0.
import type { Clef } from './clef';
import type { Transposition } from './transposition';

export interface Instrument extends Transposition {
  readonly id: string;
  readonly nameJa: string;
  /** Fits the toolbar of the narrowest phone. */
  readonly shortNameJa: string;
  readonly defaultClef: Clef;
  /** The clefs that its parts are written in. */
  readonly clefs: readonly Clef[];
  readonly midiProgram: number;
  readonly musicXmlSound: string;
}

type Row = [
  id: string,
  name: string,
  shortName: string,
  semitones: number,
  steps: number,
  clefs: readonly Clef[],
  program: number,
  sound: string,
];

// The usual clef comes first.
const TREBLE = ['treble'] as const;
const BASS = ['bass'] as const;
const GRAND = ['treble', 'bass'] as const;
const VIOLA = ['alto', 'treble'] as const;
const LOW = ['bass', 'tenor', 'treble'] as const;
const LOW_OR_ALTO = [...LOW, 'alto'] as const;
const ANY = [...GRAND, 'alto', 'tenor'] as const;

// prettier-ignore
const ROWS: readonly Row[] = [
  ['concert', '実音（移調なし）', '実音', 0, 0, ANY, 0, 'keyboard.piano'],
  ['piccolo', 'ピッコロ', 'ピッコロ', -12, -7, TREBLE, 72, 'wind.flutes.flute.piccolo'],
  ['piccolo-db', 'D♭ピッコロ', 'D♭ Picc.', -13, -8, TREBLE, 72, 'wind.flutes.flute.piccolo'],
  ['flute', 'フルート', 'フルート', 0, 0, TREBLE, 73, 'wind.flutes.flute'],
  ['alto-flute', 'アルトフルート', 'A.フルート', 5, 3, TREBLE, 73, 'wind.flutes.flute.alto'],
  ['oboe', 'オーボエ', 'オーボエ', 0, 0, TREBLE, 68, 'wind.reed.oboe'],
  ['english-horn', 'イングリッシュホルン', 'E.ホルン', 7, 4, TREBLE, 69, 'wind.reed.english-horn'],
  ['bassoon', 'ファゴット（バスーン）', 'ファゴット', 0, 0, LOW, 70, 'wind.reed.bassoon'],
  ['contrabassoon', 'コントラファゴット', 'C.Fg.', 12, 7, LOW, 70, 'wind.reed.contrabassoon'],
  ['clarinet-eb', 'E♭クラリネット', 'E♭クラ', -3, -2, TREBLE, 71, 'wind.reed.clarinet.eflat'],
  ['clarinet-bb', 'B♭クラリネット', 'B♭クラ', 2, 1, TREBLE, 71, 'wind.reed.clarinet.bflat'],
  ['clarinet-a', 'Aクラリネット', 'Aクラ', 3, 2, TREBLE, 71, 'wind.reed.clarinet.a'],
  ['clarinet-c', 'Cクラリネット', 'Cクラ', 0, 0, TREBLE, 71, 'wind.reed.clarinet'],
  ['clarinet-d', 'Dクラリネット', 'Dクラ', -2, -1, TREBLE, 71, 'wind.reed.clarinet.d'],
  ['basset-horn', 'バセットホルン', 'バセット', 7, 4, GRAND, 71, 'wind.reed.basset-horn'],
  ['alto-clarinet', 'アルトクラリネット', 'アルトクラ', 9, 5, TREBLE, 71, 'wind.reed.clarinet.alto'],
  ['bass-clarinet', 'バスクラリネット', 'バスクラ', 14, 8, GRAND, 71, 'wind.reed.clarinet.bass'],
  ['bass-clarinet-a', 'Aバスクラリネット', 'Aバスクラ', 15, 9, GRAND, 71, 'wind.reed.clarinet.bass'],
  ['contra-alto-clarinet', 'コントラアルトクラリネット', 'C.A.クラ', 21, 12, TREBLE, 71, 'wind.reed.clarinet.contra-alto'],
  ['contrabass-clarinet', 'コントラバスクラリネット', 'C.B.クラ', 26, 15, GRAND, 71, 'wind.reed.clarinet.contrabass'],
  ['oboe-damore', 'オーボエ・ダモーレ', 'ダモーレ', 3, 2, TREBLE, 68, 'wind.reed.oboe-damore'],
  ['soprano-sax', 'ソプラノサクソフォーン', 'S.サックス', 2, 1, TREBLE, 64, 'wind.reed.saxophone.soprano'],
  ['alto-sax', 'アルトサクソフォーン', 'A.サックス', 9, 5, TREBLE, 65, 'wind.reed.saxophone.alto'],
  ['tenor-sax', 'テナーサクソフォーン', 'T.サックス', 14, 8, TREBLE, 66, 'wind.reed.saxophone.tenor'],
  ['baritone-sax', 'バリトンサクソフォーン', 'B.サックス', 21, 12, TREBLE, 67, 'wind.reed.saxophone.baritone'],
  ['trumpet-bb', 'B♭トランペット', 'B♭ Tp.', 2, 1, TREBLE, 56, 'brass.trumpet.bflat'],
  ['trumpet-c', 'Cトランペット', 'C Tp.', 0, 0, TREBLE, 56, 'brass.trumpet.c'],
  ['trumpet-eb', 'E♭トランペット', 'E♭ Tp.', -3, -2, TREBLE, 56, 'brass.trumpet'],
  ['trumpet-d', 'Dトランペット', 'D Tp.', -2, -1, TREBLE, 56, 'brass.trumpet.d'],
  ['trumpet-e', 'Eトランペット', 'E Tp.', -4, -2, TREBLE, 56, 'brass.trumpet'],
  ['trumpet-f', 'Fトランペット', 'F Tp.', -5, -3, TREBLE, 56, 'brass.trumpet'],
  ['trumpet-a', 'Aトランペット', 'A Tp.', 3, 2, TREBLE, 56, 'brass.trumpet'],
  ['cornet', 'コルネット', 'コルネット', 2, 1, TREBLE, 56, 'brass.cornet'],
  ['trumpet-b', 'Hトランペット', 'H Tp.', 1, 1, TREBLE, 56, 'brass.trumpet'],
  ['flugelhorn', 'フリューゲルホルン', 'Flh.', 2, 1, TREBLE, 56, 'brass.flugelhorn'],
  ['horn-f', 'Fホルン', 'Fホルン', 7, 4, GRAND, 60, 'brass.french-horn'],
  ['horn-c', 'Cホルン', 'Cホルン', 12, 7, GRAND, 60, 'brass.french-horn'],
  ['horn-db', 'D♭ホルン', 'D♭ホルン', 11, 6, GRAND, 60, 'brass.french-horn'],
  ['horn-d', 'Dホルン', 'Dホルン', 10, 6, GRAND, 60, 'brass.french-horn'],
  ['horn-eb', 'E♭ホルン', 'E♭ホルン', 9, 5, GRAND, 60, 'brass.french-horn'],
  ['horn-e', 'Eホルン', 'Eホルン', 8, 5, GRAND, 60, 'brass.french-horn'],
  ['horn-g', 'Gホルン', 'Gホルン', 5, 3, GRAND, 60, 'brass.french-horn'],
  ['horn-ab', 'A♭ホルン', 'A♭ホルン', 4, 2, GRAND, 60, 'brass.french-horn'],
  ['horn-a', 'Aホルン', 'Aホルン', 3, 2, GRAND, 60, 'brass.french-horn'],
  ['horn-b', 'Hホルン', 'Hホルン', 13, 8, GRAND, 60, 'brass.french-horn'],
  ['horn-bb-basso', 'B♭バッソホルン', 'B♭ホルン', 14, 8, GRAND, 60, 'brass.french-horn'],
  ['horn-bb-alto', 'B♭ホルン（アルト）', 'B♭ alto', 2, 1, GRAND, 60, 'brass.french-horn'],
  ['alto-horn', 'E♭アルトホルン', 'A.ホルン', 9, 5, TREBLE, 60, 'brass.alto-horn'],
  ['trombone', 'トロンボーン', 'Trb.', 0, 0, LOW_OR_ALTO, 57, 'brass.trombone'],
  ['bass-trombone', 'バストロンボーン', 'B.Trb.', 0, 0, LOW_OR_ALTO, 57, 'brass.trombone.bass'],
  ['euphonium', 'ユーフォニアム', 'ユーフォ', 0, 0, LOW, 58, 'brass.euphonium'],
  ['euphonium-treble', 'ユーフォニアム（ト音記号・B♭）', 'B♭ Euph.', 14, 8, TREBLE, 58, 'brass.euphonium'],
  ['tuba', 'テューバ（チューバ）', 'テューバ', 0, 0, BASS, 58, 'brass.tuba'],
  ['violin', 'ヴァイオリン', 'Vn.', 0, 0, TREBLE, 40, 'strings.violin'],
  ['viola', 'ヴィオラ', 'ヴィオラ', 0, 0, VIOLA, 41, 'strings.viola'],
  ['cello', 'チェロ', 'チェロ', 0, 0, LOW_OR_ALTO, 42, 'strings.cello'],
  ['contrabass', 'コントラバス', '弦バス', 12, 7, LOW, 43, 'strings.contrabass'],
  ['electric-bass', 'エレキベース', 'E.ベース', 12, 7, BASS, 33, 'pluck.bass.electric'],
  ['timpani', 'ティンパニ', 'ティンパニ', 0, 0, BASS, 47, 'drum.timpani'],
  ['glockenspiel', 'グロッケンシュピール', 'グロッケン', -24, -14, TREBLE, 9, 'pitched-percussion.glockenspiel'],
  ['xylophone', 'シロフォン', 'シロフォン', -12, -7, TREBLE, 13, 'pitched-percussion.xylophone'],
  ['marimba', 'マリンバ', 'マリンバ', 0, 0, GRAND, 12, 'pitched-percussion.marimba'],
  ['vibraphone', 'ヴィブラフォン', 'ヴィブラ', 0, 0, TREBLE, 11, 'pitched-percussion.vibraphone'],
  ['tubular-bells', 'チャイム', 'チャイム', 0, 0, TREBLE, 14, 'pitched-percussion.tubular-bells'],
  ['celesta', 'チェレスタ', 'チェレスタ', -12, -7, GRAND, 8, 'keyboard.celesta'],
  ['harp', 'ハープ', 'ハープ', 0, 0, GRAND, 46, 'pluck.harp'],
  ['piano', 'ピアノ', 'ピアノ', 0, 0, GRAND, 0, 'keyboard.piano'],
  ['soprano-recorder', 'ソプラノリコーダー', 'S.Rec.', -12, -7, TREBLE, 74, 'wind.flutes.recorder.soprano'],
  ['alto-recorder', 'アルトリコーダー', 'A.Rec.', 0, 0, TREBLE, 74, 'wind.flutes.recorder.alto'],
  ['guitar', 'ギター', 'ギター', 12, 7, TREBLE, 24, 'pluck.guitar.nylon-string'],
];

export const INSTRUMENTS: readonly Instrument[] = ROWS.map(
  ([id, nameJa, shortNameJa, transposeSemitones, transposeSteps, clefs, midiProgram, musicXmlSound]) => ({
    id,
    nameJa,
    shortNameJa,
    transposeSemitones,
    transposeSteps,
    defaultClef: clefs[0]!,
    clefs,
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
