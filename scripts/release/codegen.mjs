import {readdirSync} from 'node:fs';
import {basename, join} from 'node:path';

import {
  getPackagePath,
  listDependencies,
  OUTPUT_DIRECTORY,
  PROJECT_DIRECTORY,
  readJson,
  runReactNativeScript,
} from './project.mjs';

// A library with includesGeneratedCode ships the output of codegen instead.
const listSpecNames = () =>
  listDependencies()
    .map(name => readJson(getPackagePath(name, 'package.json')).codegenConfig)
    .filter(config => config?.name && !config.includesGeneratedCode)
    .map(config => config.name);

/** Throws unless codegen succeeds for `platform` and writes output for every library's spec. */
export const checkCodegen = platform => {
  const outputDirectory = join(OUTPUT_DIRECTORY, platform, 'codegen');
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${PROJECT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    // Without this flag, the output for React Native itself goes into node_modules.
    '--forceOutputPath',
  ]);

  const outputNames = readdirSync(outputDirectory, {recursive: true}).map(path => basename(path));
  const specNames = listSpecNames();
  const missingNames = specNames.filter(
    specName => !outputNames.some(outputName => outputName.startsWith(specName)),
  );
  if (missingNames.length > 0) {
    throw new Error(`No ${platform} codegen output for: ${missingNames.join(', ')}`);
  }
  console.log(`${platform}: codegen for ${specNames.length} specs`);
};
