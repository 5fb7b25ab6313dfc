import { isAxiosError } from 'axios';
import { z } from 'zod';
import type { PickedPhoto } from '../../types/adapters';
import type { PlantMatch } from '../../types/api';
import { type HttpClient, isNetworkError, sendRequest } from './httpClient';

/** Allows for five resized photos on a weak mobile connection, and for the server's queue. */
export const UPLOAD_TIMEOUT_MS = 90_000;

export type UploadFailure = 'network' | 'serverBusy' | 'photoRejected' | 'serverError';

const FAILURES_BY_STATUS: Partial<Record<number, UploadFailure>> = {
  413: 'photoRejected',
  415: 'photoRejected',
  429: 'serverBusy',
  503: 'serverBusy',
};

const plantMatchesSchema: z.ZodType<PlantMatch[]> = z.array(
  z.object({ speciesId: z.string(), score: z.number().min(0).max(1) }),
);

export async function fetchPlantMatches(
  httpClient: HttpClient,
  photos: readonly PickedPhoto[],
): Promise<PlantMatch[]> {
  const form = new FormData();
  photos.forEach(photo => form.append('photos', photo.formPart));
  const response = await sendRequest(
    httpClient,
    { method: 'POST', url: '/identify/plant', data: form },
    UPLOAD_TIMEOUT_MS,
  );
  return plantMatchesSchema.parse(response.data);
}

/** Classifies a rejection of `fetchPlantMatches`. */
export function classifyUploadError(error: unknown): UploadFailure {
  if (isNetworkError(error)) {
    return 'network';
  }
  const response = isAxiosError(error) ? error.response : undefined;
  return (response && FAILURES_BY_STATUS[response.status]) ?? 'serverError';
}
