// <attributes>: what a measure changes of the written key, meter and clef. The first also has the transposition.
import { statesSetting, writtenFifths, type Clef, type Measure, type Transposition } from '../../model';

const CLEF_SIGNS: Record<Clef, string> = {
  treble: '<sign>G</sign><line>2</line>',
  bass: '<sign>F</sign><line>4</line>',
  alto: '<sign>C</sign><line>3</line>',
  tenor: '<sign>C</sign><line>4</line>',
};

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

export function attributesXml(
  measure: Measure,
  previous: Measure | undefined,
  transposition: Transposition,
  divisions: number,
): string {
  const { key, meter, clef } = measure.settings;
  const fifths = writtenFifths(key, transposition);
  let xml = previous ? '' : `<divisions>${divisions}</divisions>`;
  if (!previous || fifths !== writtenFifths(previous.settings.key, transposition)) {
    xml += `<key><fifths>${fifths}</fifths></key>`;
  }
  if (statesSetting('meter', measure, previous)) {
    xml += `<time><beats>${meter.num}</beats><beat-type>${meter.den}</beat-type></time>`;
  }
  if (statesSetting('clef', measure, previous)) xml += `<clef>${CLEF_SIGNS[clef]}</clef>`;
  if (!previous) xml += transpose(transposition);
  return xml && `<attributes>${xml}</attributes>`;
}
