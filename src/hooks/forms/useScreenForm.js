import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';

import {useValidatedForm} from './useValidatedForm';

/**
 * A form that fills a screen. It closes when `onSave` resolves a successful `WriteResult`, which
 * then goes to `onClosed`. A DiscardGuard, which FormScreen includes, covers any other way out.
 */
export const useScreenForm = ({onClosed, ...options}) => {
  const navigation = useNavigation();
  const isClosingRef = useRef(false);

  const close = () => {
    isClosingRef.current = true;
    // An unchanged form can be left while it saves.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const form = useValidatedForm({
    ...options,
    onSaved: result => {
      close();
      onClosed?.(result);
    },
  });

  return {...form, close, isClosing: () => isClosingRef.current};
};
