import { Linking, Platform } from 'react-native';

import type { PurchasePage } from '@/lib/api/generated';

import type { BillingService, ServerRequester } from './types';

/** The production adapter. The server names the store page and verifies every subscription. */
export function createServerBilling(requestServer: ServerRequester): BillingService {
  return {
    getEntitlement: () => requestServer({ url: '/billing/entitlement' }),
    purchase: async (tier) => {
      const { url } = await requestServer<PurchasePage>({
        url: '/billing/purchase-page',
        params: { tier, platform: Platform.OS },
      });
      // The system passes a store address to the store's app; an in-app browser would not.
      await Linking.openURL(url);
      return 'submitted';
    },
    restore: (orderNumber) =>
      requestServer({
        url: '/billing/restore',
        method: 'POST',
        body: { order_number: orderNumber },
      }),
  };
}
