// The names of marks, and the words of their keys and sheets.
import type { Press } from '@shafu/notation/edit';
import type { Mark, MarkKind, Placement, SpannerKind, StemDirection } from '@shafu/notation/model';
import { clefNames } from './music';

export const markNames: Record<MarkKind, string> = {
  staccato: 'スタッカート',
  staccatissimo: 'スタッカーティシモ',
  spiccato: 'スピッカート',
  portato: 'ポルタート',
  accent: 'アクセント',
  tenuto: 'テヌート',
  marcato: 'マルカート',
  softAccent: 'ソフトアクセント',
  stopped: 'ゲシュトップ',
  open: 'オープン',
  harmonic: 'ハーモニクス',
  scoop: 'スクープ',
  plop: 'プロップ',
  doit: 'ドゥイット',
  fall: 'フォール',
  upBow: '上げ弓',
  downBow: '下げ弓',
  trill: 'トリル',
  turn: 'ターン',
  invertedTurn: '逆ターン',
  mordent: 'モルデント',
  invertedMordent: 'プラルトリラー',
  tremolo: 'トレモロ',
  fermata: 'フェルマータ',
  breath: 'ブレス',
  caesura: 'カエスーラ',
  courtesy: '親切臨時記号',
  cue: 'ガイド音符',
  dynamic: '強弱記号',
  words: '文字',
  clef: '音部記号',
  shelvedClef: 'ほかの楽器の音部記号',
};

export const lineNames: Record<SpannerKind, string> = {
  slur: 'スラー',
  glissando: 'グリッサンド',
  trillLine: 'トリルの波線',
  crescendo: 'クレッシェンド',
  diminuendo: 'デクレッシェンド',
  dashes: '文字の点線',
  octaveUp: '1オクターブ上',
  octaveDown: '1オクターブ下',
  twoOctavesUp: '2オクターブ上',
  twoOctavesDown: '2オクターブ下',
};

export const stemNames: Record<StemDirection, string> = { up: '符尾を上向き', down: '符尾を下向き' };
export const placementNames: Record<Placement, string> = { above: '五線の上', below: '五線の下' };

export function markName(mark: Mark): string {
  const name = markNames[mark.kind];
  switch (mark.kind) {
    case 'dynamic':
      return [name, mark.before, mark.text, mark.after].filter(Boolean).join(' ');
    case 'words':
      return `「${mark.text}」`;
    case 'clef':
      return clefNames[mark.clef];
    case 'tremolo':
      return `${name} ${mark.strokes}本`;
    case 'courtesy':
      return mark.brackets ? 'かっこつき臨時記号' : name;
    default:
      return name;
  }
}

export function pressName(press: Press): string {
  if ('mark' in press) return markName(press.mark);
  return 'line' in press ? lineNames[press.line] : stemNames[press.stem];
}

export const marksText = {
  more: 'ほかの記号と、この音の記号の一覧',
  moreCaption: 'ほか',
  courtesyCaption: '親切',
  anotherSlur: 'スラーを重ねる',
  strokes: (count: number): string => `${count}本`,
  open: (name: string, count: number): string =>
    `${name}：終わりの音でもう1回${count > 1 ? `（あと${count}本）` : ''}`,
  waiting: (names: readonly string[]): string => `次に入れる音に、${names.join('と')}をつけます。`,

  title: '記号',
  own: 'この音の記号',
  noTarget: '音を入力するか、タップして選ぶと、その音の記号がここに並びます。',
  noMarks: 'まだありません。下から選んでつけます。',
  change: (name: string): string => `${name}を変更`,
  remove: (name: string): string => `${name}を外す`,
  backToList: '記号の一覧に戻る',
  removeThis: 'この記号を外す',
  groups: {
    dynamics: '強弱',
    articulations: '奏法',
    ornaments: '装飾',
    lines: '線',
    octaves: 'オクターブ記号',
    clefs: '小節の途中の音部記号',
    others: 'そのほか',
  },
  lineHint: '始まりの音で1回、終わりの音でもう1回タップします。',
  lockHint: '長押しすると固定され、これから入れる音すべてにつきます。',
  clefHint: '選んだ音の前か、カーソルの位置に入ります。',
  keepsPlaces: '音符の位置を変えない',
  keepsPlacesHint: (keeps: boolean): string =>
    keeps ? '入力済みの音は、鳴る高さが変わります' : '鳴る高さはそのままで、音符が動きます',

  text: '文字',
  before: '前につける文字',
  after: '後ろにつける文字',
  examples: { text: undefined, before: '例：più、sempre', after: '例：dolce、subito' },
  none: 'なし',
  placement: '置く場所',
  moment: 'つける拍',
  beat: (beat: number): string => `${Number(beat.toFixed(2))}拍目`,
  place: (measure: number | string, beat: string): string => `${measure}小節目 ${beat}`,
  noteEnd: '音の終わり',
  signAbove: '上の臨時記号',
  signBelow: '下の臨時記号',
  delayed: '次の音との間に置く',
  strokeCount: '斜線の数',
  brackets: 'かっこをつける',
  edges: { start: '始まり', stop: '終わり' },
  edgeMoment: (edge: string): string => `${edge}の拍`,
  earlier: (edge: string): string => `${edge}を前の音へ`,
  later: (edge: string): string => `${edge}を次の音へ`,
  onGrace: (place: string): string => `${place}の装飾音符`,
  between: (start: string, stop: string): string => `${start} 〜 ${stop}`,
};

export const graceText = {
  name: '装飾音符',
  caption: '装飾',
  sides: { before: '前打音', after: '後打音' },
  afterNote: '音の後ろにつける',
  afterCaption: '後ろ',
  slash: '斜線をつける',
  slashCaption: '斜線',
  slur: '装飾音符と音をスラーでつなぐ',
  done: '装飾音符の入力を終える',
  doneCaption: '完了',
  armed: (side: 'before' | 'after'): string =>
    `直前の音の${side === 'before' ? '前' : '後ろ'}に、パッドで装飾音符を入れます。`,
};

export const wordsText = {
  title: '文字',
  add: 'つける',
  placeholder: '例：dolce、ミュート',
  required: '文字を入力してください',
  usualPlacement: 'おまかせ',
  dashed: '点線を続ける',
  dashedHint: '終わりの音で、点線のキーをタップします',
  recent: '最近使った文字',
  presets: { dynamics: '強弱', tempo: '速さ', expression: '発想', playing: '奏法と指示' },
};

/** The usual side of the staff for each. */
export const WORD_PRESETS: Record<
  keyof typeof wordsText.presets,
  { placement: Placement; words: readonly string[] }
> = {
  dynamics: { placement: 'below', words: ['cresc.', 'dim.', 'decresc.', 'poco a poco', 'morendo'] },
  tempo: { placement: 'above', words: ['rit.', 'a tempo', 'poco rit.', 'rall.', 'accel.', 'rubato', 'G.P.'] },
  expression: {
    placement: 'below',
    words: ['dolce', 'espress.', 'cantabile', 'legato', 'marcato', 'simile'],
  },
  playing: {
    placement: 'above',
    words: [
      'Solo',
      'Soli',
      'Tutti',
      'a 2',
      'div.',
      'unis.',
      'mute',
      'open',
      'con sord.',
      'senza sord.',
      'pizz.',
      'arco',
    ],
  },
};
