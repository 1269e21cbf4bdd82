// Matching what is typed in a search field, however it was typed.
const KATAKANA_OFFSET = 0x60;

/** Width, case, hiragana against katakana, and b against ♭ make no difference. */
function folded(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_OFFSET))
    .replaceAll('♭', 'b')
    .replaceAll('♯', '#');
}

/** The items whose text holds every word of the query. */
export function searched<Item>(
  items: readonly Item[],
  query: string,
  textOf: (item: Item) => string,
): readonly Item[] {
  const words = folded(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = folded(textOf(item));
    return words.every((word) => text.includes(word));
  });
}
