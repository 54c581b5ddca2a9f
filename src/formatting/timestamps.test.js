import {formatTimestamp} from './timestamps';

test.each([
  [0, 5, '10 يناير 2027، 12:05\u00a0ص'],
  [11, 59, '10 يناير 2027، 11:59\u00a0ص'],
  [12, 0, '10 يناير 2027، 12:00\u00a0م'],
  [23, 30, '10 يناير 2027، 11:30\u00a0م'],
])('formatTimestamp at %i:%i local time', (hours, minutes, expectedText) => {
  expect(formatTimestamp(new Date(2027, 0, 10, hours, minutes).toISOString())).toBe(expectedText);
});

test('formatTimestamp names an unknown time', () => {
  expect(formatTimestamp('')).toBe('وقت غير معروف');
});
