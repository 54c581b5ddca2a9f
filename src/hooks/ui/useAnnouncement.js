import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

import {useIsInert} from '~contexts/app';

/** Reads `message` aloud when it appears or changes, unless the app is locked. */
export const useAnnouncement = message => {
  const isInert = useIsInert();

  useEffect(() => {
    if (message && !isInert) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isInert, message]);
};
