// What the letters and words of a dynamic ask for, as MIDI velocities.
export const MAX_VELOCITY = 127;
/** From one dynamic to the next, and what an accent adds. */
export const LOUDNESS_STEP = 16;

const LEVELS = new Map(
  Object.entries({
    n: 4,
    pppppp: 8,
    ppppp: 11,
    pppp: 15,
    ppp: 20,
    pp: 33,
    p: 49,
    mp: 64,
    mf: 80,
    pf: 88,
    f: 96,
    ff: 112,
    fff: 126,
    ffff: 127,
    fffff: 127,
    ffffff: 127,
  }),
);
export const OPENING_LEVEL = LEVELS.get('mf')!;

export interface Loudness {
  /** Holds from here on. */
  readonly level?: number;
  /** For this moment alone. */
  readonly strike?: number;
  /** 1 to grow louder, and −1 softer. */
  readonly swell?: 1 | -1;
}

/** sf, sffz, rfz, fz, fp, sfpp, mfp and so on. */
const STRUCK = /^([sr]?)(m?f+)(z?)(m?p+)?$|^[sr]z$/;

/** Text that is not a known dynamic changes nothing. */
export function loudnessOfDynamic(text: string): Loudness {
  // The s of "sp" is subito.
  const level = LEVELS.get(text.replace(/^s(?=m?p)/, ''));
  if (level !== undefined) return { level };
  const letters = STRUCK.exec(text);
  if (!letters) return {};
  const [, , forte = 'f', , piano = ''] = letters;
  const isForced = /[srz]/.test(text);
  const strike = (LEVELS.get(forte) ?? MAX_VELOCITY) + (isForced ? LOUDNESS_STEP : 0);
  return { strike: Math.min(MAX_VELOCITY, strike), level: LEVELS.get(piano) };
}

const SOFTER =
  /\b(decr|dim(in\w*)?\b|morendo|smorz|calando|perdendo)|デクレ[ッシ]|ディミヌエンド|だんだん[弱小]/i;
const LOUDER = /\bcres|クレ[ッシ]|だんだん[強大]/i;
const NEGATED = /\b(non|senza) (de)?(cres|dim)/i;

export function loudnessOfWords(text: string): Loudness {
  if (NEGATED.test(text)) return {};
  if (SOFTER.test(text)) return { swell: -1 };
  return LOUDER.test(text) ? { swell: 1 } : {};
}
