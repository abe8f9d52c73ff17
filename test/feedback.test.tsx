import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import type { FeedbackCampaignList } from '@/lib/api/generated';

import { callApi, createAccount } from './support/devApi';
import { launchAppBehindProxy } from './support/offlineApp';
import { renderApp } from './support/renderApp';

const ORDER_ID = '111-0000000-0000001';
const TEMPLATE = { subject: 'Order {order_id}', body: 'How is {product_name}?' };

type Role = 'owner' | 'viewer';

/** An account with one order that is due and, for an owner, an inactive campaign. */
async function createFeedbackAccount(role: Role = 'owner') {
  const seller = {
    products: [{ sku: 'MUG', title: 'Mug' }],
    orders: [{ id: ORDER_ID, days_ago: 14, lines: [{ sku: 'MUG' }] }],
  };
  const account = await createAccount({ seller, role });
  const { token } = account;
  if (role === 'owner') {
    const body = { id: randomUUID(), name: 'Weekly', delay_days: 7, ...TEMPLATE };
    await callApi('POST', '/feedback-campaigns', { token, body });
  }
  return account;
}

async function openFeedback(role?: Role) {
  const account = await createFeedbackAccount(role);
  const { token } = account;
  const { user } = await renderApp({ account, path: 'feedback' });
  const pressButton = async (name: string | RegExp) =>
    user.press(await screen.findByRole('button', { name }));
  const fetchCampaigns = async () =>
    (await callApi<FeedbackCampaignList>('GET', '/feedback-campaigns', { token })).items;
  return { account, user, pressButton, fetchCampaigns };
}

test('acceptance check 8: an unknown placeholder is named and nothing is saved', async () => {
  const { user, pressButton, fetchCampaigns } = await openFeedback();
  await pressButton(/Weekly/);
  await pressButton('Edit campaign');

  await user.paste(await screen.findByLabelText('Message'), 'Only {price} today');
  await pressButton('Save campaign');

  expect(await screen.findByText(/^\{price\} isn’t a placeholder/)).toBeOnTheScreen();
  expect(await fetchCampaigns()).toMatchObject([TEMPLATE]);
});

test('a tapped placeholder appears in the preview and is saved', async () => {
  const { user, pressButton, fetchCampaigns } = await openFeedback();
  await pressButton(/Weekly/);
  await pressButton('Edit campaign');

  await user.press(await screen.findByText('Order ID'));
  expect(await screen.findByText(`How is Mug?${ORDER_ID}`)).toBeOnTheScreen();
  await pressButton('Save campaign');

  await waitFor(() => expect(screen.queryByLabelText('Message')).toBeNull());
  expect(await fetchCampaigns()).toMatchObject([{ body: `${TEMPLATE.body}{order_id}` }]);
});

test('an email campaign is saved only after the sender is confirmed', async () => {
  const { user, pressButton, fetchCampaigns } = await openFeedback();
  await pressButton('New campaign');
  await user.press(await screen.findByRole('radio', { name: /Your email/ }));
  await pressButton('Save campaign');
  await screen.findByText('Confirm that you’ve approved the sender.');

  await user.press(screen.getByRole('checkbox'));
  await pressButton('Save campaign');

  await screen.findByText('Your email · 7 days after delivery');
  expect((await fetchCampaigns())[1]).toMatchObject({ method: 'custom_email', is_active: false });
});

test('switching on first shows how many orders it covers', async () => {
  const { account, user, fetchCampaigns } = await openFeedback();

  await user.press(await screen.findByRole('switch', { name: 'Run Weekly' }));
  await screen.findByText('1 buyer will be asked right away.');
  expect(await fetchCampaigns()).toMatchObject([{ is_active: false }]);
  await user.press(await screen.findByRole('button', { name: 'Switch on', disabled: false }));
  await screen.findByRole('switch', { name: 'Run Weekly', checked: true });
  await callApi('POST', `/dev/organizations/${account.organization_id}/jobs`, {
    body: { names: ['queue_feedback', 'send_feedback'] },
  });

  await waitFor(async () =>
    expect(await fetchCampaigns()).toMatchObject([{ counts: { sent: 1 } }]),
  );
});

test('a campaign cannot be switched offline', async () => {
  const app = await launchAppBehindProxy(await createFeedbackAccount(), 'feedback');
  await screen.findByRole('switch', { name: 'Run Weekly' });

  await app.setAirplaneMode(true);

  expect(await screen.findByText(/^Connect to the internet to switch/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Run Weekly' })).toBeDisabled();
});

test('a viewer cannot create a campaign', async () => {
  await openFeedback('viewer');

  expect(await screen.findByRole('button', { name: 'New campaign' })).toBeDisabled();
});
