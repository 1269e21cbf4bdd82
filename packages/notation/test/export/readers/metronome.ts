// A metronome app, written from docs/metronome.md. It sees only exported files and imports none of the app's code.
// Each reader gives the played bars as { seconds, quarters, meter, tempo, mark }.
import { readMidi } from './midi';
import { all, parseXml, sum, textIn } from './xml';

/** Cuts the written bars into stretches: repeated ones, with their endings, and single plain bars. */
function stretchesOf(bars) {
  const stretches = [];
  let open = [];
  bars.forEach((bar, index) => {
    if (bar.forward) stretches.push(...open.splice(0).map((plain) => [plain]));
    open.push(bar);
    const next = bars[index + 1];
    const sameBracket = `${bar.ending}` === `${next?.ending}` && !bar.times;
    const endingsGoOn = bar.ending && next?.ending && !next.forward && (next.ending[0] > 1 || sameBracket);
    if (open.some(({ times }) => times) && !endingsGoOn) stretches.push(open.splice(0));
  });
  return [...stretches, ...open.map((plain) => [plain])];
}

/** The bars of each pass through a stretch. */
function passesOf(stretch) {
  if (!stretch.some(({ times }) => times)) return [stretch];
  const highest = Math.max(...stretch.flatMap(({ ending }) => ending ?? 0));
  const passes = [];
  for (let pass = 1; ; pass++) {
    const bars = stretch.filter(({ ending }) => !ending || ending.includes(pass));
    const back = bars.findIndex(({ times, ending }) => times && (pass < times || (ending && pass < highest)));
    passes.push(back < 0 ? bars : bars.slice(0, back + 1));
    if (back < 0) return passes;
  }
}

function unfold(bars) {
  bars.forEach((bar, index) => (bar.index = index));
  const stretches = stretchesOf(bars).map(passesOf);
  const played = [];
  const taken = new Set();

  function playFrom(start, returning) {
    for (const passes of stretches) {
      const chosen = returning ? passes.slice(-1) : passes;
      const entered = passes.flat().some(({ index }) => index >= start);
      if (!entered) continue;
      for (const [pass, passBars] of chosen.entries()) {
        const toPlay = pass === 0 ? passBars.filter(({ index }) => index >= start) : passBars;
        for (const bar of toPlay) {
          played.push(bar);
          if (pass < chosen.length - 1 && bar === passBars.at(-1)) break;
          if (returning && bar.fine) return;
          if (returning && bar.toCoda !== undefined) return playFrom(bar.toCoda, false);
          if (bar.backTo !== undefined && !taken.has(bar)) {
            taken.add(bar);
            return playFrom(bar.backTo, true);
          }
        }
        // Coming in after this pass's repeat sign, there is nothing to go back from.
        if (pass === 0 && toPlay.length === 0) break;
      }
    }
  }
  playFrom(0, false);

  let elapsed = 0;
  return played.map(({ quarters, meter, tempo, mark }) => {
    const seconds = elapsed;
    elapsed += (quarters * 60) / tempo;
    return { seconds, quarters, meter, tempo, mark };
  });
}

export function barsInMusil(text) {
  const measures = all(all(parseXml(text), 'voice')[0], 'measure');
  const signs = measures.map((measure) => measure.getAttribute('navigation'));
  const codas = [...signs.keys()].filter((index) => signs[index] === 'coda');
  let [num, den, tempo] = [4, 4, 120];
  return unfold(
    measures.map((measure, index) => {
      const number = (name) => Number(measure.getAttribute(name)) || undefined;
      [num, den, tempo] = [
        number('timeSigNum') ?? num,
        number('timeSigDen') ?? den,
        number('tempoBpm') ?? tempo,
      ];
      const segno = signs.lastIndexOf('segno', index);
      return {
        quarters: number('actualTicks') / 480 || (4 * num) / den,
        meter: `${num}/${den}`,
        tempo,
        mark: measure.getAttribute('rehearsalMark') || undefined,
        forward: measure.getAttribute('repeatStart') === 'true',
        times: number('repeatEnd'),
        ending: measure.getAttribute('ending')?.split(',').map(Number),
        fine: signs[index] === 'fine',
        toCoda: codas.indexOf(index) % 2 === 0 ? codas[codas.indexOf(index) + 1] : undefined,
        backTo: { dc: 0, ds: segno < 0 ? undefined : segno }[signs[index]],
      };
    }),
  );
}

export function barsInMusicXml(text) {
  const measures = all(all(parseXml(text), 'part')[0], 'measure');
  const soundOf = (measure, name) =>
    all(measure, 'sound')
      .find((sound) => sound.hasAttribute(name))
      ?.getAttribute(name);
  const target = (sign, name) => name && measures.findIndex((measure) => soundOf(measure, sign) === name);
  let divisions, meter, tempo, bracket;
  return unfold(
    measures.map((measure) => {
      divisions = textIn(measure, 'divisions') ?? divisions;
      if (textIn(measure, 'beats')) meter = `${textIn(measure, 'beats')}/${textIn(measure, 'beat-type')}`;
      tempo = Number(soundOf(measure, 'tempo') ?? tempo);
      const repeat = (way) => all(measure, 'repeat').find((sign) => sign.getAttribute('direction') === way);
      const edges = all(measure, 'ending');
      const opened = edges.find((edge) => edge.getAttribute('type') === 'start');
      const ending = opened?.getAttribute('number').split(',').map(Number) ?? bracket;
      bracket = edges.some((edge) => edge !== opened) ? undefined : ending;
      return {
        quarters: sum(all(measure, 'duration').map(({ textContent }) => Number(textContent))) / divisions,
        meter,
        tempo,
        mark: textIn(measure, 'rehearsal'),
        forward: Boolean(repeat('forward')),
        times: repeat('backward') && Number(repeat('backward').getAttribute('times') ?? 2),
        ending,
        fine: Boolean(soundOf(measure, 'fine')),
        toCoda: target('coda', soundOf(measure, 'tocoda')),
        backTo: soundOf(measure, 'dacapo') ? 0 : target('segno', soundOf(measure, 'dalsegno')),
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
    const tempo = Math.round(6e7 / microseconds);
    bars.push({ seconds, quarters, meter: `${numerator}/${denominator}`, tempo, mark: here('marker')?.text });
    tick += quarters * header.ticksPerBeat;
    seconds += (quarters * microseconds) / 1e6;
  }
  return bars;
}
