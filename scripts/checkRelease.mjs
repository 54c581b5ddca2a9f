// Usage: npm run check:release [-- --engine <path of a Hermes binary>]
// Runs the release build steps that need neither the Android SDK nor Xcode, then runs each bundle.
import {rmSync} from 'node:fs';
import {join} from 'node:path';
import {parseArgs} from 'node:util';

import {checkAutolinking} from './release/autolinking.mjs';
import {buildBundle, checkBundle} from './release/bundle.mjs';
import {checkCodegen} from './release/codegen.mjs';
import {checkMainJob} from './release/mainJob.mjs';
import {OUTPUT_DIRECTORY, PLATFORMS} from './release/project.mjs';

const {engine} = parseArgs({options: {engine: {type: 'string', default: 'node'}}}).values;

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});

checkAutolinking();
for (const platform of PLATFORMS) {
  checkCodegen(platform);
  const bundlePath = buildBundle(platform, join(OUTPUT_DIRECTORY, platform));
  checkBundle(platform, bundlePath);
  await checkMainJob({platform, bundlePath, engine});
}
