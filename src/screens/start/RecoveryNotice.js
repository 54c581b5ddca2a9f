import {useEffect, useEffectEvent} from 'react';

import {useOverlays} from '~contexts/app';
import {useRecoveryNotice} from '~hooks/useSession';
import {ar} from '~translations/ar';

/** Tells the user, once, that the ledger came from the previous file. */
export const RecoveryNotice = () => {
  const {wasRecovered, acknowledge} = useRecoveryNotice();
  const {showDialog} = useOverlays();

  const showNotice = useEffectEvent(async () => {
    await showDialog({
      variant: 'warning',
      title: ar.start.recoveredTitle,
      message: ar.start.recoveredMessage,
    });
    acknowledge();
  });

  useEffect(() => {
    if (wasRecovered) {
      showNotice();
    }
  }, [wasRecovered]);

  return null;
};
