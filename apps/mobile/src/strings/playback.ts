// Why Play made no sound.
export const playbackText = {
  noNotes: '再生する音符がありません',
  failed: '再生できませんでした',
  noAudio: '音は出せませんが、入力はそのまま続けられます。',
};
