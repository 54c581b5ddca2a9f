import {canRaiseProgress, snapProgress, stepProgress} from './progress';

test.each([
  [62, 60],
  [63, 65],
  [-10, 0],
  [110, 100],
])('%i percent snaps to %i', (percent, expectedProgress) => {
  expect(snapProgress(percent)).toBe(expectedProgress);
});

test.each([
  [60, 5, 65],
  [60, -5, 55],
  [62, 5, 65],
  [62, -5, 60],
])('%i percent with a step of %i becomes %i', (progress, step, expectedProgress) => {
  expect(stepProgress(progress, step)).toBe(expectedProgress);
});

test.each([
  ['active', 'completed', 99, true],
  ['active', 'completed', 100, false],
  ['completed', 'completed', 99, false],
  ['active', 'paused', 99, false],
])(
  'canRaiseProgress from %s to %s at %i percent is %s',
  (previousStatus, status, progress, expectedResult) => {
    expect(canRaiseProgress(previousStatus, {status, progress})).toBe(expectedResult);
  },
);
