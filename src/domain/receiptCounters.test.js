import {buildLedger, buildPayment} from '~tests/support/factories';

import {
  applyNextNumbers,
  getNextNumberValues,
  lowersCounter,
  raiseCounters,
} from './receiptCounters';

const LEDGER = buildLedger({settings: {lastReceiptNumber: 10, lastRefundNumber: 3}});

test("raiseCounters keeps the higher of the ledger's counter and the given one", () => {
  const {settings} = raiseCounters(LEDGER, {lastReceiptNumber: 9, lastRefundNumber: 4});

  expect(settings).toMatchObject({lastReceiptNumber: 10, lastRefundNumber: 4});
});

test('raiseCounters takes the highest number that a payment of each series holds', () => {
  const payments = [
    buildPayment({receiptNumber: 15}),
    buildPayment({receiptNumber: 12}),
    buildPayment(),
    buildPayment({type: 'refund', receiptNumber: 6}),
  ];
  const counters = {lastReceiptNumber: 0, lastRefundNumber: 0};

  expect(raiseCounters({...LEDGER, payments}, counters).settings).toMatchObject({
    lastReceiptNumber: 15,
    lastRefundNumber: 6,
  });
});

test('the next numbers follow the counters', () => {
  expect(getNextNumberValues(LEDGER)).toEqual({nextReceiptNumber: '11', nextRefundNumber: '4'});
});

test('there are no next numbers without a ledger', () => {
  expect(getNextNumberValues(undefined)).toBeUndefined();
});

test('applyNextNumbers stores the number before each next one', () => {
  const {settings} = applyNextNumbers(LEDGER, {nextReceiptNumber: 50, nextRefundNumber: 1});

  expect(settings).toMatchObject({lastReceiptNumber: 49, lastRefundNumber: 0});
});

test.each([
  [11, 4, false],
  [10, 4, true],
  [11, 3, true],
])(
  'lowersCounter for the next numbers %i and %i is %s',
  (nextReceiptNumber, nextRefundNumber, expectedResult) => {
    expect(lowersCounter(LEDGER, {nextReceiptNumber, nextRefundNumber})).toBe(expectedResult);
  },
);
