import {getPaymentType} from './account';

test.each([
  [{method: 'cheque'}, 'payment'],
  [{method: 'cheque', chequeStatus: 'cleared'}, 'payment'],
  [{method: 'cheque', chequeStatus: 'pending'}, 'pending_cheque'],
  [{method: 'cheque', chequeStatus: 'bounced'}, 'bounced_cheque'],
  [{method: 'cash', chequeStatus: 'bounced'}, 'payment'],
  [{type: 'refund', method: 'cheque', chequeStatus: 'pending'}, 'refund'],
  [{type: 'opening', method: null}, 'opening'],
])('a payment with %j has the entry type %s', (payment, expectedType) => {
  expect(getPaymentType(payment)).toBe(expectedType);
});
