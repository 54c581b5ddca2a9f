import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';

import {SaveErrorBanner} from '~components/overlays/SaveErrorBanner';
import {useSaveError} from '~hooks/useSession';

import {OverlayProvider} from './OverlayProvider';
import {ToastProvider} from './ToastProvider';

/** Hosts the overlays, and lifts every screen and sheet above the keyboard in one place. */
export const AppShell = ({children}) => {
  const insets = useSafeAreaInsets();
  const {hasSaveError, dismissSaveError} = useSaveError();
  return (
    // The negative offset lets the keyboard cover the bottom inset that footers add.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}>
      {hasSaveError && <SaveErrorBanner onDismiss={dismissSaveError} />}
      <View style={styles.fill}>
        {/* The banner takes over the top inset, so the screen moves down and stays usable. */}
        <SafeAreaInsetsContext value={hasSaveError ? {...insets, top: 0} : insets}>
          <OverlayProvider>
            <ToastProvider>{children}</ToastProvider>
          </OverlayProvider>
        </SafeAreaInsetsContext>
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});
