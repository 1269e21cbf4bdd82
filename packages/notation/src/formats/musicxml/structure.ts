// What a metronome follows in MusicXML: tempos, rehearsal marks, repeats, endings and jumps.
import { quartersPerMinute, statesSetting, sameEnding, type Measure } from '../../model';
import { passagesByMeasure } from '../../perform';
import { escapeXml } from '../xml';
import { direction } from './markup';

/** Barlines go in every part, and directions in the first. Each string may be empty. */
export interface MeasureStructure {
  readonly leftBarline: string;
  readonly opening: readonly string[];
  readonly closing: string;
  readonly rightBarline: string;
}

function tempoXml({ settings: { tempo } }: Measure): string {
  const quarters = quartersPerMinute(tempo);
  const printed = `<metronome><beat-unit>quarter</beat-unit><per-minute>${quarters}</per-minute></metronome>`;
  return direction('above', printed, `tempo="${quarters}"`);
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
  return measures.map((measure, index) => {
    const previous = measures[index - 1];
    const passage = passages[index];
    const [sign, closing] = ['', ''];
    // Programs disagree on where a repeat without a start sign goes, unless it is the top, so the sign is written.
    const startsRepeat = measure.repeatStart ?? (index > 0 && passage?.first === index);
    return {
      leftBarline: leftBarline(measure, previous, startsRepeat),
      opening: [
        measure.rehearsalMark
          ? direction('above', `<rehearsal>${escapeXml(measure.rehearsalMark)}</rehearsal>`)
          : '',
        statesSetting('tempo', measure, previous) ? tempoXml(measure) : '',
        sign,
      ],
      closing,
      rightBarline: rightBarline(measure, measures[index + 1], passage?.highestEnding ?? 0),
    };
  });
}
