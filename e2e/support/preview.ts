import { expect } from '@playwright/test';

/** A Thursday morning. */
const START_TIME = new Date('2027-01-14T08:00:00Z');

const IDLE_TIMEOUT_MS = 500;

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

export function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getPreviewUrl(query = '') {
  return `/preview?mode=production&${query}`;
}

export async function openPreview(page, query = '') {
  await page.clock.setSystemTime(START_TIME);
  await page.goto(getPreviewUrl(query));
  await expect(page.getByRole('heading').first()).toBeVisible();
}

/** Waits until the page has not changed for `IDLE_TIMEOUT_MS`. */
function waitForStablePage(page) {
  return page.evaluate(
    (idleTimeoutMs) =>
      new Promise((resolve) => {
        let timer;
        const observer = new MutationObserver(restartTimer);
        function restartTimer() {
          clearTimeout(timer);
          timer = setTimeout(() => resolve(observer.disconnect()), idleTimeoutMs);
        }
        observer.observe(document, { subtree: true, attributes: true, childList: true });
        restartTimer();
      }),
    IDLE_TIMEOUT_MS,
  );
}

/** A list recycles its elements during its first layout, so this waits for that to end. */
export async function openTab(page, name) {
  await page.getByRole('tab', { name }).tap();
  await waitForStablePage(page);
}

export async function addOutfit(page, title, occasion = 'Casual') {
  await getButton(page, 'Add outfit').tap();
  await getField(page, 'Title').fill(title);
  await getButton(page, occasion).tap();
  await getButton(page, 'Save').tap();
  await expect(getField(page, 'Title')).toBeHidden();
}

/** Starts a touch at the center of `locator`, and returns functions that move and end it. */
export async function startTouch(page, locator) {
  await locator.tap({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const start = { x: x + width / 2, y: y + height / 2 };
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [start]);
  return {
    moveTouch: (offsetX, offsetY) =>
      sendTouch('touchMove', [{ x: start.x + offsetX, y: start.y + offsetY }]),
    endTouch: () => sendTouch('touchEnd', []),
  };
}

export async function dragElement(page, locator, distanceX, distanceY) {
  const stepCount = 10;
  const { moveTouch, endTouch } = await startTouch(page, locator);
  for (let step = 1; step <= stepCount; step += 1) {
    await moveTouch((distanceX * step) / stepCount, (distanceY * step) / stepCount);
  }
  await endTouch();
  await waitForStablePage(page);
}

export function swipeLeft(page, locator) {
  return dragElement(page, locator, -150, 0);
}

/** Touches a hanger until the pin appears. */
export async function longPressHanger(page, locator) {
  const { endTouch } = await startTouch(page, locator);
  await page.getByTestId('pin-animation').waitFor({ state: 'attached' });
  await endTouch();
}
