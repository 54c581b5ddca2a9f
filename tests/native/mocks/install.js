// Import this module first, for its side effects: it replaces every native-only library with its
// mock, and resets their state before each test.
import AsyncStorage from '@react-native-async-storage/async-storage';

import {resetBootSplash} from './bootSplash';
import {resetDateDialog} from './dateTimePicker';
import {resetDisk} from './disk';
import {resetDocumentPicker} from './documentPicker';
import {resetPdfConverter} from './htmlToPdf';
import {resetShareTarget} from './share';

jest.mock('@dr.pogodin/react-native-fs', () => require('./reactNativeFs').library);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/datetimepicker', () => require('./dateTimePicker').library);
jest.mock('@react-native-documents/picker', () => require('./documentPicker').library);
jest.mock('react-native-bootsplash', () => require('./bootSplash').library);
jest.mock('react-native-html-to-pdf', () => require('./htmlToPdf').library);
jest.mock('react-native-quick-crypto', () => require('./quickCrypto').library);
jest.mock('react-native-share', () => require('./share').library);

beforeEach(async () => {
  resetBootSplash();
  resetDateDialog();
  resetDisk();
  resetDocumentPicker();
  resetPdfConverter();
  resetShareTarget();
  await AsyncStorage.clear();
});
