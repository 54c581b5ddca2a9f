import {Logo} from '~components/base/Logo';
import {NavyScreen} from '~components/layout/NavyScreen';

export const SplashScreen = () => (
  <NavyScreen>
    <Logo size={96} />
  </NavyScreen>
);
