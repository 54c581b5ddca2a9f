import {Platform} from 'react-native';

/** Declares the tests in `defineTests` only in the Jest project of `platformName`. */
export const describeOnPlatform = (platformName, defineTests) => {
  if (Platform.OS === platformName) {
    describe(`on ${platformName}`, defineTests);
  }
};
