import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';

export const PLATFORMS = ['android', 'ios'];
export const PROJECT_DIRECTORY = join(import.meta.dirname, '../..');
export const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'build/release');

export const readJson = path => JSON.parse(readFileSync(path, 'utf8'));

export const getPackagePath = (...segments) => join(PROJECT_DIRECTORY, 'node_modules', ...segments);

export const listDependencies = () =>
  Object.keys(readJson(join(PROJECT_DIRECTORY, 'package.json')).dependencies);

/** Returns stdout. A non-zero exit status throws an error that holds the command's output. */
export const runCommand = (executablePath, args, cwd = PROJECT_DIRECTORY) =>
  execFileSync(executablePath, args, {cwd, encoding: 'utf8', stdio: 'pipe'});

export const runReactNativeScript = (scriptPath, args) =>
  runCommand(process.execPath, [getPackagePath('react-native', scriptPath), ...args]);
