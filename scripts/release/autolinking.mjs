import {readdirSync} from 'node:fs';

import {getPackagePath, listDependencies, PLATFORMS, runReactNativeScript} from './project.mjs';

const isNativeLibrary = name =>
  name !== 'react-native' &&
  readdirSync(getPackagePath(name)).some(fileName => fileName.endsWith('.podspec'));

/** Throws unless the CLI finds both native projects and links every native library into each. */
export const checkAutolinking = () => {
  const {project, dependencies} = JSON.parse(runReactNativeScript('cli.js', ['config']));
  const libraryNames = listDependencies().filter(isNativeLibrary);

  for (const platform of PLATFORMS) {
    if (!project[platform]) {
      throw new Error(`react-native config found no ${platform} project`);
    }
    const unlinkedNames = libraryNames.filter(name => !dependencies[name]?.platforms[platform]);
    if (unlinkedNames.length > 0) {
      throw new Error(`Not autolinked on ${platform}: ${unlinkedNames.join(', ')}`);
    }
  }
  console.log(`autolinking: ${libraryNames.length} libraries on both platforms`);
};
