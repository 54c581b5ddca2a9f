jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React reports a missing key, text outside <Text> and similar faults only through console.error.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  // Tests that inject a fault make the app log it with `logError`.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  setTimeZone();
  expect(console.error.mock.calls.splice(0)).toEqual([]);
});
