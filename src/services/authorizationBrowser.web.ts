/**
 * Browsers block a window that opens after a request, so the tab itself goes to `url`, and the
 * return link loads the app again. The promise resolves only if the user comes back with Back.
 */
export function openAuthorizationPage(url: string, _returnUrl: string): Promise<string | null> {
  window.location.assign(url);
  return new Promise((resolve) => {
    window.addEventListener('pageshow', () => resolve(null), { once: true });
  });
}
