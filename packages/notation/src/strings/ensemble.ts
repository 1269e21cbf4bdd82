// What the MusicXML and MIDI writers say about a part.
export const ENSEMBLE_TEXT = {
  leftOut: (part: string, reason: string): string => `${part}は書き出されません。${reason}`,
  meterDiffers: (measure: number): string => `${measure}小節目の拍子が、編集したパートと合いません。`,
  lengthDiffers: (measure: number): string => `${measure}小節目の長さが、編集したパートと合いません。`,
  emptyPartsLeftOut: (count: number): string =>
    `何も書かれていない${count}パートは、ファイルが大きくなりすぎるため書き出されません。`,
  tooLargeForMusicXml: (limit: number): string =>
    `全パートの小節の合計が${limit / 10_000}万を超えるため、MusicXML にできません。写譜パッド形式か MIDI を選んでください。`,
  tooSlowForMidi: (measure: number): string =>
    `${measure}小節目のテンポは遅すぎて、MIDI では書けません。テンポの拍と数字を確かめてください。`,
  pitchOutOfRange: (part: string, measure: number): string =>
    `${part}の${measure}小節目に、MusicXML では書けない高さの音があります。楽器と音の高さを確かめてください。`,
};
