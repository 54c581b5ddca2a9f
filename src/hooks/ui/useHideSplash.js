import {useEffect} from 'react';

import {usePlatform} from '~contexts/app';

export const useHideSplash = (isReady = true) => {
  const {splash} = usePlatform();

  useEffect(() => {
    if (isReady) {
      splash.hide();
    }
  }, [isReady, splash]);
};
