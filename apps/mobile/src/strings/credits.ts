// The sheet for the title and credits.
export const creditsText = {
  title: '曲名・作曲者など',
  apply: '適用',
  fields: { subtitle: '副題', composer: '作曲者', arranger: '編曲者', partName: 'パート名' },
  none: 'なし',
  note: 'PDF の1ページ目に、入力したとおりに印刷されます（例：「山田太郎 編曲」）。MusicXML にも入ります。パート名が空欄のときは、楽器名を印刷します。',
};
