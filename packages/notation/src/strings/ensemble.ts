// What the MusicXML and MIDI writers say about a part.
export const ENSEMBLE_TEXT = {
  leftOut: (part: string, reason: string): string => `${part}は書き出されません。${reason}`,
  meterDiffers: (measure: number): string => `${measure}小節目の拍子が、編集したパートと合いません。`,
  lengthDiffers: (measure: number): string => `${measure}小節目の長さが、編集したパートと合いません。`,
  pitchOutOfRange: (part: string, measure: number): string =>
    `${part}の${measure}小節目に、MusicXML では書けない高さの音があります。楽器と音の高さを確かめてください。`,
};
