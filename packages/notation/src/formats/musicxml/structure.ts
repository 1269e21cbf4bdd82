// What a metronome follows in MusicXML: tempos, rehearsal marks, repeats, endings and jumps.
import { statesSetting, sameEnding, type Measure } from '../../model';
import { jumpTargets, passagesByMeasure } from '../../perform';
import { escapeXml } from '../xml';
import { direction } from './markup';

/** Barlines go in every part, and directions in the first. Each string may be empty. */
export interface MeasureStructure {
  readonly leftBarline: string;
  readonly opening: readonly string[];
  readonly closing: string;
  readonly rightBarline: string;
}

function tempoXml({ settings: { tempoBpm } }: Measure): string {
  const printed = `<metronome><beat-unit>quarter</beat-unit><per-minute>${tempoBpm}</per-minute></metronome>`;
  return direction('above', printed, `tempo="${tempoBpm}"`);
}

const words = (text: string, sound?: string): string => direction('above', `<words>${text}</words>`, sound);

/** For each measure, how a jump to it ends. Notation programs read this from the words. */
function jumpEndings(measures: readonly Measure[], targets: ReadonlyMap<number, number>): string[] {
  const endings = measures.map(() => '');
  for (let index = measures.length - 1; index >= 0; index--) {
    const { navigation } = measures[index]!;
    if (navigation === 'fine') endings[index] = ' al Fine';
    else if (navigation === 'coda' && targets.has(index)) endings[index] = ' al Coda';
    else endings[index] = endings[index + 1] ?? '';
  }
  return endings;
}

/** The sign at the start of a measure, and the words at its end. A jump without a target is printed but has no sound. */
function navigationReader(measures: readonly Measure[]): (index: number) => [start: string, end: string] {
  const targets = jumpTargets(measures);
  const endings = jumpEndings(measures, targets);
  return (index) => {
    const target = targets.get(index);
    switch (measures[index]!.navigation) {
      case 'segno':
        return [direction('above', '<segno/>', `segno="segno${index + 1}"`), ''];
      case 'coda':
        if (target === undefined) return [direction('above', '<coda/>', `coda="coda${index + 1}"`), ''];
        return ['', words('To Coda', `tocoda="coda${target + 1}"`)];
      case 'dc':
        return ['', words(`D.C.${endings[0]}`, 'dacapo="yes"')];
      case 'ds':
        return [
          '',
          target === undefined
            ? words('D.S.')
            : words(`D.S.${endings[target]}`, `dalsegno="segno${target + 1}"`),
        ];
      case 'fine':
        return ['', words('Fine', 'fine="yes"')];
      default:
        return ['', ''];
    }
  };
}

const sharesBracket = (a: Measure | undefined, b: Measure | undefined): boolean =>
  sameEnding(a, b) && !a?.repeatEnd && !b?.repeatStart;

/** Even a regular barline names its style: MuseScore complains otherwise. */
function barline(location: 'left' | 'right', style: string, signs: string): string {
  if (style === 'regular' && !signs) return '';
  return `<barline location="${location}"><bar-style>${style}</bar-style>${signs}</barline>`;
}

function leftBarline(measure: Measure, previous: Measure | undefined, startsRepeat: boolean): string {
  const { ending } = measure;
  let xml = '';
  if (ending && !sharesBracket(previous, measure)) {
    xml += `<ending number="${ending.join(', ')}" type="start">${ending.join(', ')}.</ending>`;
  }
  if (startsRepeat) xml += '<repeat direction="forward"/>';
  return barline('left', startsRepeat ? 'heavy-light' : 'regular', xml);
}

function rightBarline(measure: Measure, next: Measure | undefined, highestEnding: number): string {
  const { ending, repeatEnd } = measure;
  let xml = '';
  if (ending && !sharesBracket(measure, next)) {
    xml += `<ending number="${ending.join(', ')}" type="${repeatEnd ? 'stop' : 'discontinue'}"/>`;
  }
  if (repeatEnd) {
    // Other programs go by the count alone, so it must cover every pass of the ending.
    const times = Math.max(repeatEnd, 1 + (ending?.filter((pass) => pass < highestEnding).length ?? 0));
    xml += `<repeat direction="backward"${times > 2 ? ` times="${times}"` : ''}/>`;
  }
  return barline('right', repeatEnd || !next ? 'light-heavy' : 'regular', xml);
}

export function structureOf(measures: readonly Measure[]): MeasureStructure[] {
  const passages = passagesByMeasure(measures);
  const navigationAt = navigationReader(measures);
  return measures.map((measure, index) => {
    const previous = measures[index - 1];
    const passage = passages[index];
    const [sign, closing] = navigationAt(index);
    // Programs disagree on where a repeat without a start sign goes, unless it is the top, so the sign is written.
    const startsRepeat = measure.repeatStart ?? (index > 0 && passage?.first === index);
    return {
      leftBarline: leftBarline(measure, previous, startsRepeat),
      opening: [
        measure.rehearsalMark
          ? direction('above', `<rehearsal>${escapeXml(measure.rehearsalMark)}</rehearsal>`)
          : '',
        statesSetting('tempoBpm', measure, previous) ? tempoXml(measure) : '',
        sign,
      ],
      closing,
      rightBarline: rightBarline(measure, measures[index + 1], passage?.highestEnding ?? 0),
    };
  });
}
