import fc from 'fast-check';

const SEED = 20270110;

/** Checks `predicate` on generated values, the same ones on every run. */
export const assertProperty = (arbitraries, predicate, numRuns = 200) =>
  fc.assert(
    fc.asyncProperty(...arbitraries, async (...values) => {
      await predicate(...values);
    }),
    {seed: SEED, numRuns},
  );
