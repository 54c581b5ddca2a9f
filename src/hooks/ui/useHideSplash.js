import {useEffect} from 'react';

import {usePlatform} from '~providers/contexts';

export const useHideSplash = (isReady = true) => {
  const {splash} = usePlatform();

  useEffect(() => {
    if (isReady) {
      splash.hide();
    }
  }, [isReady, splash]);
};
