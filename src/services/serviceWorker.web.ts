/** Lets the browser load the app offline. `npm run build` generates the worker's script. */
export function registerServiceWorker(): void {
  // The worker downloads the whole build, which must not delay the first screen.
  window.addEventListener('load', () => {
    // Service workers exist only in a secure context. Without one, a reload needs a connection.
    navigator.serviceWorker?.register('/service-worker.js', { scope: '/app/' }).catch(() => {});
  });
}
