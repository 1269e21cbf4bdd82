// What the PDF writer says.
const CHARACTERS_NAMED = 12;

export const pdfStrings = {
  creator: '写譜パッド',
  missing: (characters: readonly string[]): string => {
    const more = characters.length > CHARACTERS_NAMED ? `など${characters.length}文字` : '';
    return `「${characters.slice(0, CHARACTERS_NAMED).join(' ')}」${more}はフォントにないため、PDF では □ になっています。`;
  },
};
