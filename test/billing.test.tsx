import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import type { Entitlement, Role } from '@/lib/api/generated';
import { createServerBilling } from '@/services/billing/createServerBilling';
import type { ServerRequester } from '@/services/billing/types';

import { FakeBilling } from '../dev/FakeBilling';
import { callApi, createAccount } from './support/devApi';
import { renderApp } from './support/renderApp';

const LOCKED_TITLE = 'Part of the Starter plan';
const FEATURE_TEXT = 'Cedar candle';
const WAITING_TITLE = 'Waiting for the store to confirm';

async function openLockedFeature(billing = new FakeBilling(), role: Role = 'owner') {
  const seller = { products: [{ sku: 'A', title: FEATURE_TEXT }] };
  const account = await createAccount({ tier: 'none', role, seller });
  const services = { createBilling: billing.createService };
  const { user } = await renderApp({ account, path: 'products', services });
  await screen.findByText(LOCKED_TITLE);
  return { user, account };
}

async function openRestoreSheet(account: { token: string }) {
  const services = { createBilling: createServerBilling };
  const { user } = await renderApp({ account, path: 'subscription', services });
  await user.press(await screen.findByText('Restore purchase'));
  return user;
}

const findButton = (name: string) => screen.findByRole('button', { name });

test('a locked feature shows both plans, and opens after a purchase', async () => {
  const { user } = await openLockedFeature();
  expect(await screen.findByText('$19.00')).toBeOnTheScreen();
  expect(screen.getByText('$49.00')).toBeOnTheScreen();

  await user.press(await findButton('Get Starter'));

  expect(await screen.findByText(FEATURE_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText(LOCKED_TITLE)).toBeNull();
});

test('a cancelled purchase leaves the feature locked', async () => {
  const { user, account } = await openLockedFeature(new FakeBilling('cancelled'));

  await user.press(await findButton('Get Starter'));

  expect(await screen.findByText('Purchase canceled. You weren’t charged.')).toBeOnTheScreen();
  expect(await findButton('Get Starter')).toBeEnabled();
  expect((await callApi<Entitlement>('GET', '/billing/entitlement', account)).tier).toBe('none');
});

test('a delayed purchase unlocks the feature only once the entitlement refreshes', async () => {
  const billing = new FakeBilling('delayed', Infinity);
  const { user } = await openLockedFeature(billing);
  await user.press(await findButton('Get Starter'));
  await screen.findByText(WAITING_TITLE);
  expect(screen.queryByText(FEATURE_TEXT)).toBeNull();

  billing.confirmPurchase();

  expect(await screen.findByText(FEATURE_TEXT)).toBeOnTheScreen();
});

test('waiting blocks a second purchase until the owner stops it', async () => {
  const { user } = await openLockedFeature(new FakeBilling('delayed', Infinity));
  await user.press(await findButton('Get Starter'));
  expect(await findButton('Get All-inclusive')).toBeDisabled();

  await user.press(await findButton('Stop waiting'));

  expect(await findButton('Get All-inclusive')).toBeEnabled();
});

test('staff are told to ask the owner', async () => {
  await openLockedFeature(undefined, 'operator');

  expect(screen.getByText('Ask the owner to upgrade to use this feature.')).toBeOnTheScreen();
  expect(screen.queryByText('Get Starter')).toBeNull();
});

test('an upgrade from Starter shows its renewal and the manage link', async () => {
  const account = await createAccount({ tier: 'starter' });
  const { user } = await renderApp({ account, path: 'subscription' });

  await user.press(await findButton('Get All-inclusive'));

  expect(await screen.findByText(/^Renews on .+ through the App Store/)).toBeOnTheScreen();
  expect(await screen.findByText('You’re on All-inclusive')).toBeOnTheScreen();
  expect(screen.getByText('Manage subscription')).toBeOnTheScreen();
});

test('an unknown order number is explained beside its field', async () => {
  const user = await openRestoreSheet(await createAccount({ tier: 'none' }));

  await user.paste(await screen.findByLabelText('Order number'), 'MT99999999');
  await user.press(await findButton('Restore'));

  expect(await screen.findByText(/We found no Tallyport subscription/)).toBeOnTheScreen();
});

test('restoring without a linked subscription asks for the order number', async () => {
  const user = await openRestoreSheet(await createAccount({ tier: 'none' }));

  await user.press(await findButton('Restore'));

  expect(await screen.findByText(/No active subscription is linked/)).toBeOnTheScreen();
});

test('restoring finds a subscription that the app has not seen', async () => {
  const account = await createAccount({ tier: 'none' });
  const user = await openRestoreSheet(account);
  await callApi('POST', '/dev/billing/purchase', { ...account, body: { tier: 'starter' } });

  await user.press(await findButton('Restore'));

  expect(await screen.findByText('You’re on Starter')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByLabelText('Order number')).toBeNull());
});

test('a receipt’s order number links its subscription', async () => {
  const receipt = await callApi<{ order_number: string }>('POST', '/dev/billing/receipts', {
    body: { tier: 'starter' },
  });
  const user = await openRestoreSheet(await createAccount({ tier: 'none' }));

  await user.paste(await screen.findByLabelText('Order number'), receipt.order_number);
  await user.press(await findButton('Restore'));

  expect(await screen.findByText('You’re on Starter')).toBeOnTheScreen();
  expect(await screen.findByText(/^Renews on .+ through the App Store/)).toBeOnTheScreen();
});

test('the production adapter opens the page that the server names', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const requestServer = jest.fn(async () => ({ url: 'https://store.test/offer' }));

  await createServerBilling(requestServer as ServerRequester).purchase('starter');

  expect(requestServer).toHaveBeenCalledWith({
    url: '/billing/purchase-page',
    params: { tier: 'starter', platform: Platform.OS },
  });
  expect(openUrl).toHaveBeenCalledWith('https://store.test/offer');
});

test('acceptance check 10: on Starter, Ads unlocks after All-inclusive is bought', async () => {
  const account = await createAccount({ tier: 'starter', seller: { products: [{ sku: 'A' }] } });
  const { user } = await renderApp({ account, path: 'more' });
  await user.press(await screen.findByText('Ads'));
  expect(await screen.findByText('Part of the All-inclusive plan')).toBeOnTheScreen();

  await user.press(await findButton('Get All-inclusive'));

  expect(await findButton('Connect ads')).toBeEnabled();
  expect(screen.queryByText('Part of the All-inclusive plan')).toBeNull();
});
