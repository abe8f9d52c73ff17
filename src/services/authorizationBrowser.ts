import { openAuthSessionAsync } from 'expo-web-browser';

/** Shows `url` in the in-app browser. Resolves to the return link, or null if it was closed. */
export async function openAuthorizationPage(
  url: string,
  returnUrl: string,
): Promise<string | null> {
  const result = await openAuthSessionAsync(url, returnUrl);
  return result.type === 'success' ? result.url : null;
}
