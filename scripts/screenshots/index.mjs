// Usage: npm run screenshots [-- <pattern of "variant/state">]
import {readdirSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import path from 'node:path';

import {pressControl} from './steps.mjs';
import {startPreview} from '../preview/browser.mjs';
import {createDriver} from '../preview/driver.mjs';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const SETTLE_MS = 350;

const LARGE_PHONE = {viewport: {width: 390, height: 844}, insets: {top: 47, bottom: 24}};
const SMALL_PHONE = {viewport: {width: 360, height: 640}, insets: {top: 24, bottom: 0}};

const VARIANTS = {
  '390-light': {...LARGE_PHONE, colorScheme: 'light', fontScale: 1},
  '390-dark': {...LARGE_PHONE, colorScheme: 'dark', fontScale: 1},
  '360-light': {...SMALL_PHONE, colorScheme: 'light', fontScale: 1},
  '360-dark': {...SMALL_PHONE, colorScheme: 'dark', fontScale: 1},
  '360-large-text': {...SMALL_PHONE, colorScheme: 'light', fontScale: 1.3},
};

/** Runs in the page. Scales text as a phone does; an amount applies the font scale itself. */
const scaleText = fontScale => {
  const elements = [...document.querySelectorAll('#app [dir=auto], #app [dir=auto] span')].filter(
    element => !element.closest('[data-testid=amount]'),
  );
  for (const element of elements) {
    // react-native-web ignores `maxFontSizeMultiplier`, so it is read from the React tree.
    let fiber = element[Object.keys(element).find(key => key.startsWith('__reactFiber'))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) {
      fiber = fiber.return;
    }
    const scale = Math.min(fontScale, fiber?.memoizedProps.maxFontSizeMultiplier ?? fontScale);
    const {fontSize, lineHeight} = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
};

const captureState = async ({browser, origin}, {name, variant, steps: [scenario, ...steps]}) => {
  const {viewport, insets, colorScheme, fontScale} = variant;
  const page = await browser.newPage({
    viewport,
    colorScheme,
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(15_000);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  await page.goto(`${origin}?scenario=${scenario}&fontScale=${fontScale}`);
  await page.locator('#splash').waitFor({state: 'detached'});

  const driver = createDriver(page);
  for (const step of steps) {
    await (typeof step === 'string' ? pressControl(step) : step)(driver);
  }
  await page.waitForTimeout(SETTLE_MS);
  if (fontScale !== 1) {
    await page.evaluate(scaleText, fontScale);
    await page.waitForTimeout(SETTLE_MS);
  }
  await page.screenshot({path: path.join(OUTPUT_DIRECTORY, `${name}.png`)});
  await page.context().close();
};

// Each module maps a state's name to `[scenario, ...steps]`. A step is a control's name to press,
// or a function of the driver.
const stateModules = await Promise.all(
  readdirSync(path.join(import.meta.dirname, 'states')).map(name => import(`./states/${name}`)),
);
const states = stateModules.flatMap(({STATES}) => Object.entries(STATES));

const pattern = new RegExp(process.argv[2] ?? '');
const jobs = Object.entries(VARIANTS)
  .flatMap(([variantName, variant]) =>
    states.map(([stateName, steps]) => ({
      name: `${variantName}/${stateName}`,
      variant,
      steps,
    })),
  )
  .filter(({name}) => pattern.test(name));
const jobCount = jobs.length;

const preview = await startPreview({isProductionBuild: true});
const runWorker = async () => {
  for (let job = jobs.shift(); job; job = jobs.shift()) {
    const {name} = job;
    await captureState(preview, job).catch(error => {
      console.error(`${name}: ${error.message.split('\n')[0]}`);
      process.exitCode = 1;
    });
  }
};
await Promise.all(Array.from({length: availableParallelism()}, runWorker));
await preview.close();
console.log(`Captured ${jobCount} states in ${OUTPUT_DIRECTORY}`);
