import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {Keyboard, Platform, StyleSheet, View} from 'react-native';

import {useIsInert, useOverlays} from '~contexts/app';
import {formatList} from '~formatting/text';
import {useFormField} from '~hooks/forms/useFormField';

import {Field} from './Field';
import {SelectionBox} from './SelectionBox';
import {Touchable} from '../base/Touchable';
import {MAX_PICKER_OPTIONS, OptionListSheet} from '../sheets/OptionListSheet';
import {WheelSheet} from '../sheets/WheelSheet';

const getOptionLabel = ({label, description}) => formatList(label, description);

/** The opaque box covers the native picker and passes taps to it, which opens its dialog. */
const DialogPicker = ({label, options, value, onChange, box}) => {
  const isInert = useIsInert();
  const [isOpen, setIsOpen] = useState(false);
  const handleOpen = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  return (
    <View>
      {/* Unmounting closes the dialog, which would otherwise stay above the lock screen. */}
      {!isInert && (
        <Picker
          mode="dialog"
          prompt={label}
          accessibilityLabel={formatList(label, box.text, box.description)}
          selectedValue={value}
          style={styles.picker}
          onFocus={handleOpen}
          onBlur={() => setIsOpen(false)}
          onValueChange={nextValue => nextValue && onChange(nextValue)}>
          {/* The native picker works by index, so this item stays after a choice is made. */}
          {box.placeholder && <Picker.Item value="" label={box.placeholder} enabled={false} />}
          {options.map(option => (
            <Picker.Item key={option.value} value={option.value} label={getOptionLabel(option)} />
          ))}
        </Picker>
      )}
      <View aria-hidden style={styles.cover}>
        <SelectionBox {...box} isFocused={isOpen} />
      </View>
    </View>
  );
};

/**
 * `options` is a list of `{value, label, description}`. The field opens a dialog on Android, a
 * wheel on iOS, and a searchable list when there are many options. With none, it calls `onAdd`.
 * Other props are Field's.
 */
export const PickerField = ({control, name, label, icon, placeholder, options, ...fieldProps}) => {
  const {value, onChange, error, fieldRef} = useFormField({control, name});
  const {showSheet} = useOverlays();
  const {label: text, description} = options.find(option => option.value === value) ?? {};
  const box = {icon, text, description, placeholder, hasError: Boolean(error)};
  const isLongList = options.length > MAX_PICKER_OPTIONS;

  const openSheet = async () => {
    const nextValue = isLongList
      ? await showSheet(OptionListSheet, {title: label, options, value})
      : await showSheet(WheelSheet, {title: label, options, value, getOptionLabel});
    if (nextValue) {
      onChange(nextValue);
    }
  };

  return (
    <Field ref={fieldRef} label={label} error={error} {...fieldProps}>
      {isLongList || options.length === 0 || Platform.OS === 'ios' ? (
        <Touchable
          role="combobox"
          label={formatList(label, text, description)}
          onPress={options.length === 0 ? fieldProps.onAdd : openSheet}>
          <SelectionBox {...box} />
        </Touchable>
      ) : (
        <DialogPicker label={label} options={options} value={value} onChange={onChange} box={box} />
      )}
    </Field>
  );
};

const styles = StyleSheet.create({
  cover: {pointerEvents: 'none'},
  // Hides the picker's corners. An opacity of 0 would also hide it from TalkBack.
  picker: {position: 'absolute', top: 0, start: 0, width: '100%', height: '100%', opacity: 0.011},
});
