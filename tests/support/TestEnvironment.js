const {testEnvironment} = require('@react-native/jest-preset/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

const DEFAULT_TIME_ZONE = 'Asia/Riyadh';

module.exports = class TestEnvironment extends ReactNativeEnvironment {
  /** Exposes `setTimeZone`: a test's `process.env` is a copy, so it cannot set TZ itself. */
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone = DEFAULT_TIME_ZONE) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone();
  }

  /**
   * A failed matcher attaches the values that it compared. A rendered element is circular, so the
   * worker would crash while serializing the failure, and Jest would run the file again and again.
   */
  handleTestEvent({error}) {
    delete error?.matcherResult;
  }
};
