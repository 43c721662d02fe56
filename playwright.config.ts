import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const PREVIEW_ADDRESS = `127.0.0.1:${process.env.PREVIEW_PORT ?? 8765}`;

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (path) return path;
  throw new Error(`Set CHROMIUM_PATH, or put one of ${CHROMIUM_COMMANDS.join(', ')} on PATH.`);
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://${PREVIEW_ADDRESS}`,
    viewport: { width: 390, height: 844 },
    permissions: ['camera'],
    actionTimeout: 10_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--font-render-hinting=none',
        '--use-fake-device-for-media-stream',
      ],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
    { name: 'benchmark', testMatch: 'benchmark/*.benchmark.ts' },
  ],
  webServer: {
    command: `npx --no-install serve dev/dist --single --listen tcp://${PREVIEW_ADDRESS} --no-clipboard --no-compression --no-port-switching --no-request-logging`,
    env: { NO_UPDATE_CHECK: '1' },
    url: `http://${PREVIEW_ADDRESS}`,
  },
});
