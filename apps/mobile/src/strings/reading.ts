// The reading view.
export const readingText = {
  title: '譜面台で見る',
  previous: '前のページ',
  next: '次のページ',
  toStart: '曲のはじめへ',
  smaller: '譜面を小さく',
  larger: '譜面を大きく',
  play: 'このページから再生',
  stop: '停止',
  pageCount: (page: number, pages: number): string => `${page}/${pages}`,
  page: (page: number, pages: number, first: number, last: number): string =>
    `${pages}ページ中の${page}ページ目、${first === last ? first : `${first}〜${last}`}小節目`,
  jump: (page: string): string => `${page}。タップで別の小節へ移動`,
};
