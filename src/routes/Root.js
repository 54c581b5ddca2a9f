import {useHideSplash} from '~hooks/ui/useHideSplash';
import {useSessionLifecycle} from '~hooks/useSession';
import {AppShell} from '~providers/AppShell';
import {CurrencyProvider} from '~providers/CurrencyProvider';
import {RecoveryNotice} from '~screens/start/RecoveryNotice';
import {SplashScreen} from '~screens/start/SplashScreen';
import {StartFlow} from '~screens/start/StartFlow';

import {LockGate} from './LockGate';
import {RootNavigator} from './RootNavigator';

export const Root = () => {
  const status = useSessionLifecycle();
  useHideSplash(status !== 'loading');

  if (status === 'loading') {
    return <SplashScreen />;
  }
  if (status !== 'ready') {
    return (
      <AppShell>
        <StartFlow status={status} />
      </AppShell>
    );
  }
  return (
    <CurrencyProvider>
      <LockGate>
        <AppShell>
          <RootNavigator />
          <RecoveryNotice />
        </AppShell>
      </LockGate>
    </CurrencyProvider>
  );
};
