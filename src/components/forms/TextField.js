import {StyleSheet} from 'react-native';

import {useFormField} from '~hooks/forms/useFormField';
import {SPACING} from '~theme/metrics';

import {Field} from './Field';
import {InputBox} from './InputBox';

const WRAPPING_PROPS = {multiline: true, submitBehavior: 'blurAndSubmit', returnKeyType: 'done'};

/**
 * With `isWrapping`, the field starts one line tall and grows with its text. There is no
 * `maxLength`, which would cut pasted text silently; the schema reports the limit.
 */
export const TextField = ({
  control,
  name,
  label,
  isOptional,
  isWrapping = false,
  footer,
  style,
  ...inputProps
}) => {
  const {value, onChange, onBlur, error, fieldRef, inputRef} = useFormField({control, name});
  return (
    <Field ref={fieldRef} label={label} isOptional={isOptional} error={error} footer={footer}>
      <InputBox
        ref={inputRef}
        label={label}
        value={value}
        hasError={Boolean(error)}
        style={[isWrapping && styles.wrapping, inputProps.multiline && styles.multiline, style]}
        onChangeText={onChange}
        onBlur={onBlur}
        {...(isWrapping && WRAPPING_PROPS)}
        {...inputProps}
      />
    </Field>
  );
};

const styles = StyleSheet.create({
  wrapping: {maxHeight: 200, paddingTop: SPACING.md + 2, paddingBottom: SPACING.md + 2},
  multiline: {
    minHeight: 88,
    maxHeight: 200,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
});
