import {Logo} from '~components/base/Logo';
import {BrandScreen} from '~components/layout/BrandScreen';

export const SplashScreen = () => (
  <BrandScreen>
    <Logo size={96} />
  </BrandScreen>
);
