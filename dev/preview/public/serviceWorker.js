/* eslint-env serviceworker */

// Serves the stand-in file system, so that images and the map load it by URL without the network.
self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', event => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', event => {
  if (new URL(event.request.url).pathname.startsWith('/device/')) {
    event.respondWith(
      caches
        .match(event.request.url)
        .then(response => response ?? new Response(null, { status: 404 })),
    );
  }
});
