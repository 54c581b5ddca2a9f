import {buildAdjustment, buildInstalment} from '~tests/support/factories';

import {
  calculateAdditionRowAmount,
  calculateContractValue,
  calculateRefundableAmount,
  calculateUnearnedAmount,
  dropsBelowZero,
  getContractChange,
  toAdjustment,
} from './contract';

test.each([
  ['addition', 70],
  ['discount', -70],
  ['cancellation', -70],
])('an adjustment of type %s and amount 70 changes the contract by %i', (type, expectedChange) => {
  expect(getContractChange({type, amount: 70})).toBe(expectedChange);
});

test('the contract value is the signed value with every adjustment', () => {
  const adjustments = [
    buildAdjustment({type: 'addition', amount: 300}),
    buildAdjustment({type: 'discount', amount: 50}),
  ];

  expect(calculateContractValue({contractValue: 1000}, adjustments)).toBe(1250);
});

test.each([
  [100, -100, false],
  [100, -101, true],
  [-100, -1, true],
  [-100, 0, false],
  [-100, 1, false],
])('dropsBelowZero(%i, %i) is %s', (contractValue, change, expectedResult) => {
  expect(dropsBelowZero(contractValue, change)).toBe(expectedResult);
});

test.each([
  [1000, 600],
  [300, 0],
])('with 400 earned, a contract of %i has %i unearned', (contractValue, expectedAmount) => {
  const project = {contractValue: 1000, progress: 40};

  expect(calculateUnearnedAmount({project, adjustments: [], totals: {contractValue}})).toBe(
    expectedAmount,
  );
});

test.each([
  [500, -200, 200],
  [100, -200, 100],
  [500, 200, 0],
])('%i paid with %i remaining leaves %i refundable', (paid, remaining, expectedAmount) => {
  expect(calculateRefundableAmount({paid, remaining})).toBe(expectedAmount);
});

test.each([
  ['no schedule', 0, 200, 0],
  ['a schedule below the contract', 1, 200, 50],
  ['a schedule 20 above the contract', 2, 180, 30],
  ['a schedule 100 above the contract', 3, 200, 0],
  ['a schedule of 120 rows', 120, 12_000, 0],
])('the row for an addition of 50 with %s', (_title, rowCount, contractValue, expectedAmount) => {
  const instalments = Array(rowCount).fill(buildInstalment({amount: 100}));

  expect(calculateAdditionRowAmount({instalments, totals: {contractValue}}, {amount: 50})).toBe(
    expectedAmount,
  );
});

test.each([
  [70, 'addition'],
  [-70, 'discount'],
])('a change of %i is an adjustment of type %s and amount 70', (change, type) => {
  expect(toAdjustment(change)).toEqual({type, amount: 70});
});
