import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useRootNavigation} from '~hooks/ui/useRootNavigation';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Absorbs the second tap of a double tap that closed a form, which would hit the screen below. */
export const DoubleTapGuard = () => {
  const rootNavigation = useRootNavigation();
  const [isBlocking, setIsBlocking] = useState(false);

  useEffect(() => {
    let routeCount = 1;
    let timeoutId;
    const removeListener = rootNavigation.addListener('state', ({data: {state}}) => {
      const nextRouteCount = state?.routes.length ?? 1;
      if (nextRouteCount < routeCount) {
        setIsBlocking(true);
        clearTimeout(timeoutId);
        timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
      }
      routeCount = nextRouteCount;
    });
    return () => {
      removeListener();
      clearTimeout(timeoutId);
    };
  }, [rootNavigation]);

  return isBlocking && <View style={styles.blocker} />;
};

const styles = StyleSheet.create({
  blocker: {position: 'absolute', inset: 0, pointerEvents: 'box-only'},
});
