import {valibotResolver} from '@hookform/resolvers/valibot';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useForm} from 'react-hook-form';

import {waitForPaint} from '../ui/waitForPaint';

/**
 * `onSave(values, form)` gets the schema's output and resolves a `WriteResult`.
 * `submit` ignores taps during a save and after a finished one, while the form slides away.
 */
export const useValidatedForm = ({schema, defaultValues, onSave, onDirtyChange}) => {
  const form = useForm({resolver: valibotResolver(schema), defaultValues, mode: 'onTouched'});
  const isBusyRef = useRef(false);
  const {subscribe} = form;

  // A subscription, because reading `formState.isDirty` would render the whole form again.
  const reportDirty = useEffectEvent(({isDirty}) => onDirtyChange?.(isDirty));
  useEffect(
    () => subscribe({formState: {isDirty: true}, callback: state => reportDirty(state)}),
    [subscribe],
  );

  const submit = async () => {
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    let isFinished = false;
    await form.handleSubmit(async values => {
      // Lets the button show its spinner before a large ledger is serialized.
      await waitForPaint();
      isFinished = !(await onSave(values, form)).errorCode;
      if (!isFinished) {
        // Keeps `isSubmitSuccessful` false; the next submit clears a root error.
        form.setError('root', {type: 'not_saved'});
      }
    })();
    isBusyRef.current = isFinished;
  };

  const setChoice = (name, value) =>
    form.setValue(name, value, {shouldDirty: true, shouldValidate: true});

  return {control: form.control, setChoice, submit, isBusy: () => isBusyRef.current};
};
