jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout, so a list would never mount more than its first rows.
jest.mock('react-native/Libraries/Lists/FlatList', () => {
  const FlatList = jest.requireActual('react-native/Libraries/Lists/FlatList').default;
  return {__esModule: true, default: props => <FlatList {...props} initialNumToRender={15} />};
});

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
