import {useState} from 'react';

import {useBackupPicker} from '~hooks/useBackup';
import {useHasStoredPin} from '~hooks/useSession';
import {ar} from '~translations/ar';

import {ProblemScreen} from './components/ProblemScreen';
import {SetupScreen} from './SetupScreen';
import {UnreadableScreen} from './UnreadableScreen';

/** Everything that can precede an open ledger. A restore ends in Setup, to choose this phone's PIN. */
export const StartFlow = ({status}) => {
  // `{backup}` for a restore, and `{}` for a new ledger in place of an unreadable one.
  const [setup, setSetup] = useState(null);
  const hasStoredPin = useHasStoredPin();
  const pickBackup = useBackupPicker();

  const chooseBackup = async () => {
    const backup = await pickBackup();
    if (backup) {
      setSetup({backup});
    }
  };

  if (setup) {
    return (
      <SetupScreen
        key="cancellable"
        backup={setup.backup}
        hasStoredPin={hasStoredPin}
        onCancel={() => setSetup(null)}
      />
    );
  }
  if (status === 'unsupported_version') {
    return <ProblemScreen title={ar.start.newerTitle} message={ar.start.newerMessage} />;
  }
  if (status === 'unreadable') {
    return <UnreadableScreen onRestore={chooseBackup} onStartNew={() => setSetup({})} />;
  }
  return <SetupScreen isLedgerLost={status === 'lost'} onRestore={chooseBackup} />;
};
