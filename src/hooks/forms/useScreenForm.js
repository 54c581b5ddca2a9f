import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {Platform} from 'react-native';

import {useDiscardPrompt} from './useDiscardPrompt';
import {useValidatedForm} from './useValidatedForm';

/**
 * A form that fills a screen. It closes when `onSave` resolves a successful `WriteResult`, which
 * then goes to `onClosed`, and it asks before any other way out while it has changes.
 */
export const useScreenForm = ({onSave, onClosed, ...options}) => {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardPrompt();
  const isClosingRef = useRef(false);
  const isDirtyRef = useRef(false);

  const close = () => {
    isClosingRef.current = true;
    navigation.goBack();
  };

  const handleDirtyChange = isDirty => {
    // A prevented swipe makes the stack refocus the input, which opens the keyboard over the prompt.
    if (Platform.OS === 'ios' && isDirty !== isDirtyRef.current) {
      navigation.setOptions({gestureEnabled: !isDirty});
    }
    isDirtyRef.current = isDirty;
  };

  const form = useValidatedForm({
    ...options,
    onDirtyChange: handleDirtyChange,
    onSave: async (values, formMethods) => {
      const result = await onSave(values, formMethods);
      if (!result.errorCode) {
        close();
        onClosed?.(result);
      }
      return result;
    },
  });

  const guardRemoval = useEffectEvent(async event => {
    if (isClosingRef.current || !(isDirtyRef.current || form.isBusy())) {
      return;
    }
    event.preventDefault();
    if (!form.isBusy() && (await confirmDiscard())) {
      close();
    }
  });
  useEffect(
    () => navigation.addListener('beforeRemove', event => guardRemoval(event)),
    [navigation],
  );

  return {...form, close};
};
