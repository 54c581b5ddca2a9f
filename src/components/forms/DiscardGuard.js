import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect} from 'react';
import {useFormState} from 'react-hook-form';
import {Platform} from 'react-native';

import {useDiscardPrompt} from '~hooks/forms/useDiscardPrompt';

/** Asks before a changed form is left. It is a component so that `isDirty` renders only it. */
export const DiscardGuard = ({form}) => {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardPrompt();
  const {isDirty} = useFormState({control: form.control});

  // A prevented swipe makes the stack refocus the input, which opens the keyboard over the prompt.
  useEffect(() => {
    if (Platform.OS === 'ios' && isDirty) {
      navigation.setOptions({gestureEnabled: false});
      return () => navigation.setOptions({gestureEnabled: true});
    }
  }, [isDirty, navigation]);

  usePreventRemove(isDirty, async ({data: {action}}) => {
    if (form.isClosing() || (!form.isBusy() && (await confirmDiscard()))) {
      navigation.dispatch(action);
    }
  });

  return null;
};
