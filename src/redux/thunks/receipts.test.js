import {buildLedger, buildPayment} from '~tests/support/factories';
import {createSeededPlatform} from '~tests/support/renderApp';

import {createStore} from '../store';
import {commitReceipt} from './receipts';
import {openLedger} from './session';

const PAYMENTS = ['payment', 'refund'].map(type => buildPayment({id: type, type}));

const openStore = async (settings, flagStorage) => {
  const platform = await createSeededPlatform({
    ledger: buildLedger({settings, payments: PAYMENTS}),
  });
  platform.flagStorage = flagStorage ?? platform.flagStorage;
  const {dispatch} = createStore(platform);
  await dispatch(openLedger());
  return {dispatch, flagStorage: platform.flagStorage};
};

test.each(['payment', 'refund'])(
  'an earlier ledger does not repeat the number of a %s',
  async id => {
    const first = await openStore();
    await first.dispatch(commitReceipt(id));
    const second = await openStore({}, first.flagStorage);

    const {ledger} = await second.dispatch(commitReceipt(id));

    expect(ledger.payments.find(payment => payment.id === id).receiptNumber).toBe(2);
  },
);

test('an exhausted series is refused with its own error code', async () => {
  const {dispatch} = await openStore({lastReceiptNumber: 999_999_999});

  expect(await dispatch(commitReceipt('payment'))).toEqual({
    errorCode: 'receipt_numbers_exhausted',
  });
});
