export const BACKUP = JSON.stringify({
  settings: {officeName: 'مكتب العمران الحديث', currency: 'SAR', schemaVersion: 1},
  clients: [],
  projects: [],
  payments: [],
  expenseCategories: [],
  expenses: [],
});
export const INVALID_BACKUP = BACKUP.replace('"clients":[]', '"clients":[{"id":"1","name":" "}]');

const MOUNT_TIMEOUT_MS = 1000;
const MAX_SCROLL_COUNT = 8;

const waitForMount = locator =>
  locator.waitFor({timeout: MOUNT_TIMEOUT_MS}).then(
    () => true,
    () => false,
  );

/** Scrolls first if `locator` is in a row that its list has not mounted. */
const scrollAndClick = async (driver, locator) => {
  for (let count = 0; count < MAX_SCROLL_COUNT && !(await waitForMount(locator)); count++) {
    await driver.scroll(400);
  }
  await driver.click(locator);
};

export const PROJECT = ['المشاريع', 'فيلا حي الياسمين'];
export const CLIENT = ['العملاء', 'مكتب الريان'];
export const HISTORY = ['المشاريع', 'سجل المصروفات'];
export const PAYMENT = [...PROJECT, 'شيك رقم 5521'];
export const UNLOCK = ['1', '2', '3', '4', 'دخول'];
export const WRONG_PIN = ['9', '9', '9', '9', 'دخول'];

export const typeText = (name, text) => driver => driver.type(name, text);
export const scrollBy = distance => driver => driver.scroll(distance);
export const chooseFile = (name, text) => driver => driver.chooseFile(name, text);
export const pressControl = name => driver => scrollAndClick(driver, driver.findControl(name));
export const pressRow = name => driver =>
  scrollAndClick(driver, driver.page.getByRole('button', {name}));

// The browser has no keyboard, so the window shrinks by a keyboard's height instead.
export const openKeyboard = ({page}) => {
  const {width, height} = page.viewportSize();
  return page.setViewportSize({width, height: height - 290});
};

/** A task with a progress state starts on the next animation frame, so that state stays visible. */
export const delayAnimationFrames = ({page}) =>
  page.evaluate(() => {
    const requestFrame = window.requestAnimationFrame;
    window.requestAnimationFrame = callback => setTimeout(() => requestFrame(callback), 5000);
  });

export const pressWithDelayedTask = name => async driver => {
  await driver.findControl(name).hover();
  await delayAnimationFrames(driver);
  await driver.page.mouse.down();
  await driver.page.mouse.up();
};

// In the background, the splash screen covers the app.
export const enterBackground = async driver => {
  await driver.findControl('الإعدادات').waitFor();
  await driver.page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', {value: 'hidden'});
    document.dispatchEvent(new Event('visibilitychange'));
  });
};

export const EXTREME_PROJECT = ['المشاريع', pressRow(/^مشروع تطوير.*الإنجاز/)];
