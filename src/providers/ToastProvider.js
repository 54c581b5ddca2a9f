import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Toast} from '~components/overlays/Toast';
import {ToastContext} from '~contexts/app';
import {SPACING} from '~theme/metrics';

// Keeps toasts above the tab bar and a form's save button.
const BOTTOM_OFFSET = 84;

const createToastActions = setToasts => {
  let lastId = 0;
  return {
    /**
     * `toast` is `{message, action, isTransient}`. It replaces the transient toasts on screen;
     * the others, which offer an undo, stay until their own timeout.
     */
    showToast: toast => {
      const id = ++lastId;
      const dismissToast = () => setToasts(all => all.filter(item => item.id !== id));
      setToasts(all => [
        ...all.filter(item => !item.isTransient),
        {isTransient: true, ...toast, id, dismissToast},
      ]);
    },
    clearTransientToasts: () => setToasts(all => all.filter(item => !item.isTransient)),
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
        {toasts.map(({id, message, action, isTransient, dismissToast}) => (
          <Toast
            key={id}
            message={message}
            action={action}
            isDismissible={isTransient}
            onDismiss={dismissToast}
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
