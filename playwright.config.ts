import {defineConfig} from '@playwright/test';
import {execSync} from 'node:child_process';

const PREVIEW_URL = `http://127.0.0.1:${process.env.PREVIEW_PORT ?? 8083}`;

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser || command -v google-chrome').toString().trim()
  );
}

export default defineConfig({
  testDir: 'e2e',
  workers: 2,
  fullyParallel: true,
  timeout: 120_000,
  expect: {timeout: 15_000},
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  build: {external: ['**/server/dist-dev/**']},
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 1280, height: 800},
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  webServer: {
    command: `npm run preview -- --port ${new URL(PREVIEW_URL).port}`,
    // Waiting for the bundle keeps its first build out of the first test's time.
    url: `${PREVIEW_URL}/dev/preview/index.bundle?platform=web&dev=false&minify=false`,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
  },
});
