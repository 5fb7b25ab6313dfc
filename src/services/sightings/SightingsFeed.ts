import { createStore } from 'zustand/vanilla';
import type { SqlDatabase } from '../../types/adapters';
import type { FeedState } from '../../types/sighting';
import { fetchDailyFeed } from '../api/dailyFeed';
import { type HttpClient, isNetworkError } from '../api/httpClient';
import { EMPTY_FEED_CACHE, loadFeedCache, saveFeedCache, saveFeedStatus } from './feedCache';
import { getThrottleDelayMs } from './feedThrottle';

/** The daily feed and its cache. After a database error it continues in memory. */
export class SightingsFeed {
  readonly store = createStore<FeedState>(() => ({ ...EMPTY_FEED_CACHE, isFetching: false }));

  private readonly database: SqlDatabase;
  private readonly httpClient: HttpClient;
  private runningRefresh: Promise<void> | null = null;

  constructor(database: SqlDatabase, httpClient: HttpClient) {
    this.database = database;
    this.httpClient = httpClient;
  }

  /**
   * Loads the stored cache if necessary, then requests the feed unless it is throttled. Concurrent
   * calls share one request. It never rejects: a failure changes only `status`.
   */
  refreshEntries(): Promise<void> {
    this.runningRefresh ??= this.runRefresh().finally(() => {
      this.runningRefresh = null;
    });
    return this.runningRefresh;
  }

  private async runRefresh(): Promise<void> {
    if (this.store.getState().lastFetchedAt === null) {
      await this.restoreCache();
    }
    if (getThrottleDelayMs(this.store.getState().lastFetchedAt, Date.now()) === 0) {
      await this.fetchEntries();
      await this.persistCache();
    }
  }

  private async fetchEntries(): Promise<void> {
    this.store.setState({ isFetching: true });
    try {
      const changes = await fetchDailyFeed(this.httpClient, this.store.getState().etag);
      this.store.setState({
        ...changes,
        lastFetchedAt: Date.now(),
        status: 'fresh',
        isFetching: false,
      });
    } catch (error) {
      this.store.setState({
        status: isNetworkError(error) ? 'stale' : 'failed',
        isFetching: false,
      });
    }
  }

  private async restoreCache(): Promise<void> {
    try {
      this.store.setState(await loadFeedCache(this.database));
    } catch (error) {
      console.warn('Cannot read the daily feed cache', error);
    }
  }

  private async persistCache(): Promise<void> {
    const state = this.store.getState();
    try {
      await (state.status === 'fresh'
        ? saveFeedCache(this.database, state)
        : saveFeedStatus(this.database, state.status));
    } catch (error) {
      console.warn('Cannot write the daily feed cache', error);
    }
  }
}
