// What the convert command says.
const FILE_ERRORS: Record<string, string> = {
  ENOENT: 'ファイルまたはフォルダが見つかりません。',
  EISDIR: 'ファイルではなくフォルダです。',
  EACCES: 'アクセスする権限がありません。',
  ENOSPC: '空き容量が足りません。',
};

export const CONVERT_TEXT = {
  usage: [
    '使い方: npm run -s convert -- 入力 出力 [--part 番号] [--line upper|lower]',
    '  入力: .musil .musicxml .xml .mxl',
    '  出力: .musil .musicxml .mid .pdf .svg .wav',
    '  PDF の設定: [--paper A4|B4|B5] [--staff small|medium|large]',
  ].join('\n'),
  badPart: (part: string): string => `--part には1以上の整数を指定してください（「${part}」は使えません）。`,
  badChoice: (option: string, values: readonly string[], given: string): string =>
    `--${option} には ${values.join(' か ')} を指定してください（「${given}」は使えません）。`,
  onlyForPdf: '--paper と --staff は、PDF に書き出すときだけ使えます。',
  upperOfLines: '同じ譜表の上の声部を変換しました。下の声部は --line lower で選べます。',
  nativeHasOneLine: '.musilファイルでは、--line で下の声部を選べません。',
  sameFile: '入力と同じファイルには書き出せません。',
  unknownOutput: (extensions: readonly string[]): string =>
    `出力の拡張子は ${extensions.join('、')} のどれかにしてください。`,
  nativeHasOnePart: '.musilファイルでは、2番目以降のパートを --part で選べません。',
  cannotOpen: (path: string): string => `このファイルは開けません: ${path}`,
  cannotWrite: (path: string): string => `書き出せません: ${path}`,
  fileError: (code: string): string => FILE_ERRORS[code] ?? `ファイルを読み書きできません（${code}）。`,
  firstOfParts: (names: readonly string[]): string =>
    [
      '最初のパートだけを変換しました。ほかのパートは --part 番号 で選べます。',
      ...names.map((name, index) => `  ${index + 1}: ${name}`),
    ].join('\n'),
  firstVoiceOnly: 'この形式には、最初のパートの最初の声部だけを書き出します。',
  unknownInstrument: (id: string): string => `楽器「${id}」は一覧にないため、実音として扱います。`,
};
