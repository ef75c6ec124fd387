import { test } from '@playwright/test';

import { openPreview } from '../support/preview';

/** The status bar and home indicator of the iPhone that has each width. */
const SAFE_AREA_INSETS = {
  320: { top: 20, bottom: 0 },
  390: { top: 47, bottom: 34 },
  430: { top: 59, bottom: 34 },
};
const SWING_TIMEOUT_MS = 2_200;
const TRANSITION_TIMEOUT_MS = 900;

export async function openPhonePreview(page, query) {
  const session = await page.context().newCDPSession(page);
  const insets = SAFE_AREA_INSETS[page.viewportSize().width];
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await openPreview(page, query);
  await page.waitForTimeout(SWING_TIMEOUT_MS);
}

/** Writes screenshots/<width>-<color scheme>/<name>.png once transitions have ended. */
export async function saveScreenshot(page, name, delayMs = TRANSITION_TIMEOUT_MS) {
  await page.waitForTimeout(delayMs);
  const outputDirectory = test.info().project.name.replace('screenshots-', 'screenshots/');
  await page.screenshot({ path: `${outputDirectory}/${name}.png` });
}
