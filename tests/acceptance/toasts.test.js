import {fireEvent} from '@testing-library/react-native';

import {buildLedger, buildPayment} from '~tests/support/factories';
import {openProject} from '~tests/support/flows';
import {queryAllByName, queryText} from '~tests/support/queries';
import {renderApp} from '~tests/support/renderApp';
import {press} from '~tests/support/user';

const deletePayments = async paymentCount => {
  const payments = Array.from({length: paymentCount}, (_, index) =>
    buildPayment({id: `payment-${index}`}),
  );
  await renderApp({ledger: buildLedger({payments})});
  await openProject();
  for (let index = 0; index < paymentCount; index += 1) {
    await press('نقدًا', 'حذف الدفعة', 'حذف الدفعة');
  }
};

test('three deletes in a row each keep their undo', async () => {
  await deletePayments(3);

  expect(queryAllByName('تراجع')).toHaveLength(3);
});

test('a tap on the text of a toast keeps its undo', async () => {
  await deletePayments(1);

  await fireEvent.press(queryText(/^حُذفت/));

  expect(queryAllByName('تراجع')).toHaveLength(1);
});
