// The Import sheet.
export const importText = {
  title: 'MusicXMLの読み込み',
  working: '読み込んでいます…',
  choosePart: '取り込むパート',
  choosePartNote: '選んだパートの最初の声部が、新しい楽譜になります。元のファイルは変わりません。',
  otherPart: '別のパートを選ぶ',
  newScore: '新しい楽譜',
  summary: (instrument: string, measureCount: number): string => `${instrument}・${measureCount}小節`,
  sourceUntouched: '元のファイルは変わりません。',
  losses: '省かれるもの・変わるもの',
  noLosses: 'すべてそのまま取り込めます',
  showAllMeasures: '該当する小節をすべて表示',
  create: '作成',
  unexpected: 'ファイルの内容を読み取れませんでした。',
} as const;
