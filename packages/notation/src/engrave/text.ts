// Text is measured by rule, so that layout is the same on every platform. The figures suit Noto Sans JP.
export const TEXT_ASCENT = 0.84;
export const TEXT_DESCENT = 0.1;

function characterEms(character: string): number {
  if (character > '~' || /[MWmw@%]/.test(character)) return 1;
  if (/[ .,:;'!|Iijl]/.test(character)) return 0.32;
  if (/[frt()/-]/.test(character)) return 0.4;
  if (/[a-z]/.test(character)) return 0.62;
  return /[A-Z&]/.test(character) ? 0.74 : 0.6;
}

export function textWidth(text: string, size: number): number {
  let ems = 0;
  for (const character of text) ems += characterEms(character);
  return ems * size;
}
