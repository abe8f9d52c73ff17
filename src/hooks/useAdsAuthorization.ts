import { createURL } from 'expo-linking';

import { useConnectAdsMutation } from '@/lib/api/generated';
import { navigate } from '@/navigation/navigate';

import { useCanEdit } from './useAccess';
import { useAmazonAuthorization } from './useAmazonAuthorization';
import { useIsOnline } from './useIsOnline';

/** Sends the owner to Amazon Ads, and puts the result in the parameters of the Ads route. */
export function useAdsAuthorization(currency: string) {
  const [connectAds] = useConnectAdsMutation();
  const { requestAuthorization, isWaiting, error } = useAmazonAuthorization();
  const isOwner = useCanEdit('owner');
  const isOnline = useIsOnline();

  function startAuthorization(storeId: number) {
    const returnUrl = createURL('app/ads', { queryParams: { currency } });
    requestAuthorization({
      returnUrl,
      fetchAuthorizationUrl: () =>
        connectAds({ connectAdsRequest: { store_id: storeId, return_url: returnUrl } }).unwrap(),
      onReturn: (params) => navigate('Ads', { currency, ...params }),
    });
  }

  return { startAuthorization, isWaiting, error, isOwner, isAllowed: isOwner && isOnline };
}

export type AdsAuthorization = ReturnType<typeof useAdsAuthorization>;
