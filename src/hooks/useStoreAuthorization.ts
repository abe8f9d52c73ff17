import { createURL } from 'expo-linking';
import { useState } from 'react';

import { useConnectStoreMutation, type SupportedMarketplace } from '@/lib/api/generated';
import { navigate } from '@/navigation/navigate';
import { useRouteParams } from '@/navigation/useRouteParams';
import { openAuthorizationPage } from '@/services/authorizationBrowser';

/** Sends the owner to Amazon, and puts the result in the parameters of the ConnectStore route. */
export function useStoreAuthorization() {
  const params = useRouteParams('ConnectStore');
  const [connectStore] = useConnectStoreMutation();
  const [isWaiting, setIsWaiting] = useState(false);
  const [error, setError] = useState<unknown>();
  const renewal =
    params?.amazon_callback_uri && params.amazon_state
      ? { amazon_callback_uri: params.amazon_callback_uri, amazon_state: params.amazon_state }
      : undefined;

  async function authorize({ id: marketplaceId, region }: SupportedMarketplace) {
    const returnUrl = createURL('app/connect-store', { queryParams: { marketplaceId } });
    const { authorization_url: authorizationUrl } = await connectStore({
      connectStoreRequest: {
        region,
        marketplace_id: marketplaceId,
        return_url: returnUrl,
        renewal,
      },
    }).unwrap();
    const returnLink = await openAuthorizationPage(authorizationUrl, returnUrl);
    if (returnLink === null) return;
    // Android also delivers the link to the navigator, with the same parameters.
    const { searchParams } = new URL(returnLink);
    navigate('ConnectStore', {
      marketplaceId,
      code: searchParams.get('code') ?? undefined,
      error: searchParams.get('error') ?? undefined,
    });
  }

  function startAuthorization(marketplace: SupportedMarketplace) {
    setError(undefined);
    setIsWaiting(true);
    void authorize(marketplace)
      .catch(setError)
      .finally(() => setIsWaiting(false));
  }

  return { startAuthorization, isWaiting, error, isRenewal: renewal !== undefined };
}
