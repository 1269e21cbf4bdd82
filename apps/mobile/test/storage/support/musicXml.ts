// A two-part MusicXML file. The clarinet's written D sounds C, and its second measure has a lyric.
const note = (step, more) =>
  `<note><pitch><step>${step}</step><octave>5</octave></pitch><duration>4</duration><type>whole</type>${more}</note>`;

function part(id, step, transpose, measureCount) {
  const time = '<time><beats>4</beats><beat-type>4</beat-type></time>';
  const measures = Array.from({ length: measureCount }, (_, index) => {
    const attributes =
      index === 0 ? `<attributes><divisions>1</divisions>${time}${transpose}</attributes>` : '';
    const lyric = index === 1 && transpose ? '<lyric><text>ら</text></lyric>' : '';
    return `<measure number="${index + 1}">${attributes}${note(step, lyric)}</measure>`;
  });
  return `<part id="${id}">${measures.join('')}</part>`;
}

export const duet = (measureCount = 3) =>
  '<score-partwise version="4.0"><part-list>' +
  '<score-part id="P1"><part-name>Flute</part-name></score-part>' +
  '<score-part id="P2"><part-name>Clarinet in Bb</part-name></score-part></part-list>' +
  part('P1', 'G', '', measureCount) +
  part('P2', 'D', '<transpose><diatonic>-1</diatonic><chromatic>-2</chromatic></transpose>', measureCount) +
  '</score-partwise>';
