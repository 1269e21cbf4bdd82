// Hears pitches and onsets in mono sound, knowing nothing of how it was made.

/** The MIDI pitch, with its fraction, by the YIN method. */
export function pitchOf(sound, rate) {
  const longest = Math.min(Math.ceil(rate / 25), sound.length >> 1);
  const window = Math.min(sound.length - longest - 1, 2048);
  const difference = (lag) => {
    let sum = 0;
    for (let i = 0; i < window; i++) sum += (sound[i] - sound[i + lag]) ** 2;
    return sum;
  };
  const raw = Array.from({ length: longest + 1 }, (_, lag) => difference(lag));
  let total = 0;
  const relative = raw.map((value, lag) => (lag ? (value * lag) / (total += value) : 1));
  const dips = [];
  for (let lag = 2; lag < longest; lag++) {
    const [before, at, after] = raw.slice(lag - 1, lag + 2);
    if (at > before || at > after) continue;
    const shift = (before - after) / (2 * (before - 2 * at + after));
    const depth = (relative[lag] * (at - ((before - after) * shift) / 4)) / at;
    dips.push({ period: lag + shift, depth });
  }
  const deepest = Math.min(...dips.map(({ depth }) => depth));
  const { period } = dips.find(({ depth }) => depth < deepest + 0.08);
  return 69 + 12 * Math.log2(rate / period / 440);
}

/** Each stretch of sound between silences: its start and length in seconds, its pitch and its peak. */
export function notesHeard(sound, rate) {
  const silence = Math.round(rate * 0.003);
  const stretches = [];
  sound.forEach((value, frame) => {
    if (value === 0) return;
    const last = stretches.at(-1);
    if (last && frame - last.end < silence) last.end = frame;
    else stretches.push({ start: frame, end: frame });
  });
  return stretches.map(({ start, end }) => {
    const note = sound.slice(start, end);
    return {
      onset: start / rate,
      seconds: note.length / rate,
      pitch: pitchOf(note.slice(Math.min(rate * 0.04, note.length / 4)), rate),
      peak: note.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0),
    };
  });
}

/** How far a sound lies from `midi`, within a semitone, by its first two harmonics. YIN is too coarse for high notes. */
export function centsOff(sound, rate, midi) {
  const windowed = Float64Array.from(
    sound,
    (value, i) => value * (1 - Math.cos((2 * Math.PI * i) / sound.length)),
  );
  const powerAt = (pitch) => {
    const feedback = 2 * Math.cos((2 * Math.PI * 440 * 2 ** ((pitch - 69) / 12)) / rate);
    let last = 0;
    let before = 0;
    for (let i = 0; i < windowed.length; i++) {
      const next = windowed[i] + feedback * last - before;
      before = last;
      last = next;
    }
    return last ** 2 + before ** 2 - feedback * last * before;
  };
  const strongest = (middle, step) => {
    const tried = Array.from({ length: 21 }, (_, i) => middle + (i - 10) * step);
    const powers = tried.map((cents) => powerAt(midi + cents / 100) + powerAt(midi + 12 + cents / 100));
    return tried[powers.indexOf(Math.max(...powers))];
  };
  return strongest(strongest(0, 10), 0.5);
}
