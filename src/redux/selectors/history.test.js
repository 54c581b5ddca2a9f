import {
  buildClient,
  buildExpense,
  buildLedger,
  buildPayment,
  buildProject,
  buildState,
} from '~tests/support/factories';

import {selectExpenseHistory, selectPaymentHistory} from './history';

const state = buildState(
  buildLedger({
    clients: [buildClient(), buildClient({id: 'client-2', name: 'عبد الله الأحمد'})],
    projects: [buildProject(), buildProject({id: 'mosque', name: 'مسجد', clientId: 'client-2'})],
    payments: [
      buildPayment({id: 'cash', amount: 64_400_00, note: 'دفعة الرخصة', receiptNumber: 17}),
      buildPayment({id: 'cheque', amount: 1_250_50, method: 'cheque', chequeNumber: '005521'}),
      buildPayment({id: 'refund', amount: 4_600_00, type: 'refund', projectId: 'mosque'}),
    ],
    expenses: [
      buildExpense({id: 'print', description: 'مخططات الرخصة', payee: 'Copy Center'}),
      buildExpense({id: 'trip', amount: 350_00, categoryId: 'transport', projectId: 'mosque'}),
      buildExpense({id: 'rent', amount: 17_250_00, projectId: null}),
    ],
  }),
);

const listIds = ({rows}) => rows.map(row => row.entry.id);

describe('searching payments', () => {
  test.each([
    ['a client', 'عبدالله الاحمد', ['refund']],
    ['a project', 'مسجد', ['refund']],
    ['a note', 'رخصه', ['cash']],
    ['a cheque number', '005521', ['cheque']],
    ['a cheque number without its zeros', 'شيك ٥٥٢١', ['cheque']],
    ['a receipt number', '0017', ['cash']],
    ['a receipt number without its zeros', 'سند 17', ['cash']],
    ['a client and an amount', 'الريان 64,400', ['cash']],
    ['words of different entries', 'مسجد 64,400', []],
    ['a refund as it is shown', '-4,600', ['refund']],
    ['the middle of an amount', '440', []],
    ['only spaces', '  ', ['refund', 'cheque', 'cash']],
  ])('by %s', (_description, query, expectedIds) => {
    expect(listIds(selectPaymentHistory(state, {}, query))).toEqual(expectedIds);
  });

  test.each([
    '64400',
    '64,400',
    '64 400',
    '٦٤٬٤٠٠',
    '64400.00',
    '64,400 ر.س',
    '64400 ريال',
    'SAR 64,400',
    '64,4',
    '64,',
  ])('by an amount typed as "%s"', query => {
    expect(listIds(selectPaymentHistory(state, {}, query))).toEqual(['cash']);
  });

  test.each(['1250.5', '1,250.50', '١٢٥٠٫٥', '1.250,50', '1250'])(
    'by an amount with decimals typed as "%s"',
    query => {
      expect(listIds(selectPaymentHistory(state, {}, query))).toEqual(['cheque']);
    },
  );
});

describe('searching expenses', () => {
  test.each([
    ['a client', 'عبد الله', ['trip']],
    ['a project', 'الياسمين', ['print']],
    ['a description', 'مخططات', ['print']],
    ['a payee', 'copy', ['print']],
    ['a category', 'نقل', ['trip']],
    ['the office', 'مصروفات المكتب', ['rent']],
    ['an amount', '١٧٢٥٠', ['rent']],
  ])('by %s', (_description, query, expectedIds) => {
    expect(listIds(selectExpenseHistory(state, {}, query))).toEqual(expectedIds);
  });
});

test('a history reads no search text until there is a query', () => {
  const readNote = jest.fn();
  const payment = Object.defineProperty(buildPayment(), 'note', {get: readNote});

  selectPaymentHistory(buildState(buildLedger({payments: [payment]})), {}, '');

  expect(readNote).not.toHaveBeenCalled();
});
