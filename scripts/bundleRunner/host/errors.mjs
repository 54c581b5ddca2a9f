const WARNING_LEVEL = 2;
// React Native logs this because the host leaves its feature flags at their JavaScript defaults.
const FEATURE_FLAG_MESSAGE = /access feature flag/;

/** Every exception, unhandled rejection, console error and console warning so far. */
export const errors = [];

export const recordError = message => {
  if (!FEATURE_FLAG_MESSAGE.test(message)) {
    errors.push(message);
  }
};

export const describeError = error => `${error}\n${error?.stack ?? ''}`;

export const installErrorTracking = () => {
  globalThis.nativeLoggingHook = (message, level) => level >= WARNING_LEVEL && recordError(message);
  globalThis.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => recordError(`Unhandled rejection: ${describeError(error)}`),
  });
};
