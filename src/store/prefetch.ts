import { findAccessRefusal } from '@/lib/account/access';
import { api } from '@/lib/api/generated';
import { DEFAULT_STOCK_ORDER } from '@/lib/inventory/filters';

import { selectSync } from './accountSync';
import type { AppThunk } from './rootReducer';

const OPTIONS = { subscribe: false, forceRefetch: true };

/**
 * Stores the first pages of the tabs, with the arguments that their screens open with. It sends
 * one request at a time, so that the open screen's requests are not delayed.
 */
export function prefetchFirstPages(marketplaceId: string | undefined): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const sync = selectSync(getState());
    if (!sync) return;
    const { endpoints } = api;
    const access = { ...sync.account, stores: sync.stores };
    if (findAccessRefusal(access, { store: 'any' })) return;
    await dispatch(endpoints.listOrders.initiate({ marketplaceId }, OPTIONS));
    await dispatch(endpoints.getNotificationSettings.initiate(undefined, OPTIONS));
    if (!findAccessRefusal(access, { store: 'amazon' })) {
      await dispatch(endpoints.listScoutItems.initiate({ isFavourite: false }, OPTIONS));
      await dispatch(endpoints.listScoutItems.initiate({ isFavourite: true }, OPTIONS));
    }

    if (findAccessRefusal(access, { tier: 'starter' })) return;
    await dispatch(endpoints.getInventorySummary.initiate({ marketplaceId }, OPTIONS));
    await dispatch(
      endpoints.listStock.initiate({ marketplaceId, ...DEFAULT_STOCK_ORDER }, OPTIONS),
    );
    await dispatch(endpoints.listProducts.initiate({ isCostMissing: false }, OPTIONS));
    await dispatch(endpoints.listSuppliers.initiate(undefined, OPTIONS));
    await dispatch(endpoints.listExpenses.initiate(undefined, OPTIONS));
    await dispatch(endpoints.getRestockSuggestions.initiate({ marketplaceId }, OPTIONS));
    await dispatch(endpoints.listPurchasePlans.initiate({ isOpen: true }, OPTIONS));
  };
}
