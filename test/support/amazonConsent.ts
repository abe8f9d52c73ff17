import axios from 'axios';
import { openAuthSessionAsync } from 'expo-web-browser';

const NO_REDIRECTS = { maxRedirects: 0, validateStatus: null, adapter: 'http' };

/** Answers fake Amazon's consent page, and returns the link back to the app. */
export async function answerConsent(url: string, decision: 'allow' | 'deny', sellerId?: string) {
  const { data: page } = await axios.get<string>(url);
  const account = sellerId ?? /name="account" value="([^"]+)"/.exec(page)?.[1] ?? '';
  const form = new URLSearchParams({ account, decision }).toString();
  const consent = await axios.post(url, form, NO_REDIRECTS);
  const callback = await axios.get(consent.headers.location, NO_REDIRECTS);
  return callback.headers.location as string;
}

/** The test file must mock expo-web-browser. */
export function stubBrowser(getReturnLink: (url: string) => Promise<string>) {
  jest
    .mocked(openAuthSessionAsync)
    .mockImplementationOnce(async (url) => ({ type: 'success', url: await getReturnLink(url) }));
}
