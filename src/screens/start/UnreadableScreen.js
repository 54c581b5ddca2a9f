import {Button} from '~components/base/Button';
import {useOverlays} from '~contexts/app';
import {formatTimestamp} from '~formatting/timestamps';
import {useEarlierCopyActions, useNewestIntactCopy} from '~hooks/useEarlierCopies';
import {useStartActions} from '~hooks/useSession';
import {ar} from '~translations/ar';

import {ProblemScreen} from './components/ProblemScreen';

/** No PIN has been entered yet, so a copy is named by its time and shows no figure. */
export const UnreadableScreen = ({onRestore, onStartNew}) => {
  const {retryOpen} = useStartActions();
  const newestCopy = useNewestIntactCopy();
  const {openCopy} = useEarlierCopyActions();
  const {runWithProgress, showDialog} = useOverlays();

  const confirmOpenCopy = async () => {
    const isConfirmed = await showDialog({
      variant: 'question',
      title: ar.start.openCopyTitle,
      message: ar.start.openCopyMessage(formatTimestamp(newestCopy.savedAt)),
      confirmLabel: ar.start.openCopyConfirm,
    });
    if (isConfirmed) {
      await openCopy(newestCopy.id);
    }
  };

  const confirmStartNew = async () => {
    const isConfirmed = await showDialog({
      variant: 'warning',
      title: ar.start.startNewTitle,
      message: ar.start.startNewMessage,
      confirmLabel: ar.start.startNewConfirm,
    });
    if (isConfirmed) {
      onStartNew();
    }
  };

  return (
    <ProblemScreen title={ar.start.unreadableTitle} message={ar.start.unreadableMessage}>
      <Button
        label={ar.common.retry}
        onPress={() => runWithProgress(ar.start.opening, retryOpen)}
      />
      {newestCopy && (
        <Button variant="outline" label={ar.start.openCopy} onPress={confirmOpenCopy} />
      )}
      <Button variant="outline" label={ar.start.restore} onPress={onRestore} />
      <Button
        variant="plain"
        layout="compact"
        label={ar.start.startNew}
        onPress={confirmStartNew}
      />
    </ProblemScreen>
  );
};
