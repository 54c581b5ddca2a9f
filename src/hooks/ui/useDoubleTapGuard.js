import {useContext, useId} from 'react';

import {TapBlockerContext} from '~contexts/app';

export const DOUBLE_TAP_INTERVAL_MS = 300;
export const DOUBLE_TAP_DISTANCE = 24;

// The last accepted tap on any control. A screen reader's tap has no `pageX` or `pageY`.
let lastTap = {};

/**
 * Returns `onPress`, guarded against the second tap of a double tap: on the same control, unless it
 * `isRepeatable`, or on whatever the first tap brought to the same point. Times come from the
 * events, so a slow render between the two taps does not separate them.
 */
export const useDoubleTapGuard = (onPress, isRepeatable) => {
  const controlId = useId();
  const blockerRef = useContext(TapBlockerContext);

  return event => {
    const {timeStamp, nativeEvent: {pageX, pageY} = {}} = event;
    const isWithinInterval = Math.abs(timeStamp - lastTap.timeStamp) < DOUBLE_TAP_INTERVAL_MS;
    const isSamePoint =
      Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < DOUBLE_TAP_DISTANCE;
    if (isWithinInterval && (controlId === lastTap.controlId ? !isRepeatable : isSamePoint)) {
      return;
    }
    lastTap = {controlId, timeStamp, pageX, pageY};
    if (!isRepeatable && pageY > 0) {
      blockerRef?.current.coverPoint({pageX, pageY});
    }
    onPress?.(event);
  };
};
