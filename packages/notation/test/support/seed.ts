import fc from 'fast-check';

// A fixed seed keeps runs repeatable. FC_SEED and FC_RUNS explore further.
fc.configureGlobal({
  seed: Number(process.env.FC_SEED ?? 440),
  numRuns: Number(process.env.FC_RUNS ?? 100),
});
