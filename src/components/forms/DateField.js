import Calendar from 'lucide-react-native/icons/calendar';
import {useEffect} from 'react';
import {Keyboard, Platform} from 'react-native';

import {useIsInert, useOverlays, usePlatform} from '~contexts/app';
import {getMaxEntryDate, toDateString, toLocalDate} from '~domain/dates';
import {formatDate} from '~formatting/dates';
import {formatList} from '~formatting/text';
import {useFormField} from '~hooks/forms/useFormField';
import {useToday} from '~hooks/useToday';
import {ar} from '~translations/ar';

import {Field} from './Field';
import {SelectionBox} from './SelectionBox';
import {Touchable} from '../base/Touchable';
import {DateWheelSheet} from '../sheets/DateWheelSheet';

/** `maxDate` is the last day that the picker offers; by default, the last that an entry may have. */
export const DateField = ({control, name, label, maxDate}) => {
  const {value, onChange, error, fieldRef} = useFormField({control, name});
  const {datePicker} = usePlatform();
  const {showSheet} = useOverlays();
  const isInert = useIsInert();
  const today = useToday();
  const text = value === today ? ar.dates.today(formatDate(value)) : formatDate(value);

  // Android's dialog is a separate window, which the lock screen cannot cover.
  useEffect(() => {
    if (isInert && Platform.OS === 'android') {
      datePicker.closeDialog();
    }
  }, [datePicker, isInert]);

  const pickDate = async () => {
    Keyboard.dismiss();
    const maximumDate = toLocalDate(maxDate ?? getMaxEntryDate(today));
    const range = {value: toLocalDate(value), maximumDate};
    const localDate = await (Platform.OS === 'android'
      ? datePicker.openDialog(range)
      : showSheet(DateWheelSheet, {title: label, ...range}));
    if (localDate) {
      onChange(toDateString(localDate));
    }
  };

  return (
    <Field ref={fieldRef} label={label} error={error}>
      <Touchable label={formatList(label, text)} onPress={pickDate}>
        <SelectionBox icon={Calendar} text={text} hasError={Boolean(error)} />
      </Touchable>
    </Field>
  );
};
