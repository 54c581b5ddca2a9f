import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {useFormField} from '~hooks/forms/useFormField';
import {SPACING} from '~theme/metrics';

import {Field} from './Field';
import {FieldBox} from './FieldBox';
import {Input} from './Input';

/**
 * `formatOnBlur` tidies the text when the field loses focus, and `children` sit at the end of the
 * box. There is no `maxLength`, which would cut pasted text silently; the schema reports the limit.
 */
export const TextField = ({
  control,
  name,
  label,
  isOptional,
  icon,
  footer,
  formatOnBlur,
  style,
  children,
  ...inputProps
}) => {
  const {value, onChange, onBlur, error, fieldRef, inputRef} = useFormField({control, name});
  const [isFocused, setIsFocused] = useState(false);

  const handleBlur = () => {
    setIsFocused(false);
    if (formatOnBlur && formatOnBlur(value) !== value) {
      onChange(formatOnBlur(value));
    }
    onBlur();
  };

  return (
    <Field ref={fieldRef} label={label} isOptional={isOptional} error={error} footer={footer}>
      <FieldBox icon={icon} isFocused={isFocused} hasError={Boolean(error)}>
        <Input
          ref={inputRef}
          label={label}
          value={value}
          style={[inputProps.multiline && styles.multiline, style]}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {children}
      </FieldBox>
    </Field>
  );
};

const styles = StyleSheet.create({
  multiline: {
    minHeight: 88,
    maxHeight: 200,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
  },
});
