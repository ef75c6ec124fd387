import { chromium } from '@playwright/test';

const BUILD_TIMEOUT_MS = 600_000;

/** Loads the preview once, so that no test's timeout includes Metro's first build. */
export default async function buildBundles(config) {
  const { baseURL, launchOptions } = config.projects[0].use;
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ baseURL });
  page.setDefaultTimeout(BUILD_TIMEOUT_MS);
  await page.goto('/preview?mode=production');
  await page.getByRole('button', { name: 'Add outfit' }).waitFor();
  await browser.close();
}
