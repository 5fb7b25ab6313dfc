import { createHash } from 'node:crypto';
import { RETRY_DELAYS_MS } from '../src/services/pack/downloadFiles';
import { getMapDirectory } from '../src/services/pack/manifest';
import { PackStorage } from '../src/services/pack/PackStorage';
import { sumValues } from '../src/utils/math';
import { createFakeDevice, type FakeDevice, installTestPack } from './fakeDevice';
import { type FakeRequest, type FakeResponse, getByteRange } from './fakes/FakeServer';
import { buildTestPack, hashBytes, padToExpectedCounts, type TestPack } from './testPack';

export const MEBIBYTE = 1024 * 1024;
export const ALL_RETRIES_MS = sumValues(RETRY_DELAYS_MS);

/** The bytes do not repeat, so a chunk stored at the wrong offset changes the file's hash. */
export function generateBytes(seed: string, byteCount: number) {
  return createHash('shake128', { outputLength: byteCount }).update(seed).digest();
}

/** Builds a pack that passes the download's count check. */
export function buildCompletePack(options: Parameters<typeof buildTestPack>[0] = {}) {
  return buildTestPack({ ...options, species: padToExpectedCounts(options.species) });
}

export async function createPackDevice(publishedPack: TestPack, installedPack?: TestPack) {
  const device = createFakeDevice();
  device.server.publishPack(publishedPack);
  if (installedPack) {
    await installTestPack(device, installedPack);
  }
  return device;
}

export function overrideManifest(
  pack: TestPack,
  overrides: Partial<TestPack['manifest']>,
): TestPack {
  return { ...pack, manifest: { ...pack.manifest, ...overrides } };
}

export function getTilesPath({ manifest }: TestPack) {
  return `${getMapDirectory(manifest)}/tiles.mbtiles`;
}

export function resolvePackPath({ fileSystem }: FakeDevice, relativePath: string) {
  return new PackStorage(fileSystem).resolvePath(relativePath);
}

/** Returns the sorted paths of all files on the device, relative to the pack directory. */
export function listStoredPaths(device: FakeDevice) {
  const packDirectory = resolvePackPath(device, '');
  return Array.from(device.fileSystem.files.keys(), path => path.replace(packDirectory, '')).sort();
}

export function listPackPaths({ files }: TestPack) {
  return [...files.keys()].sort();
}

/** Returns the sorted, distinct manifest paths that the device has requested. */
export function listRequestedPaths({ server }: FakeDevice) {
  return [...new Set(server.packFileRequests.map(({ path }) => path.replace('/pack/', '')))].sort();
}

/** Hashes every file of `pack` on the device, independently of the app's verification. */
export function listDamagedPaths(device: FakeDevice, { manifest }: Pick<TestPack, 'manifest'>) {
  return manifest.files
    .filter(({ path, sha256 }) => {
      const bytes = device.fileSystem.files.get(resolvePackPath(device, path));
      return !bytes || hashBytes(bytes) !== sha256;
    })
    .map(file => file.path);
}

export function createPendingPromise() {
  return new Promise<never>(() => {});
}

/** Passes each request for a range that starts at or beyond `offset` to `handler`. */
export function interceptFromOffset(
  { server }: FakeDevice,
  offset: number,
  handler: (request: FakeRequest) => FakeResponse | Promise<FakeResponse>,
) {
  server.packFileHandler = request =>
    (getByteRange(request)?.start ?? -1) >= offset ? handler(request) : server.servePack(request);
}

/** Takes the device offline at the first request for a range that starts at or beyond `offset`. */
export function disconnectAtOffset(device: FakeDevice, offset: number) {
  interceptFromOffset(device, offset, () => {
    device.server.packFileHandler = null;
    device.connectivity.setOnline(false);
    throw new Error('The connection was lost');
  });
}

export function corruptBytes(bytes: Uint8Array) {
  const corruptedBytes = Buffer.from(bytes);
  corruptedBytes[Math.floor(bytes.length / 2)] += 1;
  return corruptedBytes;
}
