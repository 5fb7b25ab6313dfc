import { type BrowserContext, expect, type Page, test as base } from '@playwright/test';
import { installPack, USER_DATABASE_PATH, waitForApp } from './app';

const SNAPSHOT_PATH = '/device/snapshots/after-install.db';

/** Copies a file on the stand-in disk, from a page of the preview's origin that does not run the app. */
async function copyDeviceFile(page: Page, sourcePath: string, targetPath: string) {
  await page.goto('/serviceWorker.js');
  await page.evaluate(
    async ([source, target]) => {
      const cache = await caches.open('device');
      await cache.put(target, (await cache.match(source))!);
    },
    [sourcePath, targetPath],
  );
}

/** Gives the page a phone's status bar and, on the taller phone, its home indicator. */
async function applySafeArea(page: Page) {
  const insets =
    page.viewportSize()!.height > 700 ? { top: 47, bottom: 24 } : { top: 20, bottom: 0 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/**
 * `page` is a phone without the app's data. `app` is a phone on the Map tab just after the first
 * download: each worker downloads the pack once, and each test gets a fresh user database.
 */
export const test = base.extend<{ app: Page }, { installedContext: BrowserContext }>({
  installedContext: [
    async ({ browser }, provide, { project }) => {
      const { viewport, deviceScaleFactor, timezoneId, hasTouch, contextOptions } = project.use;
      const baseURL = process.env.PLAYWRIGHT_TEST_BASE_URL;
      const context = await browser.newContext({
        ...contextOptions,
        baseURL,
        viewport,
        deviceScaleFactor,
        timezoneId,
        hasTouch,
      });
      const page = await context.newPage();
      await installPack(page);
      await copyDeviceFile(page, USER_DATABASE_PATH, SNAPSHOT_PATH);
      await page.close();
      await provide(context);
      await context.close();
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  async page({ page }, provide) {
    await applySafeArea(page);
    await provide(page);
  },

  async app({ installedContext }, provide) {
    const page = await installedContext.newPage();
    await applySafeArea(page);
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await copyDeviceFile(page, SNAPSHOT_PATH, USER_DATABASE_PATH);
    await page.evaluate(() => localStorage.clear());
    await page.goto('/');
    await waitForApp(page);
    await provide(page);
    await page.close();
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
