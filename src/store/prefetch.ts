import { findAccessRefusal } from '@/lib/account/access';
import { api, type SyncResponse } from '@/lib/api/generated';
import { DEFAULT_STOCK_ORDER } from '@/lib/inventory/filters';

import { selectSync } from './accountSync';
import type { AppThunk } from './rootReducer';

const OPTIONS = { subscribe: false, forceRefetch: true };

function listFirstPageQueries(sync: SyncResponse, marketplaceId: string | undefined) {
  const { endpoints } = api;
  const access = { ...sync.account, stores: sync.stores };
  if (findAccessRefusal(access, { store: 'any' })) return [];
  const queries: AppThunk<unknown>[] = [
    endpoints.listOrders.initiate({ marketplaceId }, OPTIONS),
    endpoints.getNotificationSettings.initiate(undefined, OPTIONS),
  ];
  if (!findAccessRefusal(access, { store: 'amazon' })) {
    queries.push(
      endpoints.listScoutItems.initiate({ isFavourite: false }, OPTIONS),
      endpoints.listScoutItems.initiate({ isFavourite: true }, OPTIONS),
    );
  }
  if (!findAccessRefusal(access, { tier: 'starter' })) {
    queries.push(
      endpoints.getInventorySummary.initiate({ marketplaceId }, OPTIONS),
      endpoints.listStock.initiate({ marketplaceId, ...DEFAULT_STOCK_ORDER }, OPTIONS),
      endpoints.listProducts.initiate({ isCostMissing: false }, OPTIONS),
      endpoints.listSuppliers.initiate(undefined, OPTIONS),
      endpoints.listExpenses.initiate(undefined, OPTIONS),
      endpoints.getRestockSuggestions.initiate({ marketplaceId }, OPTIONS),
      endpoints.listPurchasePlans.initiate({ isOpen: true }, OPTIONS),
    );
  }
  return queries;
}

/**
 * Stores the first pages of the tabs, with the arguments that their screens open with. It sends
 * one request at a time, so that the open screen's requests are not delayed.
 */
export function prefetchFirstPages(marketplaceId: string | undefined): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const sync = selectSync(getState());
    if (!sync) return;
    for (const query of listFirstPageQueries(sync, marketplaceId)) {
      await dispatch(query);
      // A sign-out, a change of organization and the end of the store all erase the sync.
      const organizationId = selectSync(getState())?.account.organization_id;
      if (organizationId !== sync.account.organization_id) return;
    }
  };
}
