import {useDeferredValue, useEffect, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {InertContext} from '~contexts/app';
import {useLockState} from '~hooks/useLock';
import {LockScreen} from '~screens/lock/LockScreen';
import {SplashScreen} from '~screens/start/SplashScreen';

/**
 * Mounts the app at the first unlock. After that it stays mounted under the lock screen, so that a
 * half-filled form survives, but it cannot be seen, touched or read by a screen reader.
 */
export const LockGate = ({children}) => {
  const {isLocked: isSessionLocked, isCovered} = useLockState();
  // Locking is immediate. Unlocking is deferred, so the lock screen responds while the app renders.
  const wasSessionLocked = useDeferredValue(isSessionLocked);
  const isLocked = isSessionLocked || wasSessionLocked;
  const [hasUnlocked, setHasUnlocked] = useState(false);
  if (!isLocked && !hasUnlocked) {
    setHasUnlocked(true);
  }
  const isHidden = isLocked || isCovered;

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);

  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.fill, isHidden && styles.hidden]}>
        <InertContext value={isLocked}>{hasUnlocked && children}</InertContext>
      </View>
      {/* The key clears the typed digits when the user leaves the app. */}
      {isHidden && (isLocked ? <LockScreen key={isCovered} /> : <SplashScreen />)}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  hidden: {opacity: 0, pointerEvents: 'none'},
});
