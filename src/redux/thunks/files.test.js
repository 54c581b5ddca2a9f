import {buildLedger} from '~tests/support/factories';
import {createSeededPlatform} from '~tests/support/renderApp';

import {createStore} from '../store';
import {exportBackup} from './backup';
import {eraseAllData, openLedger} from './session';

const openStore = async () => {
  const platform = await createSeededPlatform({ledger: buildLedger()});
  const {dispatch} = createStore(platform);
  await dispatch(openLedger());
  return {dispatch, fileSystem: platform.fileSystem};
};

test('an export that starts during an erase leaves no file', async () => {
  const {dispatch, fileSystem} = await openStore();

  await Promise.all([dispatch(eraseAllData()), dispatch(exportBackup())]);

  expect([...fileSystem.files.keys()]).toEqual([]);
});

test('an erase that starts during a slow export leaves no file', async () => {
  const {dispatch, fileSystem} = await openStore();
  const {writeFile} = fileSystem;
  fileSystem.writeFile = async (...args) => {
    await new Promise(resolve => setTimeout(resolve, 1000));
    await writeFile(...args);
  };

  const results = Promise.all([dispatch(exportBackup()), dispatch(eraseAllData())]);
  await jest.advanceTimersByTimeAsync(1000);
  await results;

  expect([...fileSystem.files.keys()]).toEqual([]);
});
