import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  DATABASE_URL,
  findChromium,
} from './e2e/support/environment';

const PHONE_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

const SCREEN_STATES = {
  testDir: 'e2e/screens',
  testMatch: '*.ts',
  timeout: 240_000,
  // Animations then end at once, so that no capture falls in the middle of one.
  use: { contextOptions: { reducedMotion: 'reduce' } },
} as const;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes only on its retry is still reported, as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'benchmark', testDir: 'e2e/benchmarks', testMatch: '*.ts', timeout: 600_000 },
    { name: 'accessibility', ...SCREEN_STATES },
    ...PHONE_VIEWPORTS.map((viewport) => ({
      name: `screens-${viewport.width}`,
      ...SCREEN_STATES,
      use: { ...SCREEN_STATES.use, viewport, deviceScaleFactor: 1.5 },
    })),
  ],
  webServer: [
    {
      command: `.venv/bin/python -m dev --port ${API_PORT} --reset`,
      cwd: 'server',
      env: { DATABASE_URL },
      url: `${API_URL}/health`,
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
    },
    {
      // Without --clear, Metro's cache would keep an earlier EXPO_PUBLIC_API_URL.
      command: `expo export --clear --platform web --output-dir dist dev && sirv dev/dist --single --quiet --host 127.0.0.1 --port ${APP_PORT}`,
      env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      url: APP_URL,
      reuseExistingServer: !process.env.CI,
      timeout: 600_000,
    },
  ],
});
