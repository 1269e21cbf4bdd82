// What edits of a passage say.
export const PASSAGE_TEXT = {
  tiedNotesMoved: '範囲の外へタイでつながる音も、一緒に変えました。',
  nothingToRespell: '♯や♭のついた音が範囲にありません。',
  nothingToCopy: '写す音符や休符がありません。',
  cutsTuplet: '範囲の端が連符の途中にあります。連符全体を選んでください。',
  unwritable: (): string => 'この楽器の譜面には書けない高さの音があるため、貼り付けられません。',
};
