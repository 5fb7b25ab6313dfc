import type { PackManifest } from '../../types/api';
import { assertNotAborted, rejectOnAbort } from '../pack/abortSignals';
import { parseManifest } from '../pack/manifest';
import { PackError } from '../pack/PackError';
import { type HttpClient, isNetworkError, sendRequest } from './httpClient';

/** The manifest is about 250 kB, which a slow connection cannot fetch within the default timeout. */
const MANIFEST_TIMEOUT_MS = 30_000;

export async function fetchManifest(
  httpClient: HttpClient,
  signal: AbortSignal,
): Promise<PackManifest> {
  assertNotAborted(signal);
  try {
    const request = sendRequest(httpClient, { url: '/pack/manifest.json' }, MANIFEST_TIMEOUT_MS);
    return parseManifest((await rejectOnAbort(request, signal)).data);
  } catch (error) {
    throw isNetworkError(error) ? new PackError({ reason: 'noNetwork' }, String(error)) : error;
  }
}
