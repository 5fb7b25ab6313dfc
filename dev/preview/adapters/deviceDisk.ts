/** Files by absolute path. The service worker serves each at the URL with the same path. */
export interface DeviceDisk {
  sizes: ReadonlyMap<string, number>;
  readFile(path: string): Promise<Blob>;
  writeFile(path: string, content: Blob): Promise<void>;
  deleteFile(path: string): Promise<void>;
}

async function startServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/serviceWorker.js');
  const registration = await serviceWorker.ready;
  if (!serviceWorker.controller) {
    registration.active?.postMessage('claim');
    await new Promise(resolve => serviceWorker.addEventListener('controllerchange', resolve));
  }
}

export async function openDeviceDisk(): Promise<DeviceDisk> {
  await startServiceWorker();
  const cache = await caches.open('device');
  const sizes = new Map(
    (await cache.matchAll()).map(({ headers }) => [
      headers.get('Content-Location')!,
      Number(headers.get('Content-Length')),
    ]),
  );

  return {
    sizes,
    async readFile(path) {
      const response = await cache.match(path);
      if (!response) {
        throw new Error(`${path} does not exist`);
      }
      return response.blob();
    },
    async writeFile(path, content) {
      const headers = { 'Content-Location': path, 'Content-Length': String(content.size) };
      await cache.put(path, new Response(content, { headers }));
      sizes.set(path, content.size);
    },
    async deleteFile(path) {
      if (!sizes.delete(path)) {
        throw new Error(`${path} does not exist`);
      }
      await cache.delete(path);
    },
  };
}
