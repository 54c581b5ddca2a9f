import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {OverlayProvider} from '~providers/OverlayProvider';
import {ToastProvider} from '~providers/ToastProvider';

import {SaveErrorBanner} from '../overlays/SaveErrorBanner';

/** Hosts the overlays, and lifts every screen and sheet above the keyboard in one place. */
export const AppShell = ({children}) => {
  const insets = useSafeAreaInsets();
  return (
    // The negative offset lets the keyboard cover the bottom inset that footers add.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}>
      <View style={styles.fill}>
        <OverlayProvider>
          <ToastProvider>{children}</ToastProvider>
        </OverlayProvider>
        <SaveErrorBanner />
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});
