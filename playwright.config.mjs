import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

if (existsSync('.env')) {
  process.loadEnvFile('.env');
}

/** Selects CHROMIUM_PATH, else chromium on PATH, else the installed Chrome. */
function getBrowserLocation() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap((directory) =>
        ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
      )
      .find((candidate) => existsSync(candidate));
  return executablePath ? { executablePath } : { channel: 'chrome' };
}

export default defineConfig({
  globalSetup: './e2e/support/buildPreview.js',
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    // A 390 × 844 phone without its status bar and home indicator.
    viewport: { width: 390, height: 770 },
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    // Without a GPU, emulating one costs more than software compositing.
    launchOptions: { ...getBrowserLocation(), args: ['--disable-gpu'] },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.js',
      timeout: 300_000,
      use: {
        deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
        contextOptions: { reducedMotion: 'reduce' },
        isSimulationEnabled: true,
      },
    },
  ],
});
