import '../../tests/native/mocks/install';

import {splash} from './splash';
import {bootSplash} from '../../tests/native/mocks/bootSplash';

test('hide removes the splash screen', async () => {
  await splash.hide();

  expect(bootSplash.isVisible).toBe(false);
});
