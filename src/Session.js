import {useState} from 'react';
import {Provider as StoreProvider} from 'react-redux';

import {ErrorBoundary} from '~components/ErrorBoundary';
import {createStore} from '~redux/store';
import {Root} from '~routes/Root';
import {CrashScreen} from '~screens/start/CrashScreen';

/** Owns the store. A crash replaces it, so that the app starts again from the saved file, locked. */
export const Session = ({platform}) => {
  const [store, setStore] = useState(() => createStore(platform));

  const renderCrashScreen = reset => {
    const restartSession = status => {
      setStore(createStore(platform, status));
      reset();
    };
    return (
      <CrashScreen
        onRetry={() => restartSession('loading')}
        onRestore={() => restartSession('unreadable')}
      />
    );
  };

  return (
    <ErrorBoundary renderFallback={renderCrashScreen}>
      <StoreProvider store={store}>
        <Root />
      </StoreProvider>
    </ErrorBoundary>
  );
};
