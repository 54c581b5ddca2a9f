import '../../tests/native/mocks/install';

import {flagStorage} from './flagStorage';

test('getItem resolves the stored text', async () => {
  await flagStorage.setItem('first', '1');

  expect(await flagStorage.getItem('first')).toBe('1');
});

test('removeItem removes only its key', async () => {
  await flagStorage.setItem('first', '1');
  await flagStorage.setItem('second', '2');
  await flagStorage.removeItem('first');

  expect(await flagStorage.getItem('first')).toBeNull();
  expect(await flagStorage.getItem('second')).toBe('2');
});

test('clear removes the stored keys', async () => {
  await flagStorage.setItem('first', '1');
  await flagStorage.clear();

  expect(await flagStorage.getItem('first')).toBeNull();
});
