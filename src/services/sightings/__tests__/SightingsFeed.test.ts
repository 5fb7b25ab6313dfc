import {
  buildDailySighting,
  FEED_PATH,
  listFeedRequests,
  LOGIN_PAGE_RESPONSE,
  publishFeed,
  stallFeed,
} from '../../../../test/dailyFeed';
import { createFakeDevice } from '../../../../test/fakeDevice';
import type { FakeResponse } from '../../../../test/fakes/FakeServer';
import { DAY_MS, HOUR_MS } from '../../../utils/parkTime';
import { openUserDatabase } from '../../storage/userDatabase';
import { REFRESH_INTERVAL_MS } from '../feedThrottle';
import { SightingsFeed } from '../SightingsFeed';

/** Returns a feed that has fetched the entry `lion-2`. `restartFeed` simulates another launch. */
async function createFetchedFeed() {
  const { server, sqlite } = createFakeDevice();
  const database = await openUserDatabase(sqlite);
  async function restartFeed() {
    const feed = new SightingsFeed(database, server.httpClient);
    await feed.refreshEntries();
    return feed;
  }
  publishFeed(server, [buildDailySighting()]);
  return { server, sqlite, restartFeed, feed: await restartFeed() };
}

async function refreshAfter(feed: SightingsFeed, elapsedMs: number) {
  jest.setSystemTime(Date.now() + elapsedMs);
  await feed.refreshEntries();
}

function listEntryIds(feed: SightingsFeed) {
  return feed.store.getState().entries.map(entry => entry.id);
}

describe('successful responses', () => {
  it('parses reportedAt to epoch milliseconds', async () => {
    const { feed } = await createFetchedFeed();

    expect(feed.store.getState().entries[0].reportedAt).toBe(Date.now() - 2 * HOUR_MS);
  });

  it('replaces the stored entries on 200', async () => {
    const { feed, server, restartFeed } = await createFetchedFeed();
    publishFeed(server, [buildDailySighting({ id: 'newer' })]);

    await refreshAfter(feed, REFRESH_INTERVAL_MS);

    expect(listEntryIds(await restartFeed())).toEqual(['newer']);
  });

  it('sends the ETag and keeps the entries array on 304', async () => {
    const { feed, server } = await createFetchedFeed();
    const { entries, etag } = feed.store.getState();

    await refreshAfter(feed, REFRESH_INTERVAL_MS);

    expect(listFeedRequests(server)[1].headers.get('If-None-Match')).toBe(etag);
    expect(feed.store.getState().entries).toBe(entries);
  });

  it('restores the same state after a restart', async () => {
    const { feed, restartFeed } = await createFetchedFeed();

    expect((await restartFeed()).store.getState()).toEqual(feed.store.getState());
  });
});

describe('throttle', () => {
  it.each([
    { scenario: 'within 10 minutes of a 200', delays: [REFRESH_INTERVAL_MS - 1], expectedCount: 1 },
    { scenario: 'after 10 minutes', delays: [REFRESH_INTERVAL_MS], expectedCount: 2 },
    { scenario: 'within 10 minutes of a 304', delays: [REFRESH_INTERVAL_MS, 1], expectedCount: 2 },
    { scenario: 'after the clock is set back', delays: [-DAY_MS, 1], expectedCount: 2 },
  ])('totals $expectedCount requests $scenario', async ({ delays, expectedCount }) => {
    const { feed, server } = await createFetchedFeed();

    for (const delayMs of delays) {
      await refreshAfter(feed, delayMs);
    }

    expect(listFeedRequests(server)).toHaveLength(expectedCount);
  });

  it('survives a restart', async () => {
    const { server, restartFeed } = await createFetchedFeed();

    await restartFeed();

    expect(listFeedRequests(server)).toHaveLength(1);
  });

  it('shares one request between concurrent calls', async () => {
    const { feed, server } = await createFetchedFeed();

    await Promise.all([refreshAfter(feed, REFRESH_INTERVAL_MS), feed.refreshEntries()]);

    expect(listFeedRequests(server)).toHaveLength(2);
  });
});

describe.each<[string, FakeResponse]>([
  ['status 500', { status: 500, body: { message: 'internal error' } }],
  ['a Wi-Fi login page', LOGIN_PAGE_RESPONSE],
  ['JSON without items', { status: 200, body: {} }],
  ['a malformed item', { status: 200, body: { items: [{ id: 'incomplete' }] } }],
])('after %s', (_, response) => {
  it('changes only the status, in memory and in the database', async () => {
    const { feed, server, restartFeed } = await createFetchedFeed();
    const expected = { ...feed.store.getState(), status: 'failed' };
    server.handlers.set(FEED_PATH, () => response);

    await refreshAfter(feed, REFRESH_INTERVAL_MS);

    expect(feed.store.getState()).toEqual(expected);
    expect((await restartFeed()).store.getState()).toEqual(expected);
  });

  it('allows an immediate retry', async () => {
    const { feed, server } = await createFetchedFeed();
    server.handlers.set(FEED_PATH, () => response);
    await refreshAfter(feed, REFRESH_INTERVAL_MS);

    await feed.refreshEntries();

    expect(listFeedRequests(server)).toHaveLength(3);
  });
});

it('aborts a request after 10 seconds', async () => {
  const { feed, server } = await createFetchedFeed();
  stallFeed(server);
  refreshAfter(feed, REFRESH_INTERVAL_MS);

  await jest.advanceTimersByTimeAsync(9999);
  expect(feed.store.getState().isFetching).toBe(true);
  await jest.advanceTimersByTimeAsync(1);
  expect(feed.store.getState()).toMatchObject({ isFetching: false, status: 'stale' });
});

it('shows new entries and keeps the stored ones when the database write fails', async () => {
  const { feed, server, sqlite, restartFeed } = await createFetchedFeed();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  publishFeed(server, [buildDailySighting({ id: 'newer' })]);
  sqlite.failingPattern = /INTO daily_feed_cache/;

  await refreshAfter(feed, REFRESH_INTERVAL_MS);
  server.isReachable = false;

  expect(listEntryIds(feed)).toEqual(['newer']);
  expect(listEntryIds(await restartFeed())).toEqual(['lion-2']);
});
