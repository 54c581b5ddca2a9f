import {sortByTotal} from './sorting';

const ITEMS = [
  {id: 'a', remaining: 9, overdue: 0},
  {id: 'b', remaining: 100, overdue: 0},
  {id: 'c', remaining: -5, overdue: 3},
];

test.each([
  ['default', ['a', 'b', 'c']],
  ['remaining', ['b', 'a', 'c']],
  ['overdue', ['c', 'a', 'b']],
])('sorting by %s gives %j', (sortKey, expectedIds) => {
  expect(sortByTotal(ITEMS, sortKey, item => item).map(item => item.id)).toEqual(expectedIds);
});
