import { defineConfig } from '@playwright/test';
import which from 'which';

const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium');
const port = Number(process.env.PREVIEW_PORT ?? 4173);
// A development build keeps React's warnings, which the scenario tests treat as failures.
const mode = process.env.PREVIEW_MODE ?? 'development';
const viteOptions = `--config dev/preview/vite.config.mts --outDir ../../dist/preview-${port} --logLevel error`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
    {
      name: 'bench',
      testDir: 'bench/screens',
      testMatch: 'interactions.ts',
      use: { launchOptions: { executablePath, args: ['--js-flags=--jitless'] } },
    },
  ],
  webServer: {
    command: `vite build --sourcemap --mode ${mode} ${viteOptions} && vite preview --port ${port} ${viteOptions}`,
    env: { NODE_ENV: mode },
    port,
    timeout: 180_000,
  },
});
