import '../../tests/native/mocks/install';

import {flagStorage} from './flagStorage';

test('getItem resolves the stored text', async () => {
  await flagStorage.setItem('first', '1');

  expect(await flagStorage.getItem('first')).toBe('1');
});

test('clear removes the stored keys', async () => {
  await flagStorage.setItem('first', '1');
  await flagStorage.clear();

  expect(await flagStorage.getItem('first')).toBeNull();
});
