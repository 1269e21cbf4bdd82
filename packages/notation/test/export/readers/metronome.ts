// A metronome app, written from docs/metronome.md. It sees only exported files and imports none of the app's code.
// Each reader gives the played bars as { seconds, quarters, meter, tempo, mark }.
import { readMidi } from './midi';
import { all, parseXml, sum, textIn } from './xml';

const sameBracket = (bar, next) => `${bar.ending}` === `${next?.ending}` && !bar.times;

/** Cuts the written bars into stretches: repeated ones, with their endings, and single plain bars. */
function stretchesOf(bars) {
  const stretches = [];
  let open = [];
  bars.forEach((bar, index) => {
    if (bar.forward) stretches.push(...open.splice(0).map((plain) => [plain]));
    open.push(bar);
    if (!open.some(({ times }) => times)) return;
    const next = bars[index + 1];
    const laterEnding = bar.ending && next?.ending?.[0] > 1;
    if (bar.ending && next?.ending && !next.forward && (laterEnding || sameBracket(bar, next))) return;
    stretches.push(open.splice(0));
    if (!laterEnding) return;
    // The last ending starts a new repeat, in which its bracket means nothing.
    stretches.at(-1).lastEnding = Math.max(...next.ending);
    for (let under = index + 1; !bars[under].always; under++) {
      bars[under].always = true;
      if (!sameBracket(bars[under], bars[under + 1])) break;
    }
  });
  return [...stretches, ...open.map((plain) => [plain])];
}

/** The bars of each pass through a stretch. */
function passesOf(stretch) {
  if (!stretch.some(({ times }) => times)) return [stretch];
  const endingOf = ({ ending, always }) => (always ? undefined : ending);
  const highest = Math.max(stretch.lastEnding ?? 0, ...stretch.flatMap((bar) => endingOf(bar) ?? 0));
  const passes = [];
  for (let pass = 1; ; pass++) {
    const bars = stretch.filter((bar) => endingOf(bar)?.includes(pass) ?? true);
    const back = bars.findIndex(
      (bar) => bar.times && (pass < bar.times || (endingOf(bar) && pass < highest)),
    );
    passes.push(back < 0 ? bars : bars.slice(0, back + 1));
    if (back < 0) return passes;
  }
}

/** A bar's `jump` is { to, repeats }. Its `exits` are { to, obeyed(jump, time, isLastTime) }, with no `to` for Fine. */
function unfold(bars) {
  bars.forEach((bar, index) => (bar.index = index));
  const stretches = stretchesOf(bars).map(passesOf);
  const played = [];
  const taken = new Set();

  function playFrom(start, jump) {
    for (const passes of stretches) {
      const chosen = jump && !jump.repeats ? passes.slice(-1) : passes;
      const entered = passes.flat().some(({ index }) => index >= start);
      if (!entered) continue;
      for (const [pass, passBars] of chosen.entries()) {
        const toPlay = pass === 0 ? passBars.filter(({ index }) => index >= start) : passBars;
        for (const bar of toPlay) {
          played.push(bar);
          if (pass < chosen.length - 1 && bar === passBars.at(-1)) break;
          const time = played.filter((other) => other === bar).length;
          const isLastTime = !chosen.slice(pass + 1).some((later) => later.includes(bar));
          const exit = jump && bar.exits.find(({ obeyed }) => obeyed(jump, time, isLastTime));
          if (exit) return exit.to === undefined ? undefined : playFrom(exit.to);
          if (bar.jump && !taken.has(bar)) {
            taken.add(bar);
            return playFrom(bar.jump.to, bar.jump);
          }
        }
        // Coming in after this pass's repeat sign, there is nothing to go back from.
        if (pass === 0 && toPlay.length === 0) break;
      }
    }
  }
  playFrom(0);

  let elapsed = 0;
  return played.map(({ quarters, meter, tempo, mark }) => {
    const seconds = elapsed;
    elapsed += (quarters * 60) / tempo;
    return { seconds, quarters, meter, tempo, mark };
  });
}

/** Each measure's signs, from its <sign> elements or else from its attribute. */
function signsOf(measures, version) {
  let codaMarks = 0;
  return measures.map((measure) => {
    const navigation = measure.getAttribute('navigation');
    const kind = navigation === 'coda' && ++codaMarks % 2 === 1 ? 'toCoda' : navigation;
    const signs = (version >= 2 ? all(measure, 'sign') : []).map((sign) =>
      Object.fromEntries(Array.from(sign.attributes).map(({ name, value }) => [name, value])),
    );
    return (signs.length > 0 ? signs : [{ kind }]).map((sign) => ({ number: '1', codaNumber: '1', ...sign }));
  });
}

export function barsInMusil(text) {
  const document = parseXml(text);
  const measures = all(all(document, 'voice')[0], 'measure');
  const signs = signsOf(measures, Number(document.documentElement.getAttribute('version')));
  const barsWith = (kind, number) =>
    [...signs.keys()].filter((index) =>
      signs[index].some((sign) => sign.kind === kind && sign.number === number),
    );
  let [num, den, tempo] = [4, 4, 120];
  return unfold(
    measures.map((measure, index) => {
      const number = (name) => Number(measure.getAttribute(name)) || undefined;
      [num, den, tempo] = [
        number('timeSigNum') ?? num,
        number('timeSigDen') ?? den,
        number('tempoBpm') ?? tempo,
      ];
      const jump = signs[index].find(({ kind }) => kind === 'dc' || kind === 'ds');
      const back =
        jump?.kind === 'ds' ? barsWith('segno', jump.number).findLast((segno) => segno <= index) : 0;
      const exits = signs[index].flatMap((sign) => {
        if (sign.kind === 'fine')
          return { obeyed: ({ until }, _, isLastTime) => isLastTime && until !== 'coda' };
        const to = barsWith('coda', sign.number).find((coda) => coda > index);
        const isMeant = ({ until, codaNumber }) => !until || (until === 'coda' && codaNumber === sign.number);
        return sign.kind === 'toCoda' && to
          ? { to, obeyed: (from, _, isLastTime) => isLastTime && isMeant(from) }
          : [];
      });
      return {
        quarters: number('actualTicks') / 480 || (4 * num) / den,
        meter: `${num}/${den}`,
        tempo,
        mark: measure.getAttribute('rehearsalMark') || undefined,
        forward: measure.getAttribute('repeatStart') === 'true',
        times: number('repeatEnd'),
        ending: measure.getAttribute('ending')?.split(',').map(Number),
        exits,
        jump: jump && back !== undefined ? { ...jump, to: back } : undefined,
      };
    }),
  );
}

export function barsInMusicXml(text) {
  const measures = all(all(parseXml(text), 'part')[0], 'measure');
  const soundsOf = (measure, ...names) =>
    all(measure, 'sound').filter((sound) => names.some((name) => sound.hasAttribute(name)));
  const target = (sign, name) =>
    name
      ? measures.findIndex((measure) =>
          soundsOf(measure, sign).some((sound) => sound.getAttribute(sign) === name),
        )
      : undefined;
  let divisions, meter, tempo, bracket;
  return unfold(
    measures.map((measure) => {
      divisions = textIn(measure, 'divisions') ?? divisions;
      if (textIn(measure, 'beats')) meter = `${textIn(measure, 'beats')}/${textIn(measure, 'beat-type')}`;
      tempo = Number(soundsOf(measure, 'tempo')[0]?.getAttribute('tempo') ?? tempo);
      const repeat = (way) => all(measure, 'repeat').find((sign) => sign.getAttribute('direction') === way);
      const edges = all(measure, 'ending');
      const opened = edges.find((edge) => edge.getAttribute('type') === 'start');
      const ending = opened?.getAttribute('number').split(',').map(Number) ?? bracket;
      bracket = edges.some((edge) => edge !== opened) ? undefined : ending;
      const [jump] = soundsOf(measure, 'dacapo', 'dalsegno');
      return {
        quarters: sum(all(measure, 'duration').map(({ textContent }) => Number(textContent))) / divisions,
        meter,
        tempo,
        mark: textIn(measure, 'rehearsal'),
        forward: Boolean(repeat('forward')),
        times: repeat('backward') && Number(repeat('backward').getAttribute('times') ?? 2),
        ending,
        exits: soundsOf(measure, 'tocoda', 'fine').map((sound) => ({
          to: target('coda', sound.getAttribute('tocoda')),
          obeyed: (_, time) => sound.getAttribute('time-only')?.split(',').map(Number).includes(time) ?? true,
        })),
        jump: jump && {
          to: target('segno', jump.getAttribute('dalsegno')) ?? 0,
          repeats: textIn(jump, 'other-play') === 'yes',
        },
      };
    }),
  );
}

export function barsInMidi(bytes) {
  const { header, tracks } = readMidi(bytes);
  const events = tracks[0];
  const bars = [];
  let signature, microseconds;
  for (let tick = 0, seconds = 0; tick < events.at(-1).tick;) {
    const here = (type) => events.find((event) => event.tick === tick && event.type === type);
    signature = here('timeSignature') ?? signature;
    microseconds = here('setTempo')?.microsecondsPerBeat ?? microseconds;
    const { numerator, denominator } = signature;
    const quarters = (4 * numerator) / denominator;
    const tempo = Math.round(6e9 / microseconds) / 100;
    bars.push({ seconds, quarters, meter: `${numerator}/${denominator}`, tempo, mark: here('marker')?.text });
    tick += quarters * header.ticksPerBeat;
    seconds += (quarters * microseconds) / 1e6;
  }
  return bars;
}
