import {mkdirSync, statSync} from 'node:fs';
import {join, sep} from 'node:path';

import {getPackagePath, PROJECT_DIRECTORY, readJson, runCommand} from './project.mjs';

const MAX_BYTECODE_BYTES = 4_500_000;

const FORBIDDEN_DIRECTORIES = [join(PROJECT_DIRECTORY, 'dev'), getPackagePath('react-native-web')];

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const formatMegabytes = byteCount => `${(byteCount / 1_000_000).toFixed(2)} MB`;

/**
 * Bundles the checkout in `projectDirectory`, and returns the bundle's path. Like the Gradle and
 * Xcode builds, this leaves minification to the Hermes compiler.
 */
export const buildBundle = (platform, outputDirectory, projectDirectory = PROJECT_DIRECTORY) => {
  const bundlePath = join(outputDirectory, 'index.bundle');
  const args = [
    join(projectDirectory, 'node_modules/react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ];
  mkdirSync(outputDirectory, {recursive: true});
  runCommand(process.execPath, args, projectDirectory);
  return bundlePath;
};

const checkBundledModules = (platform, sourceMapPath) => {
  const forbiddenPaths = readJson(sourceMapPath)
    .sections.flatMap(section => section.map.sources)
    .filter(path => FORBIDDEN_DIRECTORIES.some(directory => path.startsWith(directory + sep)));
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains preview code:\n${forbiddenPaths.join('\n')}`);
  }
};

// -output-source-map moves the debug information out of the bytecode, as in the Gradle build.
const compileBytecode = (bundlePath, bytecodePath) =>
  runCommand(getPackagePath('hermes-compiler/hermesc', HERMESC_PATHS[process.platform]), [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

const checkBytecodeSize = (platform, bytecodePath) => {
  const {size} = statSync(bytecodePath);
  console.log(`${platform}: ${formatMegabytes(size)} of Hermes bytecode`);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode is ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
};

/** Compiles the release bundle, and throws if it has preview code or is too large. */
export const checkBundle = (platform, bundlePath) => {
  const bytecodePath = `${bundlePath}.hbc`;
  checkBundledModules(platform, `${bundlePath}.map`);
  compileBytecode(bundlePath, bytecodePath);
  checkBytecodeSize(platform, bytecodePath);
};
