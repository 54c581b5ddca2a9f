// Captured before the virtual clock replaces them. The Hermes shell may have no `performance`.
const {performance} = globalThis;
const readRealTimeMs = performance ? () => performance.now() : Date.now;

let excludedMs = 0;

/** Real time, less the time spent in work that a phone does natively. */
export const getJavaScriptTimeMs = () => readRealTimeMs() - excludedMs;

/** Wraps `operation` so that its time is not counted. Wrapped operations must not nest. */
export const excludeFromTiming =
  operation =>
  (...args) => {
    const startMs = readRealTimeMs();
    const result = operation(...args);
    excludedMs += readRealTimeMs() - startMs;
    return result;
  };
