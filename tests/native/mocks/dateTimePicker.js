// Follows DateTimePickerAndroid.android.js and datetimepicker.ios.js in
// @react-native-community/datetimepicker.
import {Platform, View} from 'react-native';

import {createNativeError} from './nativeError';

/** `options` holds the argument of `DateTimePickerAndroid.open` while the dialog is open. */
export const dateDialog = {options: null};

export const resetDateDialog = () => {
  dateDialog.options = null;
};

const closeDateDialog = () => {
  const {options} = dateDialog;
  resetDateDialog();
  return options;
};

export const confirmDateDialog = date =>
  closeDateDialog().onValueChange({nativeEvent: {timestamp: date.getTime()}}, date);

export const cancelDateDialog = () => closeDateDialog().onDismiss();

export const failDateDialog = () =>
  closeDateDialog().onError(createNativeError('E_NO_ACTIVITY', 'Not attached to an Activity'));

const warnUnsupported = () => console.warn('DateTimePickerAndroid is not supported on: ios');

/** Select a date with `fireEvent(getByTestId('date-wheel'), 'valueChange', event, date)`. */
const DateTimePicker = props => <View testID="date-wheel" {...props} />;

export const library = {
  __esModule: true,
  default: DateTimePicker,
  DateTimePickerAndroid: Platform.select({
    ios: {open: warnUnsupported, dismiss: warnUnsupported},
    android: {
      open: options => {
        dateDialog.options = options;
      },
      dismiss: async mode => {
        const isOpen = dateDialog.options?.mode === mode;
        if (isOpen) {
          cancelDateDialog();
        }
        return isOpen;
      },
    },
  }),
};
