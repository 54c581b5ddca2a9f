const {testEnvironment} = require('@react-native/jest-preset/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

const DEFAULT_TIME_ZONE = 'Asia/Riyadh';

/** Exposes `setTimeZone`: a test's `process.env` is a copy, so it cannot set TZ itself. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone = DEFAULT_TIME_ZONE) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone();
  }
};
