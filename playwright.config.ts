import { spawnSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import { PREVIEW_URL } from '@/test/e2e/support/addresses';

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ?? spawnSync('which', ['chromium']).stdout.toString().trim();
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // MapLibre needs WebGL, which Chromium draws in software only with this flag.
      args: ['--enable-unsafe-swiftshader', '--disable-quic'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'test/e2e/acceptance' },
    { name: 'flows', testDir: 'test/e2e', testIgnore: '**/acceptance/**' },
    { name: 'benchmark', testDir: 'benchmark', fullyParallel: false },
    { name: 'screenshots', testDir: 'test/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: 'tsx test/e2e/support/startStack.ts',
    url: PREVIEW_URL,
    timeout: 15 * 60_000,
    reuseExistingServer: !process.env.CI,
    stdout: 'pipe',
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },
});
