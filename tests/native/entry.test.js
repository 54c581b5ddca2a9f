import './mocks/install';

import {render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';

import {TEST_PIN} from '~dev/testPin.mjs';
import {readBackupFixture} from '~tests/support/fixtures';
import {addClient, completeSetup} from '~tests/support/flows';
import {getByName, getFigure, queryText} from '~tests/support/queries';
import {advanceTime, enterPin, press} from '~tests/support/user';

import {bootSplash} from './mocks/bootSplash';
import {disk} from './mocks/disk';
import {documentPicker} from './mocks/documentPicker';
import {shareTarget} from './mocks/share';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation(() => {});
require('../../index');
const [[, getRootComponent]] = registerComponent.mock.calls;

const launchEntry = async () => {
  const Root = getRootComponent();
  await render(<Root />);
  await advanceTime();
};

beforeEach(async () => {
  jest.useFakeTimers();
  await launchEntry();
});

test('the entry hides the splash', () => {
  expect(bootSplash.isVisible).toBe(false);
});

test('the entry opens Setup', () => {
  expect(queryText('أهلًا بك في مدماك')).toBeOnTheScreen();
});

test('repeated saves through the native adapters survive a restart', async () => {
  await completeSetup(TEST_PIN);
  await addClient('مكتب الريان');
  await addClient('نورة');

  await screen.unmount();
  await launchEntry();
  await enterPin(TEST_PIN);
  await press('العملاء');

  expect(getByName('مكتب الريان')).toBeOnTheScreen();
  expect(getByName('نورة')).toBeOnTheScreen();
});

test('a truncated write is a failed save', async () => {
  disk.truncatesWrites = true;

  await completeSetup(TEST_PIN);

  expect(queryText('تعذّر الحفظ')).toBeOnTheScreen();
});

test('a backup with an Arabic file name restores', async () => {
  documentPicker.selection = {
    name: 'نسخة المكتب (1).json',
    content: readBackupFixture('accept/bom-crlf'),
  };

  await press('لديّ نسخة احتياطية', 'بدون رمز', 'استعادة وبدء');

  expect(getFigure('إجمالي العقود')).toBe('387,000 ر.س');
});

test('an export reaches the share sheet as a file', async () => {
  await completeSetup(TEST_PIN);

  await press('الإعدادات', 'تصدير نسخة احتياطية');

  expect(shareTarget.receivedItems).toHaveLength(1);
});
