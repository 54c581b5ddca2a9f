import '../../tests/native/mocks/install';

import {fireEvent, render, screen} from '@testing-library/react-native';

import {datePicker} from './datePicker';
import {
  cancelDateDialog,
  confirmDateDialog,
  dateDialog,
  failDateDialog,
} from '../../tests/native/mocks/dateTimePicker';
import {describeOnPlatform} from '../../tests/native/platformTests';

const value = new Date(2027, 0, 10, 12);
const maximumDate = new Date(2028, 0, 10, 12);
const selectedDate = new Date(2027, 2, 5, 12);

test('closeDialog logs no warning when no dialog is open', async () => {
  const warn = jest.spyOn(console, 'warn');
  await datePicker.closeDialog();

  expect(warn).not.toHaveBeenCalled();
  warn.mockRestore();
});

describeOnPlatform('android', () => {
  test('openDialog opens a date dialog with value and maximumDate', () => {
    datePicker.openDialog({value, maximumDate});

    expect(dateDialog.options).toMatchObject({mode: 'date', value, maximumDate});
  });

  test('openDialog resolves the confirmed date', async () => {
    const result = datePicker.openDialog({value, maximumDate});
    confirmDateDialog(selectedDate);

    expect(await result).toEqual(selectedDate);
  });

  test('openDialog resolves null on cancellation', async () => {
    const result = datePicker.openDialog({value, maximumDate});
    cancelDateDialog();

    expect(await result).toBeNull();
  });

  test('openDialog rejects when the dialog fails to open', async () => {
    const result = datePicker.openDialog({value, maximumDate});
    failDateDialog();

    await expect(result).rejects.toMatchObject({code: 'E_NO_ACTIVITY'});
  });

  test('closeDialog resolves the pending openDialog with null', async () => {
    const result = datePicker.openDialog({value, maximumDate});
    await datePicker.closeDialog();

    expect(await result).toBeNull();
  });
});

describeOnPlatform('ios', () => {
  const renderWheel = async props => {
    await render(<datePicker.Wheel value={value} maximumDate={maximumDate} {...props} />);
    return screen.getByTestId('date-wheel');
  };

  test('Wheel requests an Arabic Gregorian spinner with Western digits', async () => {
    const wheel = await renderWheel();

    expect(wheel.props).toMatchObject({
      display: 'spinner',
      locale: 'ar@calendar=gregorian;numbers=latn',
    });
  });

  test('Wheel forwards its dates and theme', async () => {
    const themeProps = {textColor: '#F1F5F9', themeVariant: 'dark'};
    const wheel = await renderWheel(themeProps);

    expect(wheel.props).toMatchObject({value, maximumDate, ...themeProps});
  });

  test('Wheel calls onChange with the date alone', async () => {
    const onChange = jest.fn();
    await fireEvent(await renderWheel({onChange}), 'valueChange', {nativeEvent: {}}, selectedDate);

    expect(onChange.mock.calls).toEqual([[selectedDate]]);
  });
});
