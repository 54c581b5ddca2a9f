import {formatCompactAmount} from './numbers';

test('an axis amount is abbreviated', () => {
  expect([900_00, 1_500_00, 2_400_000_00].map(formatCompactAmount)).toEqual([
    '900',
    '1.5 ألف',
    '2.4 مليون',
  ]);
});
