import { randomUUID } from 'node:crypto';

import { api, type ScoutItemList } from '@/lib/api/generated';
import { createHttpTransport } from '@/lib/api/httpTransport';
import type { Transport } from '@/lib/api/transport';
import { selectSync } from '@/store/accountSync';
import type { AppStore } from '@/store/createStore';

import { callApi, createAccount, getApiUrl, type TestAccount } from './support/devApi';
import { type LaunchedStore, launchStore } from './support/offlineStore';

const { endpoints } = api;
const FETCH_OPTIONS = { subscribe: false, forceRefetch: true };

let account: TestAccount;
let store: AppStore;
let device: LaunchedStore;

/** Delivers each write twice, as a retry after a lost response does. */
const sendWritesTwice: Transport = async (request, context) => {
  const sendRequest = createHttpTransport(getApiUrl());
  if (request.method && request.method !== 'GET') await sendRequest(request, context);
  return sendRequest(request, context);
};

/** Makes `edit` offline. Resolves to the results of `read` before and after the queue is sent. */
async function editOffline<Result>(read: () => Promise<Result>, edit: () => Promise<unknown>) {
  await read();
  device.setIsOnline(false);
  await edit();
  const offlineResult = await read();
  device.setIsOnline(true);
  await device.waitUntilSent();
  return [offlineResult, await read()];
}

beforeAll(async () => {
  account = await createAccount({ scenario: 'small' });
});

beforeEach(async () => {
  device = await launchStore(account, sendWritesTwice);
  store = device.store;
});

test('an expense is added once', async () => {
  const marketplace = selectSync(store.getState())!.marketplaces[0]!;
  const expenseCreation = {
    id: randomUUID(),
    marketplace_id: marketplace.id,
    name: 'Trade fair stand',
    amount: 9900,
    is_monthly: false,
    first_date: marketplace.today,
  };

  const results = await editOffline(
    async () => {
      const { data } = await store.dispatch(
        endpoints.listExpenses.initiate(undefined, FETCH_OPTIONS),
      );
      return data?.items.filter(({ name }) => name === expenseCreation.name);
    },
    () => store.dispatch(endpoints.createExpense.initiate({ expenseCreation })),
  );

  expect(results).toMatchObject([[expenseCreation], [expenseCreation]]);
});

test('a strategy that is created and then renamed keeps its last name', async () => {
  const strategyId = randomUUID();

  const results = await editOffline(
    async () => {
      const { data } = await store.dispatch(
        endpoints.listStrategies.initiate(undefined, FETCH_OPTIONS),
      );
      return data?.items.filter(({ id }) => id === strategyId).map(({ name }) => name);
    },
    async () => {
      const strategyCreation = { id: strategyId, name: 'First', type: 'match_lowest' } as const;
      await store.dispatch(endpoints.createStrategy.initiate({ strategyCreation }));
      const strategyUpdate = { name: 'Second' };
      await store.dispatch(endpoints.updateStrategy.initiate({ strategyId, strategyUpdate }));
    },
  );

  expect(results).toEqual([['Second'], ['Second']]);
});

test('a campaign that is created and then deleted leaves nothing', async () => {
  const campaignId = randomUUID();
  const feedbackCampaignCreation = {
    id: campaignId,
    name: 'Thanks',
    subject: 'Your order',
    body: 'Thank you.',
    delay_days: 7,
  };

  const results = await editOffline(
    async () => {
      const { data } = await store.dispatch(
        endpoints.listFeedbackCampaigns.initiate(undefined, FETCH_OPTIONS),
      );
      return data?.items.filter(({ id }) => id === campaignId);
    },
    async () => {
      await store.dispatch(endpoints.createFeedbackCampaign.initiate({ feedbackCampaignCreation }));
      await store.dispatch(endpoints.deleteFeedbackCampaign.initiate({ campaignId }));
    },
  );

  expect(results).toEqual([[], []]);
});

test('a purchase plan is canceled', async () => {
  const plans = await store.dispatch(endpoints.listPurchasePlans.initiate({ isOpen: true }));
  const planId = plans.data!.items.find(({ status }) => status === 'ordered')!.id;
  const planUpdate = { status: 'canceled' } as const;

  const results = await editOffline(
    () => store.dispatch(endpoints.getPurchasePlan.initiate({ planId }, FETCH_OPTIONS)).unwrap(),
    () => store.dispatch(endpoints.updatePurchasePlan.initiate({ planId, planUpdate })),
  );

  expect(results).toMatchObject([planUpdate, planUpdate]);
});

test('a favourite is removed', async () => {
  const { items } = await callApi<ScoutItemList>('GET', '/scout/items?is_favourite=true', account);
  const { product, item } = items[0]!;
  const scoutItemUpdate = { scout_product_id: product.id, is_favourite: false };

  const results = await editOffline(
    async () => {
      const { data } = await store.dispatch(
        endpoints.getScoutProduct.initiate({ scoutProductId: product.id }, FETCH_OPTIONS),
      );
      return data?.item?.is_favourite;
    },
    () => store.dispatch(endpoints.saveScoutItem.initiate({ itemId: item.id, scoutItemUpdate })),
  );

  expect(results).toEqual([false, false]);
});
