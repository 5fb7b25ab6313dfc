import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';

const DEFAULT_TIMEOUT_MS = 10_000;

export type HttpClient = AxiosInstance;

export function createHttpClient(baseUrl: string): HttpClient {
  return axios.create({ baseURL: baseUrl });
}

/**
 * Sends a request that is aborted after `timeoutMs`; Android's HTTP client has no timeout of its
 * own. The body is `unknown` until the caller validates it.
 */
export async function sendRequest(
  httpClient: HttpClient,
  config: AxiosRequestConfig,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<AxiosResponse<unknown>> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await httpClient.request<unknown>({ ...config, signal: controller.signal });
  } finally {
    clearTimeout(timer);
  }
}

/** True if the request timed out or reached no server, as opposed to receiving an error status. */
export function isNetworkError(error: unknown): boolean {
  return axios.isAxiosError(error) && error.response === undefined;
}
