import {cleanText} from './text';

test.each(['\r\n', '\r', '\v', '\f', '\u2028', '\u2029'])('%j is one line break', lineBreak => {
  expect(cleanText(`100${lineBreak}200`)).toBe('100\n200');
});
