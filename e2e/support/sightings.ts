import type { Page } from '@playwright/test';
import { REFRESH_INTERVAL_MS } from '../../src/services/sightings/feedThrottle';
import { restartAppAt } from './app';

export const FEED_URL = '/api/sightings/daily';

/** Restarts the app at a time when it requests the feed again. */
export async function restartAfterThrottle(page: Page) {
  await restartAppAt(page, new Date(Date.now() + REFRESH_INTERVAL_MS));
}
