import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  projects: [
    { name: 'browser', testDir: 'tests/browser' },
    // These read provider replies kept outside the repository.
    { name: 'recorded', testDir: 'tests/recorded' },
  ],
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: which.sync(process.env.CHROMIUM || 'chromium'),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
        '--disable-sync',
        // A request that a test forgot to fake must not reach a real provider.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
  webServer: {
    command: 'tsx scripts/cli.ts',
    env: { PORT: process.env.PORT ?? '0' },
    // Playwright copies a named group into the environment, and this one is its default baseURL.
    wait: { stdout: /(?<playwright_test_base_url>http:\/\/127\.0\.0\.1:\d+)\n/ },
  },
});
