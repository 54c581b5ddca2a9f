import {createContext, useContext, useEffect, useRef} from 'react';
import {useController} from 'react-hook-form';

import {formatError} from '~formatting/errors';

/** A function that scrolls the form to a field's view. A form in a sheet needs none. */
export const FieldScrollContext = createContext(null);

/** Connects a field to its form, which scrolls to the first invalid field and focuses it. */
export const useFormField = ({control, name}) => {
  const {field, fieldState} = useController({control, name});
  const scrollToField = useContext(FieldScrollContext);
  const fieldRef = useRef(null);
  const inputRef = useRef(null);
  const registerField = field.ref;

  useEffect(() => {
    registerField({
      focus: () => {
        scrollToField?.(fieldRef.current);
        inputRef.current?.focus();
      },
    });
  }, [registerField, scrollToField]);

  return {
    value: field.value,
    onChange: field.onChange,
    // An empty field is not an error until the user saves.
    onBlur: () => field.value !== '' && field.onBlur(),
    error: fieldState.error && formatError(fieldState.error.message),
    fieldRef,
    inputRef,
  };
};
