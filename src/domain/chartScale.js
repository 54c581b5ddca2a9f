const INTERVAL_COUNT = 3;
const MIN_STEP = 100;
const EMPTY_CHART_MAX = 300_000;
const STEP_FACTORS = [1, 2, 3, 4, 5, 6, 8, 10];

/** Returns evenly spaced round amounts, from the first one at or above `maxAmount` down to 0. */
export const calculateAxisTicks = maxAmount => {
  const minStep = Math.max(MIN_STEP, (maxAmount || EMPTY_CHART_MAX) / INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = STEP_FACTORS.find(factor => factor * magnitude >= minStep) * magnitude;
  return Array.from({length: INTERVAL_COUNT + 1}, (_, index) => step * (INTERVAL_COUNT - index));
};
