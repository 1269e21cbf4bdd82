// Small native files, each known by its title and by the rehearsal mark on its first measure.
import './withoutNodeBuffer';
import { readMusil } from '@shafu/notation/formats/musil';

export const musil = (title, mark = 'old', attributes = 'id="same"') =>
  `<musil version="1" ${attributes}><title>${title}</title><part id="P1" instrumentId="flute"><voice>` +
  `<measure rehearsalMark="${mark}"><rest durationBase="half"/><rest durationBase="half"/></measure><measure/>` +
  `</voice></part></musil>`;

/** `{ file name: mark }`. Throws if any file is not whole. */
export const marksIn = (files) =>
  Object.fromEntries(
    Object.entries(files).map(([name, text]) => [name, readMusil(text.toString()).measures[0].rehearsalMark]),
  );
