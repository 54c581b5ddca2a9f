import {useState} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';

import {ErrorBoundary} from '~components/ErrorBoundary';
import {PlatformContext} from '~providers/contexts';
import {MotionProvider} from '~providers/MotionProvider';
import {ThemeProvider} from '~providers/ThemeProvider';
import {createStore} from '~redux/store';
import {Root} from '~routes/Root';
import {CrashScreen} from '~screens/start/CrashScreen';

/** Owns the store, so that a retry after a crash starts again from the saved file, locked. */
const Session = ({platform}) => {
  const [store] = useState(() => createStore(platform));
  return (
    <StoreProvider store={store}>
      <Root />
    </StoreProvider>
  );
};

/** `platform` holds the phone's services; docs/architecture.md lists them. */
const App = ({platform}) => (
  <PlatformContext value={platform}>
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <MotionProvider>
            <StatusBar barStyle="light-content" />
            <ErrorBoundary Fallback={CrashScreen}>
              <Session platform={platform} />
            </ErrorBoundary>
          </MotionProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  </PlatformContext>
);

export default App;
