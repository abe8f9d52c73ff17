import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { OrderPage, Profile } from '@/lib/api/generated';
import { navigationRef } from '@/navigation/navigate';

import { FakePush } from '../dev/FakePush';
import { callApi, createAccount, getApiUrl, type TestAccount } from './support/devApi';
import { startFaultProxy } from './support/faultProxy';
import { renderApp } from './support/renderApp';

const ORDER_NUMBER = '111-0000000-0000001';

let account: TestAccount;
let push: FakePush;

beforeAll(async () => {
  const orders = [{ id: ORDER_NUMBER, lines: [{ sku: 'MUG' }] }];
  account = await createAccount({ seller: { products: [{ sku: 'MUG', title: 'Mug' }], orders } });
});

beforeEach(() => {
  push = new FakePush(getApiUrl(), () => {});
});

async function fetchFirstOrderId() {
  const { items } = await callApi<OrderPage>('GET', `/orders?search=${ORDER_NUMBER}`, account);
  return items[0]!.id;
}

function waitForRoute(name: string, params?: object) {
  return waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name, ...(params && { params }) }),
  );
}

test('a new order’s push shows its total, and a tap opens the order', async () => {
  const proxy = await startFaultProxy();
  await renderApp({ account, path: 'notifications', services: { push, apiUrl: proxy.url } });
  expect(await screen.findByRole('switch', { name: 'New orders' })).toBeChecked();
  await waitFor(() => expect(proxy.answeredRequests).toContain('PUT /notifications/device'));

  const body = { id: '111-0000000-0000002', lines: [{ sku: 'MUG', quantity: 2 }] };
  await callApi('POST', `/dev/organizations/${account.organization_id}/orders`, { body });
  await waitFor(
    async () =>
      expect(await push.fetchDeliveredPushes()).toMatchObject([
        { title: expect.stringMatching(/^New order: .*40\.00/), body: '2 × Mug' },
      ]),
    { interval: 500 },
  );
  await act(() => push.openLatestPush());

  await waitForRoute('Order');
  expect(await screen.findAllByText(/111-0000000-0000002/)).not.toEqual([]);
  await screen.unmount();
  await proxy.close();
});

test('a tap that launches the app opens the order, with and without a cache', async () => {
  const orderId = await fetchFirstOrderId();
  for (let launchCount = 0; launchCount < 2; launchCount += 1) {
    push.openOrder(orderId, account.organization_id);

    await renderApp({ account, services: { push } });

    await waitForRoute('Order', { orderId });
    await screen.findAllByText(new RegExp(ORDER_NUMBER));
    await screen.unmount();
  }
});

test.each([
  ['stock_risk', '1', 'Product'],
  ['stock_risk', null, 'Inventory'],
  ['repricer_error', '1', 'Product'],
  ['feedback_failure', '6f1c7f0e-3b53-4f0b-9a53-0c1f4c1d2e3a', 'FeedbackCampaign'],
])('a tap on %s with the record %s opens %s', async (event, recordId, routeName) => {
  push.openNotification({ event, organization_id: account.organization_id, record_id: recordId });

  await renderApp({ account, services: { push } });

  await waitForRoute(routeName);
});

test('a tap switches to the notification’s organization', async () => {
  const member = await createAccount();
  const body = { email: member.email, role: 'viewer' };
  await callApi('POST', '/team/invitations', { token: account.token, body });
  const { invitations } = await callApi<Profile>('GET', '/account', member);
  await callApi('POST', `/account/invitations/${invitations[0]?.id}/accept`, member);
  const profileUpdate = { default_organization_id: member.organization_id };
  await callApi('PUT', '/account', { token: member.token, body: profileUpdate });
  push.openOrder(await fetchFirstOrderId(), account.organization_id);

  await renderApp({ account: member, services: { push } });

  expect(await screen.findAllByText(new RegExp(ORDER_NUMBER))).not.toEqual([]);
});

test('a tap for an organization that the user is not in opens nothing', async () => {
  push.openOrder(await fetchFirstOrderId(), account.organization_id);

  await renderApp({ account: await createAccount(), services: { push } });

  expect(await screen.findByText(/not part of/)).toBeOnTheScreen();
  await waitForRoute('Dashboard');
});

test('a toggle is saved on the server', async () => {
  const { user } = await renderApp({ account, path: 'notifications' });

  await user.press(await screen.findByRole('switch', { name: 'Repricer errors' }));

  expect(screen.getByRole('switch', { name: 'Repricer errors' })).not.toBeChecked();
  await waitFor(async () =>
    expect(await callApi('GET', '/notifications/settings', account)).toMatchObject({
      new_order: true,
      repricer_error: false,
    }),
  );
});

test('a denied permission disables the toggles and links to the settings', async () => {
  push.permission = 'denied';
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { user } = await renderApp({ account, path: 'notifications', services: { push } });

  await user.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(await screen.findAllByRole('switch', { disabled: true })).toHaveLength(4);
  expect(openSettings).toHaveBeenCalled();
});

test('the system prompt appears only after the invitation on Orders is accepted', async () => {
  push.permission = 'undetermined';
  const getToken = jest.spyOn(push, 'getToken');
  const { user } = await renderApp({ account, path: 'orders', services: { push } });
  const button = await screen.findByRole('button', { name: 'Turn on notifications' });
  expect(push.permission).toBe('undetermined');

  await user.press(button);

  await waitFor(() => expect(getToken).toHaveBeenCalled());
  await waitFor(() => expect(screen.queryByText('Know the moment you sell')).toBeNull());
});

test('an event that the plan cannot produce names the plan that it needs', async () => {
  await renderApp({ account: await createAccount({ tier: 'starter' }), path: 'notifications' });

  expect(await screen.findByText('Needs the All-inclusive plan')).toBeOnTheScreen();
  expect(screen.queryByText('Needs the Starter plan')).toBeNull();
});
