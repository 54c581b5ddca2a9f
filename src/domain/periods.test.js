import {
  findPeriodUnit,
  getEnclosingPeriod,
  getPreviousPeriod,
  getQuarterIndex,
  getRelativePeriods,
  isSamePeriod,
  listMonths,
} from './periods';

test('getRelativePeriods steps back across the start of a year', () => {
  expect(getRelativePeriods('2027-01-31')).toEqual({
    thisMonth: {from: '2027-01', to: '2027-01'},
    lastMonth: {from: '2026-12', to: '2026-12'},
    thisQuarter: {from: '2027-01', to: '2027-03'},
    lastQuarter: {from: '2026-10', to: '2026-12'},
    thisYear: {from: '2027-01', to: '2027-12'},
    lastYear: {from: '2026-01', to: '2026-12'},
  });
});

test.each([
  ['2027-03-31', '2027-01'],
  ['2027-04-01', '2027-04'],
  ['2027-08-15', '2027-07'],
  ['2027-12-31', '2027-10'],
])('the quarter of %s starts in %s', (today, expectedMonth) => {
  expect(getRelativePeriods(today).thisQuarter.from).toBe(expectedMonth);
});

test('getPreviousPeriod keeps the length of any period', () => {
  expect(getPreviousPeriod({from: '2026-11', to: '2027-03'})).toEqual({
    from: '2026-06',
    to: '2026-10',
  });
});

test('listMonths includes both ends', () => {
  expect(listMonths({from: '2026-11', to: '2027-01'})).toEqual(['2026-11', '2026-12', '2027-01']);
});

test.each([
  ['2026-05', '2026-05', 'month'],
  ['2026-04', '2026-06', 'quarter'],
  ['2026-01', '2026-12', 'year'],
  ['2026-05', '2026-07', undefined],
  ['2026-04', '2027-03', undefined],
])('findPeriodUnit of %s to %s is %s', (from, to, expectedUnit) => {
  expect(findPeriodUnit({from, to})).toBe(expectedUnit);
});

test.each([
  ['2027-03', 0],
  ['2027-04', 1],
  ['2027-12', 3],
])('the quarter index of %s is %i', (month, expectedIndex) => {
  expect(getQuarterIndex(month)).toBe(expectedIndex);
});

test.each([
  [{from: '2027-01', to: '2027-03'}, {from: '2027-02', to: '2027-03'}, false],
  [undefined, undefined, true],
])('isSamePeriod of %j and %j is %s', (first, second, expectedResult) => {
  expect(isSamePeriod(first, second)).toBe(expectedResult);
});

test('the enclosing period spans every entry and today', () => {
  const entries = [{date: '2026-11-30'}, {date: '2026-03-01'}];

  expect(getEnclosingPeriod(entries, '2027-01-10')).toEqual({from: '2026-03', to: '2027-01'});
});
