export const multiRestText = {
  spoken: (first: number, last: number): string =>
    `${first}小節から${last}小節まで、${last - first + 1}小節の休み`,
  selected: (number: number): string => `入力すると${number}小節目に入ります。`,
  changeCount: '休みの小節数',
  countTitle: '何小節休みますか',
  countLabel: '小節数',
  chooseMeasure: '書く小節を選ぶ',
  measureTitle: 'どの小節に書きますか',
  measureLabel: (first: number, last: number): string => `小節番号（${first}〜${last}）`,
} as const;
