// Why a zip of scores is refused.
export const archiveStrings = {
  broken: 'zipファイルが壊れています。',
  tooMany: (most: number): string => `1つのzipで扱える楽譜は、${most}件までです。`,
  tooLarge: (megabytes: number): string => `1つのzipで扱える楽譜は、合計${megabytes}MBまでです。`,
};
