import {act, fireEvent, screen} from '@testing-library/react-native';

import {
  buildAdjustment,
  buildExpense,
  buildInstalment,
  buildPayment,
  buildProject,
} from '~tests/support/factories';
import {openLedgerProject} from '~tests/support/flows';
import {getByName, getFigure, getLabel, queryAllByName, queryText} from '~tests/support/queries';
import {readSavedLedger} from '~tests/support/renderApp';
import {advanceTime, press, tapElement} from '~tests/support/user';

const readProgress = async platform => (await readSavedLedger(platform)).projects[0].progress;

test("the client's name opens the client", async () => {
  await openLedgerProject();

  await press('مكتب الريان');

  expect(getByName('تعديل العميل')).toBeOnTheScreen();
});

test('the hero shows how much of the balance is fees paid for the client', async () => {
  await openLedgerProject({expenses: [buildExpense({isRecharged: true})]});

  expect(queryText('يشمل 2,000 ر.س رسومًا على حساب العميل')).toBeOnTheScreen();
});

describe('the due strip', () => {
  test('shows how late the oldest open instalment is', async () => {
    await openLedgerProject({instalments: [buildInstalment({dueDate: '2026-12-31'})]});

    expect(getLabel('المستحق الآن')).toBe('المستحق الآن، متأخر 10 أيام، 20,000 ر.س');
  });

  test("is lowered by the client's credit on another project", async () => {
    await openLedgerProject({
      projects: [
        buildProject({progress: 50}),
        buildProject({id: 'project-2', name: 'مسجد', contractValue: 10_000_00}),
      ],
      payments: [buildPayment({projectId: 'project-2'})],
    });

    expect(getFigure('أعمال منجزة لم تُحصَّل')).toBe('30,000 ر.س');
  });
});

describe('the menu', () => {
  test('has no refund until something is paid', async () => {
    await openLedgerProject();

    await press('المزيد');

    expect(queryAllByName('ردّ مبلغ')).toEqual([]);
  });

  test('counts every record that a delete removes', async () => {
    await openLedgerProject({
      payments: [buildPayment({receiptNumber: 7})],
      expenses: [buildExpense()],
      adjustments: [buildAdjustment()],
      instalments: [buildInstalment(), buildInstalment({id: 'second'})],
    });

    await press('المزيد', 'حذف المشروع');

    expect(queryText(/^ستُحذف معه/)).toHaveTextContent(
      'ستُحذف معه دفعة واحدة ومصروف واحد وتعديل واحد على العقد وجدول الدفعات (دفعتان). صدر له سند قبض واحد، ولا يُستخدم رقم سند مرة أخرى.',
    );
  });
});

describe('the progress bar', () => {
  // The track spans the page from x = 100 to x = 300, and 0% is at its right end.
  const touchAt = (pageX, pageY = 400) => ({nativeEvent: {pageX, pageY, locationX: pageX - 100}});

  const touchTrack = async pageX => {
    const track = screen.getByTestId('progress-track');
    await fireEvent(track, 'layout', {nativeEvent: {layout: {width: 200}}});
    track.props.onStartShouldSetResponderCapture(touchAt(pageX));
    return track;
  };

  const dragTrack = async (pageX, endHandler) => {
    const track = await touchTrack(290);
    await act(() => track.props.onResponderMove(touchAt(pageX)));
    await act(() => {
      track.props[endHandler](touchAt(pageX));
    });
    await advanceTime();
  };

  test('is set in two taps', async () => {
    const platform = await openLedgerProject();

    await press('تغيير نسبة الإنجاز', '75%');

    expect(await readProgress(platform)).toBe(75);
  });

  test('is set by a tap on the slider in its sheet', async () => {
    const platform = await openLedgerProject();
    await press('شريط الإنجاز');

    await touchTrack(220);
    await tapElement(getByName('شريط الإنجاز'), {pageX: 220, pageY: 700});
    await advanceTime();

    expect(await readProgress(platform)).toBe(40);
  });

  test.each([
    [178, 60],
    [20, 100],
  ])('dragged leftwards to x = %i saves %i%%', async (pageX, expectedProgress) => {
    const platform = await openLedgerProject();

    await dragTrack(pageX, 'onResponderRelease');

    expect(await readProgress(platform)).toBe(expectedProgress);
  });

  test('returns to the saved value when a drag is interrupted', async () => {
    await openLedgerProject();

    await dragTrack(180, 'onResponderTerminate');

    expect(queryText('60%')).toBeNull();
  });

  test('leaves a vertical drag to the scroll view', async () => {
    await openLedgerProject();

    const {onMoveShouldSetResponderCapture: claimsDrag} = (await touchTrack(200)).props;

    expect([claimsDrag(touchAt(190, 420)), claimsDrag(touchAt(180, 404))]).toEqual([false, true]);
  });

  test("steps with a screen reader's increment", async () => {
    const platform = await openLedgerProject();

    await act(() => {
      getByName('شريط الإنجاز').props.onAccessibilityAction({
        nativeEvent: {actionName: 'increment'},
      });
    });
    await advanceTime();

    expect(await readProgress(platform)).toBe(5);
  });

  test('is undone from its toast', async () => {
    const platform = await openLedgerProject();

    await press('تغيير نسبة الإنجاز', '75%', 'تراجع');

    expect(await readProgress(platform)).toBe(0);
  });
});
