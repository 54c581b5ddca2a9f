import {valibotResolver} from '@hookform/resolvers/valibot';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useForm} from 'react-hook-form';

import {useOverlays} from '~contexts/app';
import {logError} from '~services/logError';
import {ar} from '~translations/ar';

import {waitForPaint} from '../ui/waitForPaint';

/**
 * `onSave(values, form)` gets the schema's output and resolves a `WriteResult`. After a successful
 * one, `submit` calls `onSaved(result)` and ignores further taps, while the form slides away.
 * With `getNextValues(typedValues)`, `submitAndReset` saves and starts the form again instead.
 */
export const useValidatedForm = ({
  schema,
  defaultValues,
  getNextValues,
  onSave,
  onSaved,
  onDirtyChange,
}) => {
  const form = useForm({resolver: valibotResolver(schema), defaultValues, mode: 'onTouched'});
  const {showDialog} = useOverlays();
  const [resetCount, setResetCount] = useState(0);
  const isBusyRef = useRef(false);
  const {subscribe} = form;

  // A subscription, because reading `formState.isDirty` would render the whole form again.
  const reportDirty = useEffectEvent(({isDirty}) => onDirtyChange?.(isDirty));
  useEffect(
    () => subscribe({formState: {isDirty: true}, callback: state => reportDirty(state)}),
    [subscribe],
  );

  const saveValues = async (values, onSuccess) => {
    // Lets the button show its spinner before a large ledger is serialized.
    await waitForPaint();
    const result = await onSave(values, form);
    if (result.errorCode) {
      // Keeps `isSubmitSuccessful` false; the next submit clears a root error.
      form.setError('root', {type: 'not_saved'});
      return false;
    }
    onSuccess?.(result);
    return true;
  };

  /** Resolves true once the values are saved. The form then stays busy. */
  const validateAndSave = async onSuccess => {
    if (isBusyRef.current) {
      return false;
    }
    isBusyRef.current = true;
    let isSaved = false;
    try {
      await form.handleSubmit(async values => {
        isSaved = await saveValues(values, onSuccess);
      })();
    } catch (error) {
      logError('submitForm', error);
      const message = ar.errors.unexpected_error;
      showDialog({variant: 'error', title: ar.common.actionFailed, message});
    }
    isBusyRef.current = isSaved;
    return isSaved;
  };

  const submitAndReset = async () => {
    if (await validateAndSave()) {
      form.reset(getNextValues(form.getValues()));
      setResetCount(count => count + 1);
      isBusyRef.current = false;
    }
  };

  return {
    control: form.control,
    resetCount,
    submit: () => validateAndSave(onSaved),
    submitAndReset: getNextValues && submitAndReset,
    setChoice: (name, value) =>
      form.setValue(name, value, {shouldDirty: true, shouldValidate: true}),
    isBusy: () => isBusyRef.current,
  };
};
