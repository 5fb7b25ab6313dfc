import { z } from 'zod';
import type { DailyFeed } from '../../types/api';
import type { FeedCache } from '../../types/sighting';
import { type HttpClient, sendRequest } from './httpClient';
import { speciesRecordSchema } from './speciesRecordSchema';

const feedSchema: z.ZodType<DailyFeed> = z.object({
  items: z.array(
    speciesRecordSchema.extend({
      placeName: z.string(),
      reportedAt: z.iso.datetime({ offset: true }),
    }),
  ),
});

/**
 * Resolves to null if the feed still matches `cachedEtag`. Rejects for any response that is not a
 * feed, such as a captive portal's login page with status 200.
 */
export async function fetchDailyFeed(
  httpClient: HttpClient,
  cachedEtag: string | null,
): Promise<Pick<FeedCache, 'entries' | 'etag'> | null> {
  const response = await sendRequest(httpClient, {
    url: '/sightings/daily',
    headers: cachedEtag === null ? {} : { 'If-None-Match': cachedEtag },
    validateStatus: status => status === 200 || (status === 304 && cachedEtag !== null),
  });
  if (response.status === 304) {
    return null;
  }
  const { items } = feedSchema.parse(response.data);
  const { etag } = response.headers;
  return {
    entries: items.map(item => ({ ...item, reportedAt: Date.parse(item.reportedAt) })),
    etag: typeof etag === 'string' ? etag : null,
  };
}
