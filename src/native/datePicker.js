import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {Platform} from 'react-native';

// An NSLocale identifier. The Android dialog takes its locale from MainActivity.
const WHEEL_LOCALE = 'ar@calendar=gregorian;numbers=latn';

const Wheel = ({value, maximumDate, onChange, textColor, themeVariant}) => (
  <DateTimePicker
    mode="date"
    display="spinner"
    locale={WHEEL_LOCALE}
    value={value}
    maximumDate={maximumDate}
    onValueChange={(_event, date) => onChange(date)}
    textColor={textColor}
    themeVariant={themeVariant}
  />
);

export const datePicker = {
  /** Android only. Resolves the selected day at `value`'s time of day, or null if dismissed. */
  openDialog: ({value, maximumDate}) =>
    new Promise((resolve, reject) => {
      DateTimePickerAndroid.open({
        mode: 'date',
        value,
        maximumDate,
        onValueChange: (_event, date) => resolve(date),
        onDismiss: () => resolve(null),
        onError: reject,
      });
    }),

  /** Dismisses the dialog if it is open. Does nothing on iOS. */
  closeDialog: async () => {
    if (Platform.OS === 'android') {
      await DateTimePickerAndroid.dismiss('date');
    }
  },

  Wheel,
};
