// The Export sheet, and messages about sharing.
import type { Pitfall } from '@shafu/notation/perform';

const RANGES_NAMED = 6;

/** Ascending measure numbers as 「1、3〜5小節目」, counting the rest when there are many. */
export function measureList(numbers: readonly number[]): string {
  const ranges: number[][] = [];
  for (const number of numbers) {
    const last = ranges.at(-1);
    if (last?.at(-1) === number - 1) last.push(number);
    else ranges.push([number]);
  }
  const named = ranges
    .slice(0, RANGES_NAMED)
    .map((range) => (range.length > 1 ? `${range[0]}〜${range.at(-1)}` : range[0]));
  return `${named.join('、')}小節目${ranges.length > RANGES_NAMED ? `など、計${numbers.length}小節` : ''}`;
}

/** The first `count` sentences, and how many more there are. */
export function firstOfMany(sentences: readonly string[], count: number): string {
  const more = sentences.length - count;
  return sentences.slice(0, count).join('\n') + (more > 0 ? `（ほか${more}件）` : '');
}

const pitfalls: Record<Pitfall['kind'], { title: string; advice: string }> = {
  short: {
    title: '拍が足りない小節があります',
    advice: '足りない分は休みとして数えます。弱起なら、小節の設定で長さを指定してください。',
  },
  emptyAtEnd: {
    title: '曲の終わりに空の小節があります',
    advice: 'メトロノームはこの小節も数えます。不要なら、小節の設定で削除してください。',
  },
  neverPlayed: {
    title: '演奏されない小節があります',
    advice: 'くり返しや Fine、Coda の位置を確かめてください。',
  },
  jumpWithoutTarget: {
    title: '行き先のない記号があります',
    advice:
      'このままでは無視されます。D.S. には同じ番号のセーニョが、To Coda にはコーダが、al Fine には Fine が、al Coda には To Coda が必要です。',
  },
  endingWithoutRepeat: {
    title: 'リピート記号のないカッコがあります',
    advice: 'カッコは無視して演奏しますが、ほかのアプリでは飛ばされることがあります。',
  },
};

export const exportText = {
  title: '書き出し',
  format: '形式',
  formats: {
    musil: { title: '写譜パッド形式', subtitle: 'すべての内容をそのまま残します' },
    musicxml: { title: 'MusicXML', subtitle: '楽譜ソフトで開けます' },
    midi: { title: 'MIDI', subtitle: '実音で、くり返しを演奏順に並べます' },
    pdf: { title: 'PDF', subtitle: 'パート譜として印刷できます' },
  },
  formatNote:
    'PDF 以外の形式には、メトロノームアプリが使うテンポ・拍子・練習番号が入ります。MIDI には、音部記号やレイアウトは残りません。',
  fileName: 'ファイル名',
  leftOut: '書き出せないパートがあります',
  leftOutRemedy: '写譜パッド形式なら、すべてのパートが残ります。',
  editedPartOnly: 'PDF には、編集中のパートだけが入ります。',
  pitfalls,
  /** What an unfinished measure looks like in print. */
  onPaper: {
    short: '足りない分は空白のまま印刷されます。弱起なら、小節の設定で長さを指定してください。',
    emptyAtEnd: '空の五線として印刷されます。不要なら、小節の設定で削除してください。',
  } as Partial<Record<Pitfall['kind'], string>>,
  inBrief: (title: string, subject: string): string => (subject ? `${title}：${subject}` : title),
  advice: '注意の内容',
  cannotFollow: '演奏順を決められません',
  run: '書き出す',
  working: 'PDF を作成しています…',
  checkFile: '書き出したファイルを確かめてください',
  failed: '書き出せませんでした',
};

export const pagesText = {
  setup: '印刷の設定',
  paper: '用紙',
  staffSize: '五線の大きさ',
  staffSizes: { small: '小', medium: '中', large: '大' },
  withMillimetres: (name: string, millimetres: number): string => `${name}（${millimetres} mm）`,
  preview: (pages: number | undefined): string => (pages ? `プレビュー（${pages}ページ）` : 'プレビュー'),
  previewNote:
    'ページは、なるべく休みのところでめくれるように分けます。改行や改ページの位置は、小節の設定の「印刷の改行」で指定できます。',
  layingOut: 'ページを組んでいます…',
  page: (page: number, pages: number): string => `${page} / ${pages}`,
  pageName: (page: number, first: number, last: number): string => `${page}ページ、${first}〜${last}小節目`,
  failed: 'ページを組めませんでした',
};
