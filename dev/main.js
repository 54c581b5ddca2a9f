import {get, set} from 'idb-keyval';
import {createRoot} from 'react-dom/client';
import {PixelRatio, StyleSheet, View} from 'react-native';

import {toDateString} from '~domain/dates';

import {SCENARIO_LINKS} from './scenarioLinks.mjs';
import {SCENARIOS} from './scenarios';
import App from '../src/App';
import {createBrowserPlatform} from './standIns/browserPlatform';
import {createMemoryFileSystem} from './standIns/memoryFileSystem';
import {createMemoryFlagStorage} from './standIns/memoryFlagStorage';

const openPersistentStorage = async () => {
  const files = (await get('files')) ?? new Map();
  const flags = (await get('flags')) ?? new Map();
  return {
    fileSystem: createMemoryFileSystem({files, onChange: () => set('files', files)}),
    flagStorage: createMemoryFlagStorage({flags, onChange: () => set('flags', flags)}),
  };
};

const createScenarioStorage = async fillStorage => {
  const storage = {fileSystem: createMemoryFileSystem(), flagStorage: createMemoryFlagStorage()};
  await fillStorage(storage, toDateString(new Date()));
  return storage;
};

const ScenarioLinks = () =>
  SCENARIO_LINKS.map(({path, description}) => (
    <a key={path} href={path}>
      <b>{path}</b> {description}
    </a>
  ));

const startPreview = async () => {
  const parameters = new URLSearchParams(window.location.search);
  const fillStorage = SCENARIOS[parameters.get('scenario')];
  const storage = await (fillStorage
    ? createScenarioStorage(fillStorage)
    : openPersistentStorage());
  // A browser has no font scale setting; the screenshot script passes one and scales the text.
  PixelRatio.getFontScale = () => Number(parameters.get('fontScale') ?? 1);

  createRoot(document.getElementById('scenarios')).render(<ScenarioLinks />);
  createRoot(document.getElementById('app')).render(
    <View dir="rtl" style={styles.root}>
      <App platform={createBrowserPlatform(storage)} />
    </View>,
  );
};

const styles = StyleSheet.create({
  root: {flex: 1},
});

startPreview();
