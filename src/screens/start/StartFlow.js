import {useState} from 'react';

import {Button} from '~components/base/Button';
import {useOverlays} from '~contexts/app';
import {useBackupPicker} from '~hooks/useBackup';
import {useStartActions} from '~hooks/useSession';
import {ar} from '~translations/ar';

import {ProblemScreen} from './components/ProblemScreen';
import {SetupScreen} from './SetupScreen';

/** Everything that can precede an open ledger. A restore ends in Setup, to choose this phone's PIN. */
export const StartFlow = ({status}) => {
  const [backup, setBackup] = useState();
  const pickBackup = useBackupPicker();
  const {retryOpen} = useStartActions();
  const {runWithProgress} = useOverlays();
  const chooseBackup = async () => setBackup(await pickBackup());

  if (backup) {
    return (
      <SetupScreen key="restore" backup={backup} onCancelRestore={() => setBackup(undefined)} />
    );
  }
  if (status === 'unsupported_version') {
    return <ProblemScreen title={ar.start.newerTitle} message={ar.start.newerMessage} />;
  }
  if (status === 'unreadable') {
    return (
      <ProblemScreen title={ar.start.unreadableTitle} message={ar.start.unreadableMessage}>
        <Button
          label={ar.common.retry}
          onPress={() => runWithProgress(ar.start.opening, retryOpen)}
        />
        <Button variant="outline" label={ar.start.restore} onPress={chooseBackup} />
      </ProblemScreen>
    );
  }
  return <SetupScreen isLedgerLost={status === 'lost'} onRestore={chooseBackup} />;
};
