import { createURL } from 'expo-linking';

import { useConnectStoreMutation, type SupportedMarketplace } from '@/lib/api/generated';
import { navigate } from '@/navigation/navigate';
import { useRouteParams } from '@/navigation/useRouteParams';

import { useAmazonAuthorization } from './useAmazonAuthorization';

/** Sends the owner to Amazon, and puts the result in the parameters of the ConnectStore route. */
export function useStoreAuthorization() {
  const params = useRouteParams('ConnectStore');
  const [connectStore] = useConnectStoreMutation();
  const { requestAuthorization, isWaiting, error } = useAmazonAuthorization();
  const renewal =
    params?.amazon_callback_uri && params.amazon_state
      ? { amazon_callback_uri: params.amazon_callback_uri, amazon_state: params.amazon_state }
      : undefined;

  function startAuthorization({ id: marketplaceId, region }: SupportedMarketplace) {
    const returnUrl = createURL('app/connect-store', { queryParams: { marketplaceId } });
    const connectStoreRequest = {
      region,
      marketplace_id: marketplaceId,
      return_url: returnUrl,
      renewal,
    };
    requestAuthorization({
      returnUrl,
      fetchAuthorizationUrl: () => connectStore({ connectStoreRequest }).unwrap(),
      onReturn: (returnParams) => navigate('ConnectStore', { marketplaceId, ...returnParams }),
    });
  }

  return { startAuthorization, isWaiting, error, isRenewal: renewal !== undefined };
}
