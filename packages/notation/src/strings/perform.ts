// Why a score cannot be played or exported.
export const PERFORM_TEXT = {
  tooManyPlayed: (limit: number): string =>
    `くり返しを含めると${limit / 10_000}万小節を超えます。D.C. や D.S. を減らしてください。`,
  tooLongForWav: (minutes: number): string => `演奏時間が${minutes}分を超える曲は WAV にできません。`,
};
