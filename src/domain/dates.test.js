import {
  getMaxEntryDate,
  isRealDate,
  isRealTimestamp,
  listRecentMonths,
  toDateString,
  toLocalDate,
} from './dates';

describe.each([
  ['Asia/Riyadh', '2026-03-01T21:30:00Z'],
  ['Africa/Cairo', '2026-03-01T22:30:00Z'],
  ['America/Los_Angeles', '2026-03-02T08:30:00Z'],
])('in %s', (timeZone, halfPastMidnight) => {
  beforeEach(() => setTimeZone(timeZone));

  test('00:30 belongs to the local day', () => {
    expect(new Date(halfPastMidnight).getHours()).toBe(0);
    expect(toDateString(new Date(halfPastMidnight))).toBe('2026-03-02');
  });

  // Cairo skips midnight on 2026-04-24, and Los Angeles skips 02:00 on 2026-03-08.
  test.each(['2026-03-01', '2026-03-08', '2026-04-24', '2026-12-31'])('%s round-trips', date => {
    expect(toDateString(toLocalDate(date))).toBe(date);
  });

  test('the 12 months up to 2027-03-31 are distinct', () => {
    expect(listRecentMonths('2027-03-31', 12).join(' ')).toBe(
      '2026-04 2026-05 2026-06 2026-07 2026-08 2026-09 2026-10 2026-11 2026-12 2027-01 2027-02 2027-03',
    );
  });

  test('one year after a leap day is February 28', () => {
    expect(getMaxEntryDate('2028-02-29')).toBe('2029-02-28');
  });

  test.each([
    ['2028-02-29', true],
    ['2026-04-24', true],
    ['2026-02-30', false],
    ['2026-13-01', false],
    ['2026-3-1', false],
  ])('isRealDate(%s) is %s', (date, expected) => {
    expect(isRealDate(date)).toBe(expected);
  });
});

test.each([
  ['2026-06-01T23:59:59.000Z', true],
  ['2026-06-01T12:00:00+03', true],
  ['2026-06-01T24:00:00.000Z', false],
  ['2026-02-30T09:00:00.000Z', false],
  ['2026-06-01', false],
  ['2026-06-01T09:00:00.000Z ', false],
])('isRealTimestamp(%j) is %s', (text, expectedResult) => {
  expect(isRealTimestamp(text)).toBe(expectedResult);
});

test('a date with text after it is not real', () => {
  expect(isRealDate('2026-03-01 ')).toBe(false);
});
