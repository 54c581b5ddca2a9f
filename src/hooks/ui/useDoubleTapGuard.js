import {useId} from 'react';

const MAX_INTERVAL_MS = 300;
const MAX_DISTANCE = 24;

// The last accepted tap on any control. A screen reader's tap has no `pageX` or `pageY`.
let lastTap = {};

/**
 * Returns `onPress`, guarded against the second tap of a double tap: on the same control, unless it
 * `isRepeatable`, or on whatever the first tap brought to the same point. Times come from the
 * events, so a slow render between the two taps does not separate them.
 */
export const useDoubleTapGuard = (onPress, isRepeatable) => {
  const controlId = useId();

  return event => {
    const {timeStamp, nativeEvent: {pageX, pageY} = {}} = event;
    const isWithinInterval = Math.abs(timeStamp - lastTap.timeStamp) < MAX_INTERVAL_MS;
    const isSamePoint = Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < MAX_DISTANCE;
    if (isWithinInterval && (controlId === lastTap.controlId ? !isRepeatable : isSamePoint)) {
      return;
    }
    lastTap = {controlId, timeStamp, pageX, pageY};
    onPress?.(event);
  };
};
