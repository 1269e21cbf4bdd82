// The New Score sheet.
export const newScore = {
  title: '新しい楽譜',
  create: '作成',
  titlePlaceholder: '例：行進曲',
  part: 'パート',
  opening: '曲のはじめ',
  openingFooter: 'パート譜に書かれているとおりに選びます。あとから「小節の設定」で変えられます。',
  measures: '小節数',
  pickup: '弱起',
  measuresFooter:
    '小節は、足りなくなると自動で増えます。弱起の曲は、その長さを入れます（小節数には数えません）。',
};
