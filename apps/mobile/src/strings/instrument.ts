// The Instrument picker.
export const instrument = {
  title: '楽器',
  search: '楽器を検索',
  current: '現在',
  unknown: '不明な楽器',
  correct: '譜面はそのままで楽器を直す',
  correctDetail: '楽器を間違えて写したときに',
  keepsSound: '鳴る音を変えずに、選んだ楽器の譜面にします。',
  keepsNotation: '音符と調号はそのままで、鳴る音が選んだ楽器に合わせて変わります。',
  families: {
    concert: '実音',
    wind: '木管楽器',
    brass: '金管楽器',
    strings: '弦楽器',
    percussion: '打楽器・鍵盤楽器',
  },
  noMatchTitle: '見つかりませんでした',
  noMatchMessage: '一覧にない楽器は、同じ調の楽器か「実音」を選んでください。',
};
