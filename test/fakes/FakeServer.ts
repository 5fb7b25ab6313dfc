import { AxiosError, AxiosHeaders, CanceledError, type InternalAxiosRequestConfig } from 'axios';
import { createHttpClient } from '../../src/services/api/httpClient';
import type { TestPack } from '../testPack';

export interface FakeRequest {
  path: string;
  query: URLSearchParams;
  headers: AxiosHeaders;
  body?: unknown;
}

export interface FakeResponse {
  status: number;
  headers?: Record<string, string>;
  body?: unknown;
}

type RequestHandler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

export const MANIFEST_PATH = '/pack/manifest.json';

/** Returns the request's byte range, with an exclusive end, or null if it has none. */
export function getByteRange({ headers }: FakeRequest) {
  const match = /^bytes=(\d+)-(\d+)$/.exec(String(headers.get('Range')));
  return match && { start: Number(match[1]), end: Number(match[2]) + 1 };
}

function isPackFileRequest({ path }: FakeRequest) {
  return path.startsWith('/pack/') && path !== MANIFEST_PATH;
}

/** Answers the HTTP client and the fake downloader. A handler that throws is a lost connection. */
export class FakeServer {
  readonly httpClient = createHttpClient('https://api.test');
  readonly requests: FakeRequest[] = [];
  /** By path. A path without a handler falls to the published pack. */
  readonly handlers = new Map<string, RequestHandler>();
  /** Replaces `servePack` for every pack file but the manifest. */
  packFileHandler: RequestHandler | null = null;
  isReachable = true;
  isRangeSupported = true;

  private manifest: TestPack['manifest'] | null = null;
  private readonly packFiles = new Map<string, Uint8Array>();

  constructor() {
    this.httpClient.defaults.adapter = config => this.handleClientRequest(config);
  }

  get packFileRequests() {
    return this.requests.filter(isPackFileRequest);
  }

  /** Like the real server, it keeps serving the files of the previous pack. */
  publishPack({ manifest, files }: TestPack) {
    this.manifest = manifest;
    files.forEach((bytes, path) => this.packFiles.set(`/pack/${path}`, bytes));
  }

  async handleRequest(url: string, headers: AxiosHeaders, body?: unknown): Promise<FakeResponse> {
    if (!this.isReachable) {
      throw new Error(`Cannot reach ${url}`);
    }
    const { pathname, searchParams } = new URL(url);
    const request = { path: pathname, query: searchParams, headers, body };
    this.requests.push(request);
    const handler =
      this.handlers.get(pathname) ?? (isPackFileRequest(request) ? this.packFileHandler : null);
    return (await handler?.(request)) ?? this.servePack(request);
  }

  servePack(request: FakeRequest): FakeResponse {
    if (request.path === MANIFEST_PATH && this.manifest) {
      return { status: 200, body: this.manifest };
    }
    const bytes = this.packFiles.get(request.path);
    if (!bytes) {
      return { status: 404 };
    }
    const range = this.isRangeSupported && getByteRange(request);
    return range
      ? { status: 206, body: bytes.subarray(range.start, range.end) }
      : { status: 200, body: bytes };
  }

  private async handleClientRequest(config: InternalAxiosRequestConfig) {
    const {
      status,
      headers = {},
      body,
    } = await new Promise<FakeResponse>((resolve, reject) => {
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      this.handleRequest(this.httpClient.getUri(config), config.headers, config.data).then(
        resolve,
        () => reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
      );
    });
    const response = { status, statusText: '', headers, data: body, config };
    if (!config.validateStatus?.(status)) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  }
}
