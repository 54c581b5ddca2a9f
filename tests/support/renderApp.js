import {render, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {TEST_PIN} from '~dev/testPin.mjs';
import {updateSettings} from '~domain/commands/settings';
import {createLedgerRepository} from '~services/ledgerRepository';
import {createPinHasher} from '~services/pinHasher';

import {buildLedger, NOW} from './factories';
import {createTestPlatform} from './testPlatform';
import {advanceTime, enterPin} from './user';
import App from '../../src/App';

beforeEach(() => {
  jest.useFakeTimers({now: new Date(NOW)});
});

export const launchApp = async platform => {
  AppState.addEventListener.mockClear();
  await render(<App platform={platform} />);
  await advanceTime();
  return platform;
};

/** Creates a platform whose storage holds `ledger`, or nothing when it is null. */
export const createSeededPlatform = async ({ledger = buildLedger(), hasPin = false} = {}) => {
  const platform = createTestPlatform();
  if (ledger) {
    const pinSettings = createPinHasher(platform.crypto).createPinSettings(hasPin && TEST_PIN);
    await createLedgerRepository(platform.fileSystem).saveLedger(
      updateSettings(ledger, pinSettings),
    );
  }
  return platform;
};

/** Starts the app on a seeded platform, and returns the platform. */
export const renderApp = async options => launchApp(await createSeededPlatform(options));

export const renderUnlockedApp = async options => {
  const platform = await renderApp({...options, hasPin: true});
  await enterPin(TEST_PIN);
  return platform;
};

export const restartApp = async platform => {
  await screen.unmount();
  await launchApp(platform);
};

export const readSavedLedger = async ({fileSystem}) =>
  (await createLedgerRepository(fileSystem).loadLedger()).ledger;
