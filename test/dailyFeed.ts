import type { DailySighting } from '../src/types/api';
import { HOUR_MS } from '../src/utils/parkTime';
import { SATARA } from './factories';
import type { FakeResponse, FakeServer } from './fakes/FakeServer';
import { createPendingPromise } from './packFixtures';
import { hashBytes } from './testPack';

export const FEED_PATH = '/sightings/daily';

export const LOGIN_PAGE_RESPONSE: FakeResponse = {
  status: 200,
  headers: { etag: '"login-page"' },
  body: '<html><body>Log in to the camp Wi-Fi</body></html>',
};

export function buildDailySighting({
  ageHours = 2,
  speciesId = 'lion',
  ...overrides
}: Partial<DailySighting> & { ageHours?: number } = {}): DailySighting {
  return {
    id: `${speciesId}-${ageHours}`,
    speciesId,
    ...SATARA,
    placeName: 'S100 near Satara',
    reportedAt: new Date(Date.now() - ageHours * HOUR_MS).toISOString(),
    ...overrides,
  };
}

/** Like the real server, it derives the ETag from `items` and answers a matching one with 304. */
export function publishFeed(server: FakeServer, items: DailySighting[]) {
  const etag = `"${hashBytes(JSON.stringify(items))}"`;
  server.handlers.set(FEED_PATH, ({ headers }) =>
    headers.get('If-None-Match') === etag
      ? { status: 304 }
      : { status: 200, headers: { etag }, body: { items } },
  );
}

export function stallFeed(server: FakeServer) {
  server.handlers.set(FEED_PATH, createPendingPromise);
}

export function listFeedRequests(server: FakeServer) {
  return server.requests.filter(request => request.path === FEED_PATH);
}
