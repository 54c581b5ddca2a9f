import {isolateText} from './bidi';

test('a Latin name takes its own direction', () => {
  expect(isolateText('Al Noor Co.')).toBe('\u2068Al Noor Co.\u2069');
});

test('a list whose parts are all isolated runs right to left', () => {
  const list = ['شيك رقم 5521', 'سند 0002'].map(isolateText).join('، ');

  expect(isolateText(list)).toBe(`\u2067${list}\u2069`);
});

test('a list that starts with another list runs right to left', () => {
  const innerList = isolateText('شيك رقم 5521');
  const list = [innerList, 'سند 0002'].map(isolateText).join('، ');

  expect(isolateText(list)).toBe(`\u2067${list}\u2069`);
});
