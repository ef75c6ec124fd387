import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const port = process.env.PREVIEW_PORT ?? '8099';
const executablePath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim();

const SCREEN_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

const screenshotProjects = SCREEN_SIZES.flatMap((viewport) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    name: `screenshots-${viewport.width}-${colorScheme}`,
    testDir: 'e2e/screenshots',
    use: { viewport, colorScheme, deviceScaleFactor: 2 },
  })),
);

export default defineConfig({
  // Skia renders in software here, which is slow on a small machine.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: '50%',
  forbidOnly: true,
  reporter: 'list',
  globalSetup: './e2e/support/buildBundles.ts',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'Europe/London',
    launchOptions: { executablePath, args: ['--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/tests' },
    { name: 'benchmark', testDir: 'e2e/benchmark', timeout: 900_000 },
    ...screenshotProjects,
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: `http://localhost:${port}/preview`,
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 120_000,
  },
});
