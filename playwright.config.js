const { existsSync } = require('node:fs');
const path = require('node:path');
const { defineConfig } = require('@playwright/test');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);
  }
  return executablePath;
}

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.js',
  // The tests import the real server, which Node runs as it is.
  build: { external: ['**/server/**'] },
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.js' },
    { name: 'screenshots', testMatch: '*.capture.js', timeout: 600_000 },
    { name: 'benchmarks', testMatch: '*.benchmark.js' },
  ],
});
