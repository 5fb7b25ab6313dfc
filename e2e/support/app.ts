import type { Page } from '@playwright/test';
import type { SimulatorState } from '../../dev/preview/simulator';
import { USER_DATABASE_NAME } from '../../src/services/storage/userDatabase';

export const DOWNLOAD_TIMEOUT_MS = 240_000;
export const USER_DATABASE_PATH = `/device/databases/${USER_DATABASE_NAME}`;

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Ignores the screens that stay mounted under the current one. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .and(page.locator(':not([aria-hidden="true"] *)'));
}

export async function waitForApp(page: Page, timeout?: number) {
  await page.getByRole('tab', { name: 'Guide' }).waitFor({ timeout });
}

export async function installPack(page: Page) {
  await page.goto('/');
  await getButton(page, /^Download/).click();
  await waitForApp(page, DOWNLOAD_TIMEOUT_MS);
}

export async function restartApp(page: Page) {
  await page.reload();
  await waitForApp(page);
}

export async function openTab(
  page: Page,
  name: 'Map' | 'Guide' | 'Identify' | 'Sightings' | 'Checklist',
) {
  await page.getByRole('tab', { name }).click();
}

/** The change outlasts a restart. */
export async function simulateDevice(page: Page, state: Partial<SimulatorState>) {
  await page.evaluate(`simulator.setState(${JSON.stringify(state)})`);
}

/** Restarts the app with `Date.now()` running from `time`. Timers keep their real durations. */
export async function restartAppAt(page: Page, time: Date) {
  await page.addInitScript(offsetMs => {
    Date.now = () => Math.round(performance.timeOrigin + performance.now() + offsetMs);
  }, time.getTime() - Date.now());
  await restartApp(page);
}
