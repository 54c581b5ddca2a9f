import fc from 'fast-check';

import {assertProperty} from '~tests/support/properties';

import {compareText, sortNewestFirst} from './collections';

const entriesArbitrary = fc
  .array(fc.integer({min: 10, max: 18}), {maxLength: 30})
  .map(days => days.map((day, id) => ({id, date: `2027-01-${day}`})));

test('sortNewestFirst orders by date, then by reverse creation', () =>
  assertProperty([entriesArbitrary], entries => {
    const expected = [...entries].sort(
      (first, second) => second.date.localeCompare(first.date) || second.id - first.id,
    );
    expect(sortNewestFirst(entries)).toEqual(expected);
  }));

test('compareText gives 0 for equal text, which keeps a sort stable on every engine', () => {
  expect(compareText('2027-01-10', '2027-01-10')).toBe(0);
});
