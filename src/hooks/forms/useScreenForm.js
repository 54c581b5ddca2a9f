import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';

import {useValidatedForm} from './useValidatedForm';

/**
 * A form that fills a screen. It closes when `onSave` resolves a successful `WriteResult`, which
 * then goes to `onClosed`. A DiscardGuard, which FormScreen includes, handles any other exit.
 */
export const useScreenForm = ({onClosed, ...options}) => {
  const navigation = useNavigation();
  const isClosingRef = useRef(false);

  const closeForm = () => {
    isClosingRef.current = true;
    // An unchanged form can be left while it saves.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const form = useValidatedForm({
    ...options,
    onSaved: result => {
      closeForm();
      onClosed?.(result);
    },
  });

  const closeAfterWrite = async runWrite => {
    const {errorCode} = await runWrite();
    if (!errorCode) {
      closeForm();
    }
  };

  return {...form, closeAfterWrite, isClosing: () => isClosingRef.current};
};
