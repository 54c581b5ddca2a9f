import fc from 'fast-check';

import {assertProperty} from '~tests/support/properties';

import {sortNewestFirst} from './collections';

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
