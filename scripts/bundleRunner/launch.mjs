// Joins a release bundle, the stubbed native host and a list of steps into one script, and runs it.
import {execFileSync} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

import {build} from 'vite';

import {getPackagePath, PROJECT_DIRECTORY, readJson} from '../release/project.mjs';

export const LEDGER_PATH = '/documents/ledger/ledger.json';

const RUN_TIMEOUT_MS = 600_000;
const RUN_OPTIONS = {encoding: 'utf8', stdio: 'pipe', maxBuffer: Infinity, timeout: RUN_TIMEOUT_MS};

const buildHost = async () => {
  const [{output}] = await build({
    configFile: false,
    logLevel: 'error',
    build: {
      write: false,
      minify: false,
      lib: {entry: join(import.meta.dirname, 'host/index.mjs'), formats: ['iife'], name: 'host'},
    },
  });
  return output[0].code;
};

const readReactNativeVersion = () => {
  const {version} = readJson(getPackagePath('react-native/package.json'));
  const [major, minor, patch] = version.split('.').map(Number);
  return {major, minor, patch};
};

const prepareNode = scriptPath => [
  process.execPath,
  ['--jitless', join(import.meta.dirname, 'nodeEngine.mjs'), scriptPath],
];

const prepareHermes = (scriptPath, hermesPath) => {
  const bytecodePath = `${scriptPath}.hbc`;
  const flags = ['-O', '-w', '-Xes6-block-scoping', '-emit-binary', `-out=${bytecodePath}`];
  execFileSync(hermesPath, [...flags, scriptPath], RUN_OPTIONS);
  return [hermesPath, ['-Xmicrotask-queue', bytecodePath]];
};

/**
 * Returns a function that starts the app in a new process, performs `steps` up to the first error,
 * and returns `{measurements, errors, storage, sharedFiles}`. `engine` is `node` or the path of a
 * Hermes binary. Passing on the returned `storage` restarts the app on the same phone.
 */
export const prepareLaunch = async ({bundlePath, engine, steps, storage}) => {
  const launchInput = {
    appName: readJson(join(PROJECT_DIRECTORY, 'app.json')).name,
    reactNativeVersion: readReactNativeVersion(),
    steps,
    storage,
  };
  const scriptPath = `${bundlePath}.launch.js`;
  // The bundle starts on line 1, so that its source map also fits the script.
  const parts = [
    `globalThis.evaluateBundle = function () {${readFileSync(bundlePath, 'utf8')}\n};`,
    `globalThis.launchInput = ${JSON.stringify(launchInput)};`,
    await buildHost(),
  ];
  writeFileSync(scriptPath, parts.join('\n'));
  const [executablePath, args] =
    engine === 'node' ? prepareNode(scriptPath) : prepareHermes(scriptPath, engine);
  return () => JSON.parse(execFileSync(executablePath, args, RUN_OPTIONS));
};

/** Throws if the launch that performed `steps` had an error, naming the step that caused it. */
export const assertNoErrors = ({measurements, errors}, steps) => {
  if (errors.length > 0) {
    const {name, action, pattern = ''} = steps[measurements.length];
    const description = name ?? `${action} ${pattern}`;
    throw new Error(`Step ${measurements.length} (${description}) failed:\n${errors.join('\n')}`);
  }
};
