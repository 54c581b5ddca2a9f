import {listLatestEntries} from './latestEntries';

const TODAY = '2027-01-05';

/** Each entry's id is its index in `days`. */
const listLatestIds = days => {
  const entries = days.map((day, id) => ({id, date: `2027-01-0${day}`}));
  return listLatestEntries(entries, TODAY, 3).map(entry => entry.id);
};

test.each([
  ['the newest entries come first, up to the count', [1, 5, 2, 4], [1, 3, 2]],
  ['the last stored entry of a day comes first', [4, 4, 4, 4], [3, 2, 1]],
  ['future entries follow the others, the nearest first', [9, 6, 5, 7], [2, 1, 3]],
  ['a future entry does not displace a past one', [6, 1, 2, 3], [3, 2, 1]],
])('%s', (_title, days, expectedIds) => {
  expect(listLatestIds(days)).toEqual(expectedIds);
});
