import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { api, type ProductDetail } from '@/lib/api/generated';
import { addDays } from '@/lib/dates/calendar';
import { selectSync } from '@/store/accountSync';
import { selectAllEdits } from '@/store/editQueue/editQueueSlice';
import { selectConflictingEdits } from '@/store/editQueue/selectors';

import { callApi, createAccount, type TestAccount } from './support/devApi';
import { type LaunchedStore, launchStore } from './support/offlineStore';

const { endpoints } = api;

let account: TestAccount;
let device: LaunchedStore;
let productId: number;

function getMarketplace() {
  return selectSync(device.store.getState())!.marketplaces[0]!;
}

function createCostUpdate(unitCost: number, dayOffset: number) {
  const { currency, today } = getMarketplace();
  return { costs: [{ currency, unit_cost: unitCost, effective_date: addDays(today, dayOffset) }] };
}

function editCost(unitCost: number, dayOffset: number) {
  const productUpdate = createCostUpdate(unitCost, dayOffset);
  return device.store.dispatch(endpoints.updateProduct.initiate({ productId, productUpdate }));
}

/** Resolves to the conflicting edits once the queue is blocked or has nothing left to send. */
async function reconnect() {
  const { getState } = device.store;
  device.setIsOnline(true);
  await waitFor(() => {
    const nextEdit = selectAllEdits(getState()).find(({ status }) => status === 'pending');
    expect(!nextEdit || nextEdit.conflicts).toBeTruthy();
  });
  return selectConflictingEdits(getState());
}

async function fetchCostHistory() {
  const { costs } = await callApi<ProductDetail>('GET', `/products/${productId}`, account);
  return costs[0]?.history.map((entry) => entry.unit_cost);
}

/** The device has seen a cost of 500, and another device then sets 900 from yesterday. */
beforeEach(async () => {
  account = await createAccount({ seller: { products: [{ sku: 'MUG', unit_cost: 500 }] } });
  productId = account.product_ids.MUG!;
  device = await launchStore(account);
  await device.store.dispatch(endpoints.getProduct.initiate({ productId }));
  device.setIsOnline(false);
  const body = createCostUpdate(900, -1);
  await callApi('PUT', `/products/${productId}`, { token: account.token, body });
});

test('a cost from an earlier day joins the history without a question', async () => {
  await editCost(700, -2);

  expect(await reconnect()).toEqual([]);

  expect(await fetchCostHistory()).toEqual([900, 700, 500]);
});

test('a cost from an earlier day hides no conflict of a later one', async () => {
  await editCost(700, -2);
  await editCost(800, 0);
  await reconnect();
  expect(await device.waitForConflicts()).toEqual([['Unit cost', '$8.00', '$9.00']]);

  device.resolveAllConflicts('keepEditedValues');
  await device.waitUntilSent();

  expect(await fetchCostHistory()).toEqual([800, 900, 700, 500]);
});

test('a receipt from an earlier day does not conflict with the later cost', async () => {
  const { id: pool, currency, today } = getMarketplace();
  const planId = randomUUID();
  const lines = [{ product_id: productId, pool, quantity: 10 }];
  const body = { plans: [{ id: planId, supplier_id: null, currency, lines }] };
  await callApi('POST', '/purchase-plans', { token: account.token, body });
  device.setIsOnline(true);
  await device.store.dispatch(endpoints.getPurchasePlan.initiate({ planId }));
  device.setIsOnline(false);
  // The plan is from today, so the server rejects this date after the check has passed.
  const planReceipt = { received_on: addDays(today, -1), cost_product_ids: [productId] };
  await device.store.dispatch(endpoints.receivePurchasePlan.initiate({ planId, planReceipt }));
  const otherUpdate = createCostUpdate(950, 0);
  await callApi('PUT', `/products/${productId}`, { token: account.token, body: otherUpdate });

  expect(await reconnect()).toEqual([]);
});
