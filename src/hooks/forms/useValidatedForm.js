import {valibotResolver} from '@hookform/resolvers/valibot';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useForm} from 'react-hook-form';

import {useOverlays} from '~contexts/app';
import {logError} from '~services/logError';
import {ar} from '~translations/ar';

import {waitForPaint} from '../ui/waitForPaint';

/**
 * @typedef {object} Form
 * @property {object} control React Hook Form's, for the fields.
 * @property {number} resetCount How many times `submitAndResetForm` has reset the fields.
 * @property {() => Promise<boolean>} submitForm Validates and saves. After a successful save it
 *   ignores further calls, since the form is closing.
 * @property {() => Promise<void>} [submitAndResetForm] Saves, then resets to `getNextValues`.
 * @property {(name: string, value: *) => void} setFieldValue Also validates the field.
 * @property {() => boolean} isBusy True during a save, and after a successful `submitForm`.
 * @property {(runWrite: Function) => Promise<void>} [closeAfterWrite] From `useScreenForm`: closes
 *   the screen, with no discard prompt, if `runWrite` resolves a successful `WriteResult`.
 * @property {() => boolean} [isClosing] From `useScreenForm`: true once the form closes itself.
 */

/**
 * `onSave(values, formMethods)` gets the schema's output and React Hook Form's methods, and
 * resolves a `WriteResult`. `submitForm` passes a successful one to `onSaved`. Only a form with
 * `getNextValues(typedValues)` has `submitAndResetForm`.
 * @returns {Form}
 */
export const useValidatedForm = ({
  schema,
  defaultValues,
  getNextValues,
  onSave,
  onSaved,
  onDirtyChange,
}) => {
  const formMethods = useForm({
    resolver: valibotResolver(schema),
    defaultValues,
    mode: 'onTouched',
  });
  const {showDialog} = useOverlays();
  const [resetCount, setResetCount] = useState(0);
  const isBusyRef = useRef(false);
  const {subscribe} = formMethods;

  // A subscription, because reading `formState.isDirty` would render the whole form again.
  const reportDirty = useEffectEvent(({isDirty}) => onDirtyChange?.(isDirty));
  useEffect(
    () => subscribe({formState: {isDirty: true}, callback: state => reportDirty(state)}),
    [subscribe],
  );

  const saveValues = async (values, onSuccess) => {
    // Lets the button show its spinner before a large ledger is serialized.
    await waitForPaint();
    const result = await onSave(values, formMethods);
    if (result.errorCode) {
      // Keeps `isSubmitSuccessful` false; the next submit clears a root error.
      formMethods.setError('root', {type: 'not_saved'});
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
      await formMethods.handleSubmit(async values => {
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

  const submitAndResetForm = async () => {
    if (await validateAndSave()) {
      formMethods.reset(getNextValues(formMethods.getValues()));
      setResetCount(count => count + 1);
      isBusyRef.current = false;
    }
  };

  return {
    control: formMethods.control,
    resetCount,
    submitForm: () => validateAndSave(onSaved),
    submitAndResetForm: getNextValues && submitAndResetForm,
    setFieldValue: (name, value) =>
      formMethods.setValue(name, value, {shouldDirty: true, shouldValidate: true}),
    isBusy: () => isBusyRef.current,
  };
};
