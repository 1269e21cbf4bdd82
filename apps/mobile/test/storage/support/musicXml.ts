// A two-part MusicXML file. The clarinet's written D sounds C, and its second measure has a grace note.
const note = (step, grace = false) =>
  `<note>${grace ? '<grace/>' : ''}<pitch><step>${step}</step><octave>5</octave></pitch>` +
  `${grace ? '' : '<duration>4</duration>'}<type>whole</type></note>`;

function part(id, step, transpose, measureCount) {
  const time = '<time><beats>4</beats><beat-type>4</beat-type></time>';
  const measures = Array.from({ length: measureCount }, (_, index) => {
    const attributes =
      index === 0 ? `<attributes><divisions>1</divisions>${time}${transpose}</attributes>` : '';
    const grace = index === 1 && transpose ? note('E', true) : '';
    return `<measure number="${index + 1}">${attributes}${grace}${note(step)}</measure>`;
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
