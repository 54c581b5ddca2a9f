// Usage: node --jitless nodeEngine.mjs <script path>
// Runs a script as the Hermes shell does, after removing the globals that Hermes lacks.
import {readFileSync} from 'node:fs';
import {Session} from 'node:inspector';
import process from 'node:process';
import {setImmediate} from 'node:timers';
import {runInNewContext, runInThisContext} from 'node:vm';

const SAMPLING_INTERVAL_MICROSECONDS = 200;
const HERMES_EXTENSIONS = ['atob', 'btoa', 'TextDecoder', 'TextEncoder'];
const V8_ONLY_GLOBALS = ['Atomics', 'console', 'Intl', 'SharedArrayBuffer', 'WebAssembly'];

const scriptPath = process.argv[2];
const {performance} = globalThis;

const removeNodeGlobals = () => {
  const keptNames = runInNewContext('Object.getOwnPropertyNames(globalThis)')
    .filter(name => !V8_ONLY_GLOBALS.includes(name))
    .concat(HERMES_EXTENSIONS);
  Object.getOwnPropertyNames(globalThis)
    .filter(name => !keptNames.includes(name))
    .forEach(name => delete globalThis[name]);
};

// A session in the same thread answers synchronously.
const createProfiler = () => {
  const session = new Session();
  return {
    start: () => {
      session.connect();
      session.post('Profiler.enable');
      session.post('Profiler.setSamplingInterval', {interval: SAMPLING_INTERVAL_MICROSECONDS});
      session.post('Profiler.start');
    },
    stop: () => {
      let profile;
      session.post('Profiler.stop', (_error, result) => ({profile} = result));
      session.disconnect();
      return profile;
    },
  };
};

removeNodeGlobals();
Object.assign(globalThis, {
  print: text => process.stdout.write(`${text}\n`),
  setTimeout: callback => setImmediate(callback),
  performance: {now: () => performance.now()},
  profiler: createProfiler(),
  HermesInternal: {
    hasPromise: () => true,
    enablePromiseRejectionTracker: ({onUnhandled}) =>
      process.on('unhandledRejection', error => onUnhandled(0, error)),
  },
});
runInThisContext(readFileSync(scriptPath, 'utf8'), {filename: scriptPath});
