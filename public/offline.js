// A service worker that lets the app start without a connection. The network comes first, so it is never out of date.
const CACHE = 'app';

async function keepOnly(addresses) {
  const cache = await caches.open(CACHE);
  await cache.addAll(addresses);
  const stale = (await cache.keys()).filter(({ url }) => !addresses.includes(url));
  await Promise.all(stale.map((request) => cache.delete(request)));
}

addEventListener('install', () => self.skipWaiting());

addEventListener('message', (event) => event.waitUntil(keepOnly(event.data)));

addEventListener('fetch', (event) => {
  const kept = async () => (await caches.match(event.request, { ignoreSearch: true })) ?? Response.error();
  event.respondWith(fetch(event.request).catch(kept));
});
