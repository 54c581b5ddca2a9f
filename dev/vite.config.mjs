import path from 'node:path';

import {defineConfig} from 'vite';

import {babelPlugin} from './babelPlugin.mjs';
import {SCENARIO_LINKS} from './scenarioLinks.mjs';

const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);
const DEFAULT_PORT = 5173;

// The libraries ship their own web builds under these extensions.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
const MODULE_TYPES = {'.js': 'jsx'};

const scenarioLinksPlugin = {
  name: 'scenario-links',
  configureServer(server) {
    server.printUrls = () => {
      const [origin] = server.resolvedUrls.local;
      SCENARIO_LINKS.forEach(link =>
        server.config.logger.info(
          `  ${new URL(link.path, origin).href.padEnd(48)}${link.description}`,
        ),
      );
    };
  },
};

export default defineConfig(({command}) => ({
  root: import.meta.dirname,
  plugins: [babelPlugin, scenarioLinksPlugin],
  resolve: {alias: {'react-native': 'react-native-web'}, extensions: EXTENSIONS},
  define: {__DEV__: command === 'serve', global: 'globalThis'},
  server: {host: '127.0.0.1', port: Number(process.env.PORT ?? DEFAULT_PORT)},
  preview: {host: '127.0.0.1'},
  optimizeDeps: {
    entries: ['index.html', '../src/**/*.js', '!../src/native/**', '!../src/**/*.test.js'],
    include: ['react/jsx-runtime'],
    rolldownOptions: {moduleTypes: MODULE_TYPES, resolve: {extensions: EXTENSIONS}},
  },
  build: {
    outDir: path.join(PROJECT_DIRECTORY, 'build/preview'),
    emptyOutDir: true,
    minify: false,
    rolldownOptions: {moduleTypes: MODULE_TYPES},
  },
}));
