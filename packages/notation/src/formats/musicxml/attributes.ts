// <attributes>: what a measure states of the written key, meter and clef. The first also has the transposition,
// and the first of a multi-measure rest has its count.
import { clefAtEnd, statesSetting, writtenFifths, type Measure, type Transposition } from '../../model';
import { clefXml } from './markup';

/** MusicXML counts from written to sounding, and keeps whole octaves apart. */
function transpose({ transposeSemitones, transposeSteps }: Transposition): string {
  if (transposeSemitones === 0) return '';
  const octaves = Math.trunc(transposeSteps / 7);
  return (
    `<transpose><diatonic>${7 * octaves - transposeSteps}</diatonic>` +
    `<chromatic>${12 * octaves - transposeSemitones}</chromatic>` +
    `${octaves ? `<octave-change>${-octaves}</octave-change>` : ''}</transpose>`
  );
}

/** Another part can also change where the measure that stated its key or clef was deleted. */
export function attributesXml(
  measure: Measure,
  previous: Measure | undefined,
  statesMeter: boolean,
  transposition: Transposition,
  divisions: number,
  restCount: number,
): string {
  const { key, meter, clef } = measure.settings;
  const fifths = writtenFifths(key, transposition);
  let xml = previous ? '' : `<divisions>${divisions}</divisions>`;
  if (
    statesSetting('key', measure, previous) ||
    fifths !== writtenFifths(previous!.settings.key, transposition)
  ) {
    xml += `<key><fifths>${fifths}</fifths></key>`;
  }
  if (statesMeter) {
    const symbol = meter.symbol ? ` symbol="${meter.symbol}"` : '';
    xml += `<time${symbol}><beats>${meter.num}</beats><beat-type>${meter.den}</beat-type></time>`;
  }
  if (statesSetting('clef', measure, previous) || clef !== clefAtEnd(previous!)) xml += clefXml(clef);
  if (!previous) xml += transpose(transposition);
  if (restCount > 1) xml += `<measure-style><multiple-rest>${restCount}</multiple-rest></measure-style>`;
  return xml && `<attributes>${xml}</attributes>`;
}
