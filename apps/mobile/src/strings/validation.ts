// What a form says beside a field that it cannot accept.
import type { Range } from '@shafu/notation/model';

export const validation = {
  titleRequired: '曲名を入力してください',
  tooLong: (max: number): string => `${max}文字以内で入力してください`,
  pickupTooLong: '1小節より短い長さにしてください',
  noSuchMeasure: 'その番号の小節はありません',
  wholeNumber: ({ min, max }: Range): string => `${min}〜${max}の整数で入力してください`,
};
