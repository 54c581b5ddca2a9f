import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {Platform} from 'react-native';

import {useDiscardPrompt} from './useDiscardPrompt';
import {useValidatedForm} from './useValidatedForm';

/**
 * A form that fills a screen. It closes when `onSave` resolves a successful `WriteResult`, which
 * then goes to `onClosed`, and it asks before any other way out while it has changes.
 */
export const useScreenForm = ({onClosed, ...options}) => {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardPrompt();
  const [isDirty, setIsDirty] = useState(false);
  const isClosingRef = useRef(false);

  const close = () => {
    isClosingRef.current = true;
    // An unchanged form can be left while it saves.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const handleDirtyChange = isNowDirty => {
    // A prevented swipe makes the stack refocus the input, which opens the keyboard over the prompt.
    if (Platform.OS === 'ios' && isNowDirty !== isDirty) {
      navigation.setOptions({gestureEnabled: !isNowDirty});
    }
    setIsDirty(isNowDirty);
  };

  const form = useValidatedForm({
    ...options,
    onDirtyChange: handleDirtyChange,
    onSaved: result => {
      close();
      onClosed?.(result);
    },
  });

  usePreventRemove(isDirty, async ({data: {action}}) => {
    if (isClosingRef.current || (!form.isBusy() && (await confirmDiscard()))) {
      navigation.dispatch(action);
    }
  });

  return {...form, close};
};
