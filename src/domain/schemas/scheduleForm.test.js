import {createFormParser} from '~tests/support/formSchemas';

import {createScheduleRowSchema, scheduleFormSchema} from './scheduleForm';

const TODAY = '2027-01-10';

describe('a schedule row', () => {
  const {readForm, readIssue} = createFormParser(createScheduleRowSchema(TODAY), {
    name: 'دفعة',
    unit: 'percent',
    amount: '500',
    percent: '١٢٫٥٪',
    timing: 'date',
    dueDate: TODAY,
  });

  test('in percent ignores its amount', () => {
    expect(readForm()).toEqual({name: 'دفعة', amount: null, percent: 12_50, dueDate: TODAY});
  });

  test('with an amount ignores its percentage', () => {
    expect(readForm({unit: 'amount'})).toMatchObject({amount: 500_00, percent: null});
  });

  test('due on delivery ignores its date', () => {
    expect(readForm({timing: 'delivery'}).dueDate).toBeNull();
  });

  test.each([
    ['percent', '0', 'invalid_percent'],
    ['percent', '100.01', 'invalid_percent'],
    ['dueDate', '2037-01-11', 'due_date_too_late'],
  ])('rejects %s %j as %s', (field, text, expectedCode) => {
    expect(readIssue({[field]: text})).toEqual([field, expectedCode]);
  });
});

describe('the monthly template', () => {
  const {readForm, readIssue} = createFormParser(scheduleFormSchema, {
    template: 'monthly',
    amount: '500',
    monthCount: '١٢',
    firstDate: TODAY,
  });

  test('reads its amount, month count and first date', () => {
    expect(readForm()).toEqual({amount: 500_00, monthCount: 12, firstDate: TODAY});
  });

  test('reads a blank amount as null', () => {
    expect(readForm({amount: ' '}).amount).toBeNull();
  });

  test.each(['0', '121', '1e1'])('rejects the month count %j', monthCount => {
    expect(readIssue({monthCount})).toEqual(['monthCount', 'invalid_month_count']);
  });

  test('does not block another template', () => {
    expect(readForm({template: 'custom', monthCount: ''})).toEqual({});
  });
});
