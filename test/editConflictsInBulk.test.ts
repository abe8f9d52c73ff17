import { randomUUID } from 'node:crypto';

import { api, type ListingKey } from '@/lib/api/generated';
import { createHttpTransport } from '@/lib/api/httpTransport';
import { selectSync } from '@/store/accountSync';
import { selectAllEdits } from '@/store/editQueue/editQueueSlice';

import { callApi, createAccount, getApiUrl, type TestAccount } from './support/devApi';
import { type LaunchedStore, launchStore } from './support/offlineStore';

/** One more than the server's largest page. */
const LISTING_COUNT = 201;

let account: TestAccount;
let device: LaunchedStore;
let listingRequestCount = 0;

async function createStrategy(name: string) {
  const body = { id: randomUUID(), name, type: 'match_lowest' };
  await callApi('POST', '/strategies', { token: account.token, body });
  return body.id;
}

function assignOnOtherDevice(listings: ListingKey[], strategyId: string) {
  const body = { listings, strategy_id: strategyId };
  return callApi('PUT', '/repricer/assignments', { token: account.token, body });
}

/** Queues an assignment of all listings, reassigns the last one elsewhere, and reconnects. */
beforeEach(async () => {
  const skus = Array.from({ length: LISTING_COUNT }, (_, index) => `SKU-${100 + index}`);
  account = await createAccount({ seller: { products: skus.map((sku) => ({ sku, title: sku })) } });
  const [myId, otherId] = [await createStrategy('Mine'), await createStrategy('Other')];
  const sendRequest = createHttpTransport(getApiUrl());
  device = await launchStore(account, (request, context) => {
    if (request.url.startsWith('/repricer/listings')) listingRequestCount += 1;
    return sendRequest(request, context);
  });
  const { store } = device;
  const marketplaceId = selectSync(store.getState())!.marketplaces[0]!.id;
  const listings = skus.map((sku) => ({
    product_id: account.product_ids[sku]!,
    marketplace_id: marketplaceId,
  }));
  const { listRepricerListings, assignStrategy } = api.endpoints;
  const query = { marketplaceId, search: skus.at(-1) };
  await store.dispatch(listRepricerListings.initiate(query));
  device.setIsOnline(false);
  await store.dispatch(
    assignStrategy.initiate({ strategyAssignment: { listings, strategy_id: myId } }),
  );
  await assignOnOtherDevice(listings.slice(-1), otherId);
  listingRequestCount = 0;
  device.setIsOnline(true);
});

test('a large assignment is checked by page, including the last', async () => {
  expect(await device.waitForConflicts()).toEqual([['Strategy of SKU-300', 'Mine', 'Other']]);
  expect(listingRequestCount).toBeLessThan(10);
});

test('keeping a newer strategy removes the pending mark of its SKU', async () => {
  await device.waitForConflicts();
  device.setIsOnline(false);

  device.resolveAllConflicts('keepServerValues');

  const [edit] = selectAllEdits(device.store.getState());
  expect(edit?.recordKeys).toHaveLength(LISTING_COUNT - 1);
});
