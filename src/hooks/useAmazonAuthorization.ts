import { useState } from 'react';

import { openAuthorizationPage } from '@/services/authorizationBrowser';

/** The return link carries `code` after an approval, else `error`. */
export type ReturnParams = { code?: string; error?: string };

type AuthorizationRequest = {
  returnUrl: string;
  fetchAuthorizationUrl: () => Promise<{ authorization_url: string }>;
  /** Android also delivers the link to the navigator, so navigate with the same parameters. */
  onReturn: (params: ReturnParams) => void;
};

async function runAuthorizationSession({
  returnUrl,
  fetchAuthorizationUrl,
  onReturn,
}: AuthorizationRequest) {
  const { authorization_url: authorizationUrl } = await fetchAuthorizationUrl();
  const returnLink = await openAuthorizationPage(authorizationUrl, returnUrl);
  if (returnLink === null) return;
  const { searchParams } = new URL(returnLink);
  onReturn({
    code: searchParams.get('code') ?? undefined,
    error: searchParams.get('error') ?? undefined,
  });
}

/** Sends the owner to one of Amazon's consent pages. */
export function useAmazonAuthorization() {
  const [isWaiting, setIsWaiting] = useState(false);
  const [error, setError] = useState<unknown>();

  function requestAuthorization(request: AuthorizationRequest) {
    setError(undefined);
    setIsWaiting(true);
    void runAuthorizationSession(request)
      .catch(setError)
      .finally(() => setIsWaiting(false));
  }

  return { requestAuthorization, isWaiting, error };
}
