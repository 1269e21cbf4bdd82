// Seeded choices. SLIP_RUNS and SLIP_SEED explore further, or repeat one case.
import fc from 'fast-check';

export function seeds(usualRuns) {
  const first = Number(process.env.SLIP_SEED ?? 1);
  return Array.from({ length: Number(process.env.SLIP_RUNS ?? usualRuns) }, (_, run) => first + run);
}

export function diceFor(seed) {
  const [rolls] = fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), { seed, numRuns: 1 });
  const below = (count) => rolls.next().value % count;
  return {
    below,
    oneIn: (count) => below(count) === 0,
    pick: (options) => options[below(options.length)],
    shuffled: (list) =>
      list
        .map((element) => [below(1e6), element])
        .sort(([a], [b]) => a - b)
        .map(([, element]) => element),
  };
}
