import { randomUUID } from 'node:crypto';

import {
  api,
  type ProductDetail,
  type RepricerListing,
  type ScoutItemList,
} from '@/lib/api/generated';
import { addDays } from '@/lib/dates/calendar';
import { selectSync } from '@/store/accountSync';
import type { EndpointCall } from '@/store/editQueue/conflicts/types';
import { createRequest } from '@/store/editQueue/createRequest';

import { callApi, createAccount, type TestAccount } from './support/devApi';
import { type LaunchedStore, launchStore } from './support/offlineStore';

let account: TestAccount;
let device: LaunchedStore;

/** Sends `call` as another device of the same user. */
function callDirectly<Response>([endpointName, endpointArguments]: EndpointCall) {
  const { method = 'GET', url, body } = createRequest(endpointName, endpointArguments);
  return callApi<Response>(method as 'GET', url, { token: account.token, body });
}

function callThroughStore([endpointName, endpointArguments]: EndpointCall) {
  const { initiate } = api.endpoints[endpointName] as typeof api.endpoints.getProduct;
  return device.store.dispatch(initiate(endpointArguments as never));
}

/** Opens `query`, queues `edit`, sends `otherEdit` from another device, and reconnects. */
async function editConcurrently(query: EndpointCall, edit: EndpointCall, otherEdit: EndpointCall) {
  await callThroughStore(query);
  device.setIsOnline(false);
  await callThroughStore(edit);
  await callDirectly(otherEdit);
  device.setIsOnline(true);
  return device.waitForConflicts();
}

async function keepServerValues() {
  device.resolveAllConflicts('keepServerValues');
  await device.waitUntilSent();
}

function getMarketplace() {
  return selectSync(device.store.getState())!.marketplaces.find(
    ({ currency }) => currency === 'USD',
  )!;
}

async function createStrategy(name: string) {
  const id = randomUUID();
  await callDirectly(['createStrategy', { strategyCreation: { id, name, type: 'match_lowest' } }]);
  return id;
}

async function createPlan(sku: string) {
  const line = { product_id: account.product_ids[sku]!, pool: getMarketplace().id, quantity: 10 };
  const plans = [{ id: randomUUID(), supplier_id: null, currency: 'USD', lines: [line] }];
  await callDirectly(['createPurchasePlans', { planBatchCreation: { plans } }]);
  return { planId: plans[0]!.id, productId: line.product_id, pool: line.pool };
}

beforeEach(async () => {
  const products = ['MUG', 'CUP'].map((sku) => ({ sku, unit_cost: 500, available_quantity: 5 }));
  account = await createAccount({ seller: { products } });
  device = await launchStore(account);
});

test('a price limit conflicts, and the other limit is still sent', async () => {
  const key = { productId: account.product_ids.MUG!, marketplaceId: getMarketplace().id };

  const conflicts = await editConcurrently(
    ['getListingPricing', key],
    ['updateListingPricing', { ...key, listingPricingUpdate: { min_price: 900, max_price: 3000 } }],
    ['updateListingPricing', { ...key, listingPricingUpdate: { min_price: 1100 } }],
  );
  await keepServerValues();

  expect(conflicts).toEqual([['Minimum price of MUG', '$9.00', '$11.00']]);
  const listing = await callDirectly(['getListingPricing', key]);
  expect(listing).toMatchObject({ min_price: 1100, max_price: 3000 });
});

test('a strategy assignment conflicts only for the SKUs that were reassigned', async () => {
  const [myId, otherId] = [await createStrategy('Mine'), await createStrategy('Other')];
  const listings = [account.product_ids.CUP!, account.product_ids.MUG!].map((id) => ({
    product_id: id,
    marketplace_id: getMarketplace().id,
  }));

  const conflicts = await editConcurrently(
    ['listRepricerListings', {}],
    ['assignStrategy', { strategyAssignment: { listings, strategy_id: myId } }],
    [
      'assignStrategy',
      { strategyAssignment: { listings: listings.slice(1), strategy_id: otherId } },
    ],
  );
  await keepServerValues();

  expect(conflicts).toEqual([['Strategy of MUG', 'Mine', 'Other']]);
  const { items } = await callDirectly<{ items: RepricerListing[] }>(['listRepricerListings', {}]);
  const names = items.map(({ product, strategy }) => [product.sku, strategy?.name]);
  expect(Object.fromEntries(names)).toEqual({ CUP: 'Mine', MUG: 'Other' });
});

test('a strategy’s type, amount and currency conflict as one rule', async () => {
  const strategyId = await createStrategy('First');
  const strategyUpdate = {
    name: 'Second',
    type: 'beat_lowest',
    beat_by: 5,
    currency: 'USD',
  } as const;

  const conflicts = await editConcurrently(
    ['listStrategies', undefined],
    ['updateStrategy', { strategyId, strategyUpdate }],
    ['updateStrategy', { strategyId, strategyUpdate: { type: 'match_buybox' } }],
  );
  await keepServerValues();

  expect(conflicts).toEqual([['Rule', expect.stringContaining('$0.05'), 'Match the Buy Box']]);
  expect(await callDirectly(['listStrategies', undefined])).toMatchObject({
    items: [{ name: 'Second', type: 'match_buybox' }],
  });
});

test('a template conflicts', async () => {
  const campaignId = randomUUID();
  const campaign = { id: campaignId, name: 'Thanks', subject: 'Hi', body: 'Old', delay_days: 7 };
  await callDirectly(['createFeedbackCampaign', { feedbackCampaignCreation: campaign }]);

  const conflicts = await editConcurrently(
    ['listFeedbackCampaigns', undefined],
    ['updateFeedbackCampaign', { campaignId, feedbackCampaignUpdate: { body: 'My text' } }],
    ['updateFeedbackCampaign', { campaignId, feedbackCampaignUpdate: { body: 'Their text' } }],
  );

  expect(conflicts).toEqual([['Message', 'My text', 'Their text']]);
});

test('a deletion conflicts with a change of its record', async () => {
  const expenseId = randomUUID();
  const { id, today } = getMarketplace();
  const expense = { id: expenseId, name: 'Rent', amount: 100, is_monthly: false };
  const expenseCreation = { ...expense, marketplace_id: id, first_date: today };
  await callDirectly(['createExpense', { expenseCreation }]);

  const conflicts = await editConcurrently(
    ['listExpenses', undefined],
    ['deleteExpense', { expenseId }],
    ['updateExpense', { expenseId, expenseUpdate: { amount: 200 } }],
  );
  await keepServerValues();

  expect(conflicts).toEqual([['Amount', 'Deleted', '$2.00']]);
  expect(await callDirectly(['listExpenses', undefined])).toMatchObject({
    items: [{ amount: 200 }],
  });
});

test('a plan line’s quantity conflicts, rounded to cases as the server would store it', async () => {
  const lineKey = await createPlan('MUG');

  const conflicts = await editConcurrently(
    ['getPurchasePlan', { planId: lineKey.planId }],
    ['updatePlanLine', { ...lineKey, planLineUpdate: { quantity: 55, case_size: 12 } }],
    ['updatePlanLine', { ...lineKey, planLineUpdate: { quantity: 30 } }],
  );

  expect(conflicts).toEqual([['Quantity of MUG', '60', '30']]);
});

test('a cleared arrival date that has reached the server is no conflict', async () => {
  const { planId, productId } = await createPlan('MUG');
  await callDirectly(['updateProduct', { productId, productUpdate: { lead_days: 5 } }]);
  const arrivalDate = addDays(getMarketplace().today, 30);
  const planUpdate = { status: 'ordered', expected_arrival_date: arrivalDate } as const;
  await callDirectly(['updatePurchasePlan', { planId, planUpdate }]);
  await callThroughStore(['getPurchasePlan', { planId }]);
  device.setIsOnline(false);
  const edit: EndpointCall = [
    'updatePurchasePlan',
    { planId, planUpdate: { expected_arrival_date: null } },
  ];
  await callThroughStore(edit);
  await callDirectly(edit);

  device.setIsOnline(true);
  await device.waitUntilSent();

  expect(await callDirectly(['getPurchasePlan', { planId }])).toMatchObject({
    expected_arrival_date: expect.not.stringContaining(arrivalDate),
  });
});

test('a plan is received without replacing a cost that changed meanwhile', async () => {
  const { planId, productId, pool } = await createPlan('MUG');
  await callDirectly([
    'updatePlanLine',
    { planId, productId, pool, planLineUpdate: { unit_cost: 600 } },
  ]);
  await callDirectly(['updatePurchasePlan', { planId, planUpdate: { status: 'ordered' } }]);
  const { today } = getMarketplace();
  const planReceipt = { received_on: today, cost_product_ids: [productId] };
  const costs = [{ currency: 'USD', unit_cost: 900, effective_date: today }];

  const conflicts = await editConcurrently(
    ['getPurchasePlan', { planId }],
    ['receivePurchasePlan', { planId, planReceipt }],
    ['updateProduct', { productId, productUpdate: { costs } }],
  );
  await keepServerValues();

  expect(conflicts).toEqual([['Unit cost of MUG', '$6.00', '$9.00']]);
  expect(await callDirectly(['getPurchasePlan', { planId }])).toMatchObject({ status: 'received' });
  const product = await callDirectly<ProductDetail>(['getProduct', { productId }]);
  expect(product.costs[0]?.unit_cost).toBe(900);
});

test('a Scout cost conflicts', async () => {
  account = await createAccount({ scenario: 'small' });
  device = await launchStore(account);
  const { items } = await callDirectly<ScoutItemList>(['listScoutItems', {}]);
  const { product, item } = items.find((entry) => entry.product.currency === 'USD')!;
  const setCost = (unitCost: number): EndpointCall => [
    'saveScoutItem',
    { itemId: item.id, scoutItemUpdate: { scout_product_id: product.id, unit_cost: unitCost } },
  ];

  const conflicts = await editConcurrently(['listScoutItems', {}], setCost(101), setCost(202));

  expect(conflicts).toEqual([['Unit cost', '$1.01', '$2.02']]);
});
