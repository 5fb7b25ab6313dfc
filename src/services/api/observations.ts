import { z } from 'zod';
import type { Observation, ObservationPage } from '../../types/api';
import { type HttpClient, sendRequest } from './httpClient';
import { speciesRecordSchema } from './speciesRecordSchema';

/** One page, small enough to arrive within the timeout on a weak signal. */
export const MAX_ONLINE_OBSERVATION_COUNT = 500;

const pageSchema: z.ZodType<ObservationPage> = z.object({
  items: z
    .array(speciesRecordSchema.extend({ observedOn: z.iso.date(), source: z.string() }))
    .max(MAX_ONLINE_OBSERVATION_COUNT),
  nextCursor: z.string().nullable(),
});

/** Reads the first page only: the server can hold tens of thousands of records of one species. */
export async function fetchNewestObservations(
  httpClient: HttpClient,
  speciesId: string,
): Promise<Observation[]> {
  const response = await sendRequest(httpClient, {
    url: '/observations',
    params: { speciesId, limit: MAX_ONLINE_OBSERVATION_COUNT },
  });
  return pageSchema.parse(response.data).items;
}
