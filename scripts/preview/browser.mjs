import {accessSync, constants} from 'node:fs';
import path from 'node:path';

import {chromium} from 'playwright-core';
import {build, createServer, preview} from 'vite';

const CONFIG_FILE = path.join(import.meta.dirname, '../../dev/vite.config.mjs');
const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const isExecutable = filePath => {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
};

const findChromium = () => {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap(directory => BROWSER_NAMES.map(name => path.join(directory, name)))
    .find(isExecutable);
  if (!executablePath) {
    throw new Error(`None of ${BROWSER_NAMES.join(', ')} is on PATH`);
  }
  return executablePath;
};

const startServer = async isProductionBuild => {
  const config = {configFile: CONFIG_FILE, logLevel: 'error'};
  if (isProductionBuild) {
    await build(config);
    return preview({...config, preview: {port: 0}});
  }
  return (await createServer({...config, server: {port: 0}})).listen();
};

/** Serves the preview on loopback and starts Chromium. The caller must call `close`. */
export const startPreview = async ({isProductionBuild = false} = {}) => {
  const browser = await chromium.launch({executablePath: findChromium()});
  const server = await startServer(isProductionBuild);
  return {
    browser,
    origin: server.resolvedUrls.local[0],
    close: () => Promise.all([browser.close(), server.close()]),
  };
};
