/** A phone has the app's files without a service worker. */
export function registerServiceWorker(): void {}
