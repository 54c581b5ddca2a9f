import {setTimeout} from 'node:timers/promises';

const DIRECTION_MARKS = '[\\u200f\\u2066-\\u2069]*';

const escapePattern = character => character.replace(/[.*+?^${}()|[\]\\]/, '\\$&');

/** Matches a name that is `text`, or starts with it before a comma, whatever its direction marks. */
const createNamePattern = text =>
  new RegExp(`^${['', ...[...text].map(escapePattern), ''].join(DIRECTION_MARKS)}($|،)`);

// A list mounts its next rows as it scrolls, so one long wheel event would stop at its current end.
const SCROLL_STEP = 200;
const SCROLL_STEP_INTERVAL_MS = 200;

const DOUBLE_TAP_INTERVAL_MS = 300;

const CONTROL_ROLES = ['button', 'tab', 'radio', 'switch', 'combobox'];

/** Drives the app as a user does: by the accessible names of what is on screen. */
export const createDriver = page => {
  const findControl = name =>
    CONTROL_ROLES.map(role => page.getByRole(role, {name: createNamePattern(name)}))
      .reduce((either, locator) => either.or(locator))
      .first();
  const findInput = name =>
    page
      .getByRole('textbox', {name, exact: true})
      .or(page.getByRole('searchbox', {name, exact: true}));

  let lastClickMs = 0;
  /** Waits first, since the app ignores a click that could be the second of a double tap. */
  const click = async locator => {
    await setTimeout(Math.max(0, lastClickMs + DOUBLE_TAP_INTERVAL_MS - Date.now()));
    await locator.click();
    lastClickMs = Date.now();
  };
  const press = name => click(findControl(name));

  return {
    page,
    findControl,
    findInput,
    click,
    press,
    pressAll: async (...names) => {
      for (const name of names) {
        await press(name);
      }
    },
    type: (name, text) => findInput(name).fill(text),
    choose: (name, label) => findControl(name).selectOption({label}),
    enterPin: async pin => {
      for (const digit of pin) {
        await findControl(digit).click();
      }
      await press('دخول');
    },
    chooseFile: async (name, text) => {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(name)]);
      const file = {name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text)};
      await chooser.setFiles(file);
    },
    scroll: async distance => {
      const {width, height} = page.viewportSize();
      await page.mouse.move(width / 2, height * 0.6);
      for (let remaining = distance; remaining > 0; remaining -= SCROLL_STEP) {
        await setTimeout(SCROLL_STEP_INTERVAL_MS);
        await page.mouse.wheel(0, Math.min(remaining, SCROLL_STEP));
      }
    },
  };
};
