import {Button} from '~components/base/Button';
import {useHideSplash} from '~hooks/ui/useHideSplash';
import {ar} from '~translations/ar';

import {ProblemScreen} from './components/ProblemScreen';

export const CrashScreen = ({onRetry, onRestore}) => {
  useHideSplash();
  return (
    <ProblemScreen title={ar.start.crashTitle} message={ar.start.crashMessage}>
      <Button label={ar.start.reopen} onPress={onRetry} />
      <Button variant="outline" label={ar.start.crashRepeats} onPress={onRestore} />
    </ProblemScreen>
  );
};
