import {createContext, useContext, useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

const ReducedMotionContext = createContext(false);

export const MotionProvider = ({children}) => {
  const [isReduced, setIsReduced] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);

  return <ReducedMotionContext value={isReduced}>{children}</ReducedMotionContext>;
};

export const useIsMotionReduced = () => useContext(ReducedMotionContext);
