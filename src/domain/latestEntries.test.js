import fc from 'fast-check';

import {assertProperty} from '~tests/support/properties';

import {sortNewestFirst, sortOldestFirst} from './collections';
import {listLatestEntries} from './latestEntries';

const TODAY = '2027-01-05';

test('equals the sorted entries up to today, followed by the later ones', () =>
  assertProperty([fc.array(fc.integer({min: 1, max: 9}), {maxLength: 20})], days => {
    const entries = days.map((day, id) => ({id, date: `2027-01-0${day}`}));
    const expectedEntries = [
      ...sortNewestFirst(entries.filter(({date}) => date <= TODAY)),
      ...sortOldestFirst(entries.filter(({date}) => date > TODAY)),
    ].slice(0, 5);

    expect(listLatestEntries(entries, TODAY, 5)).toEqual(expectedEntries);
  }));
