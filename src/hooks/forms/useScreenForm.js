import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useFormState} from 'react-hook-form';

import {useDiscardPrompt} from './useDiscardPrompt';
import {useValidatedForm} from './useValidatedForm';

/**
 * A form that fills a screen. It closes when `onSave` resolves a truthy result, which then goes to
 * `onClosed`, and it asks before any other way out while it has changes.
 */
export const useScreenForm = ({onSave, onClosed, ...options}) => {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardPrompt();
  const isClosingRef = useRef(false);

  const close = () => {
    isClosingRef.current = true;
    navigation.goBack();
  };

  const form = useValidatedForm({
    ...options,
    onSave: async (values, formMethods) => {
      const result = await onSave(values, formMethods);
      if (result) {
        close();
        onClosed?.(result);
      }
      return result;
    },
  });
  const {isDirty, isSubmitting} = useFormState({control: form.control});

  const guardRemoval = useEffectEvent(async event => {
    if (isClosingRef.current || !(isDirty || isSubmitting)) {
      return;
    }
    event.preventDefault();
    if (!isSubmitting && (await confirmDiscard())) {
      close();
    }
  });
  useEffect(
    () => navigation.addListener('beforeRemove', event => guardRemoval(event)),
    [navigation],
  );

  return {...form, close, isDirty};
};
