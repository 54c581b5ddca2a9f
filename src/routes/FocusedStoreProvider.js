import {useState} from 'react';
import {Provider, useStore} from 'react-redux';

/** The same store, which notifies its subscribers only while the screen has focus. */
const createFocusedStore = (store, navigation) => ({
  ...store,
  subscribe: listener => {
    const unsubscribers = [
      store.subscribe(() => navigation.isFocused() && listener()),
      navigation.addListener('focus', listener),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  },
});

/** Keeps a covered screen from rendering on every write. It updates when it regains focus. */
const FocusedStoreProvider = ({navigation, children}) => {
  const store = useStore();
  const [focusedStore] = useState(() => createFocusedStore(store, navigation));
  return <Provider store={focusedStore}>{children}</Provider>;
};

export const renderScreenLayout = ({navigation, children}) => (
  <FocusedStoreProvider navigation={navigation}>{children}</FocusedStoreProvider>
);
