// The Import sheet.
export const importText = {
  title: 'MusicXMLの読み込み',
  working: '読み込んでいます…',
  choosePart: '取り込むパート',
  choosePartNote: '選んだパートが、新しい楽譜になります。元のファイルは変わりません。',
  otherPart: '別のパートを選ぶ',
  newScore: '新しい楽譜',
  summary: (partName: string | undefined, instrument: string, measureCount: number): string =>
    `${partName ? `${partName}\n` : ''}${instrument}・${measureCount}小節`,
  sourceUntouched: '元のファイルは変わりません。',
  chooseLine: '取り込む声部',
  chooseLineNote: 'このパートには、1つの譜表に2つの声部や和音があります。',
  lines: { upper: '上の声部（1st）', lower: '下の声部（2nd）' },
  losses: { sound: '音が変わるところ', marks: '省かれる記号・変わる記号', looks: '見た目だけの違い' },
  noLosses: 'すべてそのまま取り込めます',
  showAllMeasures: '該当する小節をすべて表示',
  create: '作成',
  refusal: (fileName: string, cause: string): string => `${fileName}\n${cause}`,
  unexpected: 'ファイルの内容を読み取れませんでした。',
} as const;
