/** Call it once everything has loaded: what the page has fetched by then is the whole app. */
export async function keepForOffline(): Promise<void> {
  // Plain http has no service workers.
  if (__DEV__ || !navigator.serviceWorker || !navigator.onLine) return;
  const fetched = performance.getEntriesByType('resource').map(({ name }) => name);
  const addresses = [location.origin + location.pathname, ...fetched].filter((address) => address.startsWith('http'));
  await navigator.serviceWorker.register('offline.js');
  (await navigator.serviceWorker.ready).active?.postMessage([...new Set(addresses)]);
}
