export const playbackHelp = {
  title: '再生',
  topics: {
    play: ['再生・停止', 'カーソルの位置から、実音で再生します。'],
  },
} as const;
