/** The service worker lets the app open offline. A browser that has none, or refuses it, still runs the app online. */
export function registerBackgroundWork() {
  navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
}
