import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {PlatformContext} from '~contexts/app';
import {MotionProvider} from '~contexts/motion';
import {ThemeProvider} from '~contexts/theme';
import {TapBlockerProvider} from '~providers/TapBlockerProvider';

import {Session} from './Session';

/** `platform` holds the phone's services; docs/architecture.md lists them. */
const App = ({platform}) => (
  <PlatformContext value={platform}>
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <MotionProvider>
            <StatusBar barStyle="light-content" />
            <TapBlockerProvider>
              <Session platform={platform} />
            </TapBlockerProvider>
          </MotionProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  </PlatformContext>
);

export default App;
