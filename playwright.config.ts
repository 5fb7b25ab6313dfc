import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

function defineScreenshotProject(width: number, height: number) {
  return {
    name: `screens-${width}`,
    testDir: 'e2e/screenshots',
    testMatch: '*.screens.ts',
    timeout: 240_000,
    use: {
      viewport: { width, height },
      deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 2),
      contextOptions: { reducedMotion: 'reduce' } as const,
    },
  };
}

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: 'build/test-results',
  reporter: 'list',
  // Each worker downloads the whole pack once and renders maps in software.
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    // Without a GPU, Chromium's software compositor is much faster than its emulated one.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu-compositing'] },
    viewport: { width: 390, height: 844 },
    // Far from the park, so that a time shown in the phone's own zone fails a test.
    timezoneId: 'America/Los_Angeles',
    hasTouch: true,
    actionTimeout: 30_000,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    defineScreenshotProject(390, 844),
    defineScreenshotProject(320, 568),
  ],
});
