import fc from 'fast-check';

import {assertProperty} from '~tests/support/properties';

import {calculateAxisTicks} from './chartScale';

test('the ticks for 118,000 are round', () => {
  expect(calculateAxisTicks(118_000_00)).toEqual([120_000_00, 80_000_00, 40_000_00, 0]);
});

test('the top tick is never below the tallest bar', () =>
  assertProperty([fc.integer({min: 0, max: 1e14})], maxAmount =>
    expect(calculateAxisTicks(maxAmount)[0]).toBeGreaterThanOrEqual(maxAmount),
  ));

test('a tallest bar that is round is the top tick', () => {
  expect(calculateAxisTicks(120_000_00)[0]).toBe(120_000_00);
});
