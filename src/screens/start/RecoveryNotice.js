import {useEffect, useEffectEvent} from 'react';

import {useOverlays} from '~contexts/app';
import {formatTimestamp} from '~formatting/timestamps';
import {useRecoveryNotice} from '~hooks/useSession';
import {ar} from '~translations/ar';

/** Tells the user which earlier copy the ledger came from, at every start until they confirm. */
export const RecoveryNotice = () => {
  const {recoveryNotice, acknowledgeRecovery} = useRecoveryNotice();
  const {showDialog} = useOverlays();

  const showNotice = useEffectEvent(async ({savedAt}) => {
    const isConfirmed = await showDialog({
      variant: 'warning',
      title: ar.start.recoveredTitle,
      message: ar.start.recoveredMessage(formatTimestamp(savedAt)),
      isDismissible: false,
    });
    if (isConfirmed) {
      acknowledgeRecovery();
    }
  });

  useEffect(() => {
    if (recoveryNotice) {
      showNotice(recoveryNotice);
    }
  }, [recoveryNotice]);

  return null;
};
