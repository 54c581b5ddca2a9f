import {useEffect, useEffectEvent, useState} from 'react';
import {Animated, Easing} from 'react-native';

import {useIsMotionReduced} from '~contexts/motion';

/** Returns a value that animates from 0 to 1 while `isVisible`, and back before `onHidden`. */
export const useVisibilityAnimation = (durationMs, isVisible = true, onHidden) => {
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  const reportHidden = useEffectEvent(() => onHidden?.());

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: isVisible ? 1 : 0,
      duration: isMotionReduced ? 0 : durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(isVisible ? undefined : () => reportHidden());
    return () => animation.stop();
  }, [durationMs, isMotionReduced, isVisible, progress]);

  return progress;
};
