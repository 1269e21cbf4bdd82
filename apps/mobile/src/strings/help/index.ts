export const helpText = {
  title: 'ヘルプ',
  search: 'ヘルプを検索',
  noMatchTitle: '見つかりませんでした',
  noMatchMessage: '「スラー」「拍子」のような、短い言葉で試してください。',
  // The notes that the pictures name.
  plainNote: 'ソ',
  sharpNote: 'ファ♯',
  flatNote: 'ソ♭',
};
