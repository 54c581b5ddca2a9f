// Runs the release build steps that need neither the Android SDK nor Xcode.
import {rmSync} from 'node:fs';

import {checkAutolinking} from './release/autolinking.mjs';
import {checkBundle} from './release/bundle.mjs';
import {checkCodegen} from './release/codegen.mjs';
import {OUTPUT_DIRECTORY, PLATFORMS} from './release/project.mjs';

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});

checkAutolinking();
for (const platform of PLATFORMS) {
  checkCodegen(platform);
  checkBundle(platform);
}
