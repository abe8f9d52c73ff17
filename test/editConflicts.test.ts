import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { AppState } from 'react-native';

import { api, type ProductDetail, type ProductUpdate } from '@/lib/api/generated';
import { createHttpTransport } from '@/lib/api/httpTransport';
import { editsRemoved, selectAllEdits } from '@/store/editQueue/editQueueSlice';
import { writeRecord } from '@/store/persistence/recordStorage';

import { callApi, createAccount, getApiUrl, type TestAccount } from './support/devApi';
import { type LaunchedStore, launchStore } from './support/offlineStore';

const { endpoints } = api;
const HOUR_MS = 60 * 60 * 1000;

let account: TestAccount;
let device: LaunchedStore;
let productId: number;

function editProduct(productUpdate: ProductUpdate) {
  return device.store.dispatch(endpoints.updateProduct.initiate({ productId, productUpdate }));
}

function editOnOtherDevice(body: ProductUpdate) {
  return callApi('PUT', `/products/${productId}`, { token: account.token, body });
}

function fetchProduct() {
  return callApi<ProductDetail>('GET', `/products/${productId}`, account);
}

async function openProductAndGoOffline() {
  await device.store.dispatch(endpoints.getProduct.initiate({ productId }));
  device.setIsOnline(false);
}

async function expectSentWith(expectedFields: Partial<ProductDetail>) {
  await device.waitUntilSent();
  expect(await fetchProduct()).toMatchObject(expectedFields);
}

beforeAll(async () => {
  account = await createAccount({ seller: { products: [{ sku: 'MUG', title: 'Mug' }] } });
  productId = account.product_ids.MUG!;
});

beforeEach(async () => {
  await editOnOtherDevice({
    production_days: 10,
    lead_days: 5,
    case_size: null,
    supplier_id: null,
  });
  device = await launchStore(account);
});

describe('an edit is sent without a question', () => {
  beforeEach(openProductAndGoOffline);

  test.each([
    ['another field changed', { production_days: 20 }],
    ['the field was given the same value', { lead_days: 6 }],
  ])('if %s meanwhile', async (_, otherUpdate) => {
    await editProduct({ lead_days: 6 });
    await editOnOtherDevice(otherUpdate);

    device.setIsOnline(true);

    await expectSentWith({ ...otherUpdate, lead_days: 6 });
  });

  test('after several days', async () => {
    await editProduct({ lead_days: 6 });
    const [edit] = selectAllEdits(device.store.getState());
    const createdAt = Date.now() - 72 * HOUR_MS;
    await writeRecord(`edit/${edit!.id}`, '1', JSON.stringify({ ...edit, createdAt }));

    device = await launchStore(account);

    await expectSentWith({ lead_days: 6 });
  });

  test('after own edits of the same field', async () => {
    for (const days of [6, 7, 5, 8]) await editProduct({ lead_days: days });

    device.setIsOnline(true);

    await expectSentWith({ lead_days: 8 });
  });

  test('after an own edit of the same field was discarded', async () => {
    await editProduct({ lead_days: 6 });
    await editProduct({ lead_days: 7 });
    device.store.dispatch(editsRemoved(device.store.getState().editQueue.ids.slice(0, 1)));

    device.setIsOnline(true);

    await expectSentWith({ lead_days: 7 });
  });
});

test('a retry of an edit that arrived is no conflict, nor is the edit behind it', async () => {
  const sendRequest = createHttpTransport(getApiUrl());
  let hasWriteArrived = false;
  device = await launchStore(account, async (request, context) => {
    const result = await sendRequest(request, context);
    if (request.method !== 'PUT') return result;
    hasWriteArrived = true;
    device.setIsOnline(false);
    return { error: { status: null, code: 'timeout' } };
  });
  await device.store.dispatch(endpoints.getProduct.initiate({ productId }));
  await editProduct({ lead_days: 6 });
  await waitFor(() => expect(hasWriteArrived).toBe(true));
  await editProduct({ lead_days: 7 });

  device = await launchStore(account);

  await expectSentWith({ lead_days: 7 });
});

test('the side effect of an own earlier edit is no conflict', async () => {
  const [oldId, newId] = [randomUUID(), randomUUID()];
  for (const id of [oldId, newId]) {
    const body = { id, name: id, default_production_days: 1, default_lead_days: 1 };
    await callApi('POST', '/suppliers', { token: account.token, body });
  }
  await editOnOtherDevice({ supplier_id: oldId });
  await openProductAndGoOffline();
  await device.store.dispatch(endpoints.deleteSupplier.initiate({ supplierId: oldId }));
  await editProduct({ supplier_id: newId });

  device.setIsOnline(true);

  await expectSentWith({ supplier_id: newId });
});

test('a value seen only in search results is checked too', async () => {
  await device.store.dispatch(endpoints.listProducts.initiate({ search: 'Mug' }));
  device.setIsOnline(false);
  await editProduct({ lead_days: 6 });
  await editOnOtherDevice({ lead_days: 9 });

  device.setIsOnline(true);

  expect(await device.waitForConflicts()).toEqual([['Shipping lead days', '6', '9']]);
});

describe('after another device changed a field that was edited twice', () => {
  beforeEach(async () => {
    await openProductAndGoOffline();
    await editProduct({ lead_days: 6, production_days: 11 });
    await editProduct({ lead_days: 7 });
    await editProduct({ case_size: 12 });
    await editOnOtherDevice({ lead_days: 9 });
    device = await launchStore(account);
    await device.waitForConflicts();
  });

  test('the user is asked once, and no later edit overtakes', async () => {
    expect(await device.waitForConflicts()).toEqual([['Shipping lead days', '7', '9']]);
    expect(await fetchProduct()).toMatchObject({ lead_days: 9, case_size: null });
  });

  test('keeping the edited value sends every edit', async () => {
    device.resolveAllConflicts('keepEditedValues');

    await expectSentWith({ lead_days: 7, production_days: 11, case_size: 12 });
  });

  test('keeping the newer value still sends the other fields', async () => {
    device.resolveAllConflicts('keepServerValues');

    await expectSentWith({ lead_days: 9, production_days: 11, case_size: 12 });
  });

  test.each([
    ['keepEditedValues', 7],
    ['keepServerValues', 9],
  ] as const)('the decision %s survives a restart', async (resolution, expectedDays) => {
    device.setIsOnline(false);
    device.resolveAllConflicts(resolution);

    device = await launchStore(account);

    await expectSentWith({ lead_days: expectedDays, production_days: 11 });
  });

  test('a further change before the decision is asked about again', async () => {
    await editOnOtherDevice({ lead_days: null });

    device.resolveAllConflicts('keepEditedValues');

    expect(await device.waitForConflicts()).toEqual([['Shipping lead days', '7', 'Not set']]);
  });

  test('a decision does not restore edits that another browser tab has removed', async () => {
    await AsyncStorage.clear();

    device.resolveAllConflicts('keepEditedValues');

    await expectSentWith({ lead_days: 9, case_size: null });
  });

  test('a return to the foreground drops a conflict that another browser tab has resolved', async () => {
    await AsyncStorage.clear();

    jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');

    await expectSentWith({ lead_days: 9, case_size: null });
  });
});

test('an edit of a record that was deleted meanwhile is rejected', async () => {
  const body = { id: randomUUID(), name: 'Gone', default_production_days: 1, default_lead_days: 1 };
  await callApi('POST', '/suppliers', { token: account.token, body });
  await device.store.dispatch(endpoints.listSuppliers.initiate());
  device.setIsOnline(false);
  const editArguments = { supplierId: body.id, supplierUpdate: { name: 'Renamed' } };
  await device.store.dispatch(endpoints.updateSupplier.initiate(editArguments));
  await callApi('DELETE', `/suppliers/${body.id}`, account);

  device.setIsOnline(true);

  await waitFor(() =>
    expect(selectAllEdits(device.store.getState())).toMatchObject([{ status: 'rejected' }]),
  );
});

describe('a queue stored by version 1.0.0', () => {
  /** Stores edits of the lead days in those versions' format, which has no known values. */
  async function launchWithStoredEdits(ageMs: number, leadDays: number[]) {
    for (const [index, days] of leadDays.entries()) {
      const body = { lead_days: days };
      const edit = {
        id: `stored-${index}`,
        createdAt: Date.now() - ageMs + index,
        userId: account.user_id,
        organizationId: account.organization_id,
        endpointName: 'updateProduct',
        editArguments: { productId, productUpdate: body },
        request: { url: `/products/${productId}`, method: 'PUT', body },
        description: 'Edit Mug',
        recordKeys: [`product:${productId}`, `sourcing:${productId}`],
        derivedFigures: ['restock'],
        status: 'pending',
      };
      await writeRecord(`edit/${edit.id}`, '1', JSON.stringify(edit));
    }
    device = await launchStore(account);
  }

  test('is sent if it is under a day old', async () => {
    await launchWithStoredEdits(23 * HOUR_MS, [6, 7]);

    await expectSentWith({ lead_days: 7 });
  });

  test('is sent after one decision if it is older', async () => {
    await launchWithStoredEdits(25 * HOUR_MS, [6, 7]);
    expect(await device.waitForConflicts()).toEqual([['Shipping lead days', '7', '5']]);

    device.resolveAllConflicts('keepEditedValues');

    await expectSentWith({ lead_days: 7 });
  });
});
