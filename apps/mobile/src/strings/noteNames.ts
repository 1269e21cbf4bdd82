// The names of notes and keys, in each of the three ways that Japanese players name them.
import { octaveOf, type Alter, type Pitch, type Step } from '@shafu/notation/model';
import { accidentalNames } from './editor';

export type NoteNaming = 'solfege' | 'german' | 'english';

type Spelling = Pick<Pitch, 'step' | 'alter'>;

const SOLFEGE: Record<Step, string> = { C: 'ド', D: 'レ', E: 'ミ', F: 'ファ', G: 'ソ', A: 'ラ', B: 'シ' };

/** From the double flat to the double sharp. */
const GERMAN: Record<Step, string> = {
  C: 'Ceses Ces C Cis Cisis',
  D: 'Deses Des D Dis Disis',
  E: 'Eses Es E Eis Eisis',
  F: 'Feses Fes F Fis Fisis',
  G: 'Geses Ges G Gis Gisis',
  A: 'Asas As A Ais Aisis',
  B: 'Heses B H His Hisis',
};

/** A Japanese screen reader would read the letters as English. */
const GERMAN_SPOKEN: Record<Step, string> = {
  C: 'ツェセス ツェス ツェー ツィス ツィシス',
  D: 'デセス デス デー ディス ディシス',
  E: 'エセス エス エー エイス エイシス',
  F: 'フェセス フェス エフ フィス フィシス',
  G: 'ゲセス ゲス ゲー ギス ギシス',
  A: 'アサス アス アー アイス アイシス',
  B: 'ヘセス ベー ハー ヒス ヒシス',
};

const plainName = (step: Step, naming: NoteNaming): string => (naming === 'solfege' ? SOLFEGE[step] : step);

export function pitchName({ step, alter }: Spelling, naming: NoteNaming): string {
  if (naming === 'german') return GERMAN[step].split(' ')[alter + 2]!;
  return plainName(step, naming) + (alter < 0 ? '♭' : '♯').repeat(Math.abs(alter));
}

export function spokenPitch(pitch: Pitch, naming: NoteNaming): string {
  const { step, alter } = pitch;
  const name =
    naming === 'german'
      ? GERMAN_SPOKEN[step].split(' ')[alter + 2]
      : plainName(step, naming) + (alter ? `の${accidentalNames[alter]}` : '');
  return `${name} ${octaveOf(pitch)}`;
}

const FIFTHS: readonly Step[] = ['F', 'C', 'G', 'D', 'A', 'E', 'B'];
const IROHA: Record<Step, string> = { C: 'ハ', D: 'ニ', E: 'ホ', F: 'ヘ', G: 'ト', A: 'イ', B: 'ロ' };

/** The note that many fifths above C. */
const tonic = (fifths: number): Spelling => ({
  step: FIFTHS[(fifths + 8) % 7]!,
  alter: Math.floor((fifths + 1) / 7) as Alter,
});

const irohaName = ({ step, alter }: Spelling): string => ['変', '', '嬰'][alter + 1] + IROHA[step];

/** Players who say ドレミ name keys in イロハ. */
export function tonalities(fifths: number, naming: NoteNaming): string {
  const [major, minor] = [tonic(fifths), tonic(fifths + 3)];
  if (naming === 'solfege') return `${irohaName(major)}長調・${irohaName(minor)}短調`;
  const [first, second] = [pitchName(major, naming), pitchName(minor, naming)];
  return naming === 'german'
    ? `${first} dur・${second.toLowerCase()} moll`
    : `${first}メジャー・${second}マイナー`;
}

export function keyName(fifths: number, naming: NoteNaming): string {
  const signs = fifths === 0 ? 'なし' : `${fifths > 0 ? '♯' : '♭'}${Math.abs(fifths)}`;
  return `${signs} ${tonalities(fifths, naming)}`;
}
