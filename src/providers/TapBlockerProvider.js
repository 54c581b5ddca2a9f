import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {TapBlockerContext} from '~contexts/app';
import {DOUBLE_TAP_DISTANCE, DOUBLE_TAP_INTERVAL_MS} from '~hooks/ui/useDoubleTapGuard';

const TapBlocker = ({ref}) => {
  const [point, setPoint] = useState(null);
  useImperativeHandle(ref, () => ({coverPoint: setPoint}), []);

  useEffect(() => {
    if (point) {
      const timeoutId = setTimeout(() => setPoint(null), DOUBLE_TAP_INTERVAL_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [point]);

  return (
    point && (
      <View
        testID="tap-blocker"
        collapsable={false}
        style={[styles.blocker, {top: point.pageY - DOUBLE_TAP_DISTANCE}]}
      />
    )
  );
};

/**
 * A text input and Android's picker take their touches natively, where no handler can ignore one.
 * A transparent view therefore covers the height of each tap until a double tap would be over.
 */
export const TapBlockerProvider = ({children}) => {
  const blockerRef = useRef(null);
  return (
    <TapBlockerContext value={blockerRef}>
      {children}
      <TapBlocker ref={blockerRef} />
    </TapBlockerContext>
  );
};

const styles = StyleSheet.create({
  blocker: {position: 'absolute', start: 0, end: 0, height: 2 * DOUBLE_TAP_DISTANCE},
});
