import {DASHBOARD_LABEL, getInput, queryText} from '~tests/support/queries';
import {readSavedLedger, renderApp} from '~tests/support/renderApp';
import {press, type} from '~tests/support/user';

const saveWithException = async () => {
  const platform = await renderApp();
  await press('إضافة دفعة');
  await type('المبلغ', '750');
  jest.spyOn(platform.crypto, 'createUuid').mockImplementationOnce(() => {
    throw new Error('Injected failure in createUuid');
  });
  await press('حفظ الدفعة');
  return platform;
};

describe('a form whose save throws', () => {
  test('shows an error', async () => {
    await saveWithException();

    expect(queryText('تعذّر إتمام العملية')).toBeOnTheScreen();
  });

  test('logs the error', async () => {
    await saveWithException();

    expect(console.warn.mock.calls.join()).toContain('submitForm');
  });

  test('keeps its input', async () => {
    await saveWithException();

    await press('حسنًا');

    expect(getInput('المبلغ')).toHaveDisplayValue('750');
  });

  test('can be saved again', async () => {
    const platform = await saveWithException();

    await press('حسنًا', 'حفظ الدفعة');

    expect((await readSavedLedger(platform)).payments).toHaveLength(1);
  });

  test('can be left', async () => {
    await saveWithException();

    await press('حسنًا', 'رجوع', 'تجاهل');

    expect(queryText(DASHBOARD_LABEL)).toBeOnTheScreen();
  });
});
