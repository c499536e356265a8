import fc from 'fast-check';

// A fixed seed keeps CI repeatable. PROPERTY_SEED and PROPERTY_RUNS start a longer run on other inputs.
fc.configureGlobal({
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUNS ?? 100),
});
