import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Toast} from '~components/overlays/Toast';
import {ToastContext} from '~contexts/app';
import {SPACING} from '~theme/metrics';

// Clears both the tab bar and a form's save button.
const BOTTOM_OFFSET = 84;

const createToastActions = setToasts => {
  let lastId = 0;
  return {
    /**
     * `toast` is `{message, action, isReplaceable}`. It replaces the replaceable toasts on screen;
     * the others, which offer an undo, stay until their own timeout.
     */
    showToast: toast => {
      const id = ++lastId;
      const dismiss = () => setToasts(all => all.filter(item => item.id !== id));
      setToasts(all => [
        ...all.filter(item => !item.isReplaceable),
        {isReplaceable: true, ...toast, id, dismiss},
      ]);
    },
    clearTransientToasts: () => setToasts(all => all.filter(item => !item.isReplaceable)),
    clearToasts: () => setToasts([]),
  };
};

export const ToastProvider = ({children}) => {
  const [toasts, setToasts] = useState([]);
  const [actions] = useState(() => createToastActions(setToasts));
  const insets = useSafeAreaInsets();

  return (
    <ToastContext value={actions}>
      {children}
      <View style={[styles.stack, {bottom: insets.bottom + BOTTOM_OFFSET}]}>
        {toasts.map(({id, message, action, isReplaceable, dismiss}) => (
          <Toast
            key={id}
            message={message}
            action={action}
            isDismissible={isReplaceable}
            onDismiss={dismiss}
          />
        ))}
      </View>
    </ToastContext>
  );
};

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    start: SPACING.lg,
    end: SPACING.lg,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
