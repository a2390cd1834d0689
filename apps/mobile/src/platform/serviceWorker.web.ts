/** Keeps the app's files in the browser, so that it starts offline. */
export function registerServiceWorker(): void {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (!('serviceWorker' in navigator)) return;
  // A failure costs only the offline start, and the next visit tries again.
  navigator.serviceWorker.register('/sw.js').catch(() => undefined);
}
