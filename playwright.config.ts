import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/browser/findChromium';
import { PHONE_CONTEXT_OPTIONS } from './scripts/browser/openPreview';

const port = Number(process.env.PREVIEW_PORT ?? 4183);

export default defineConfig({
  testDir: 'test',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: { ...PHONE_CONTEXT_OPTIONS, launchOptions: { executablePath: findChromium() } },
  webServer: {
    command: `vite build --logLevel error && vite preview --strictPort --port ${port}`,
    port,
  },
});
