import path from 'node:path';

import {transformAsync} from '@babel/core';

const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);

/** A Vite plugin that compiles the project's files with its own Babel configuration. */
export const babelPlugin = {
  name: 'project-babel',
  enforce: 'pre',
  transform: (code, filename) =>
    filename.endsWith('.js') && !filename.includes('node_modules') && !filename.startsWith('\0')
      ? transformAsync(code, {
          filename,
          cwd: PROJECT_DIRECTORY,
          sourceMaps: true,
          caller: {name: 'vite'},
        })
      : null,
};
