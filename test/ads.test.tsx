import { setStringAsync } from 'expo-clipboard';
import { screen, waitFor } from '@testing-library/react-native';

import type { StoreListResponse } from '@/lib/api/generated';

import { answerConsent, stubBrowser } from './support/amazonConsent';
import { callApi, createAccount, type TestAccount } from './support/devApi';
import { renderApp } from './support/renderApp';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const SELLER = { products: [{ sku: 'MUG' }] };

const findEnabledConnectButton = () =>
  screen.findByRole('button', { name: 'Connect ads', disabled: false });

async function connectAds(decision: 'allow' | 'deny') {
  const account = await createAccount({ seller: SELLER });
  const { stores } = await callApi<StoreListResponse>('GET', '/stores', { token: account.token });
  stubBrowser((url) => answerConsent(url, decision, stores[0]?.seller_id ?? undefined));
  const { user } = await renderApp({ account, path: 'ads' });
  await user.press(await findEnabledConnectButton());
  return user;
}

test('the owner connects ads and disconnects them again', async () => {
  const user = await connectAds('allow');

  await user.press(await screen.findByRole('button', { name: 'Ads connection' }));
  expect(await screen.findByText('Connected')).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Disconnect' }));
  await user.press(await screen.findByRole('button', { name: 'Disconnect ads' }));

  expect(await findEnabledConnectButton()).toBeOnTheScreen();
});

test('a denied authorization is explained and can be repeated', async () => {
  await connectAds('deny');

  expect(await screen.findByText(/Access wasn’t approved/)).toBeOnTheScreen();
  expect(await findEnabledConnectButton()).toBeOnTheScreen();
});

test('an operator cannot connect ads', async () => {
  await renderApp({
    account: await createAccount({ role: 'operator', seller: SELLER }),
    path: 'ads',
  });

  expect(await screen.findByRole('button', { name: 'Connect ads' })).toBeDisabled();
});

describe('with imported campaigns', () => {
  let account: TestAccount;

  beforeAll(async () => {
    account = await createAccount({ scenario: 'small' });
  });

  async function openAds() {
    const app = await renderApp({ account, path: 'ads' });
    await app.user.press(await screen.findByRole('tab', { name: '30 days' }));
    return app;
  }

  test('a campaign drills down to its keywords, then to their search terms', async () => {
    const { user } = await openAds();

    await user.press(await screen.findByText('Steel bottles'));
    await user.press(await screen.findByText('insulated bottle'));

    expect(await screen.findByText('insulated bottle with straw')).toBeOnTheScreen();
    expect(await screen.findByText('Phrase · Steel bottles')).toBeOnTheScreen();
    expect(screen.getByText('No sales')).toBeOnTheScreen();
    expect(screen.queryByText('gym water bottle')).toBeNull();
  });

  test('an automatic campaign lists its search terms directly', async () => {
    const { user } = await openAds();

    await user.press(await screen.findByText('Discovery'));

    expect(await screen.findByText('gooseneck kettle')).toBeOnTheScreen();
    expect(await screen.findByText('Automatic campaign')).toBeOnTheScreen();
  });

  test('a tile explains its figure', async () => {
    const { user } = await openAds();

    await user.press(await screen.findByText('TACoS'));

    expect(await screen.findByText(/^Spend ÷ all your store’s sales/)).toBeOnTheScreen();
    expect(screen.getByText('All your store’s sales')).toBeOnTheScreen();
  });

  test('all marketplaces show a group for each currency, and one group opens alone', async () => {
    const { user } = await openAds();
    await user.press(await screen.findByRole('button', { name: 'Choose a marketplace' }));
    await user.press(await screen.findByRole('radio', { name: /^All marketplaces/ }));
    expect(await screen.findByRole('button', { name: 'Campaigns, CAD' })).toBeOnTheScreen();

    await user.press(screen.getByRole('button', { name: 'Campaigns, USD' }));

    expect(await screen.findByText('Steel bottles')).toBeOnTheScreen();
  });

  test('a search term without sales is copied for its campaign', async () => {
    const { user } = await openAds();
    await user.press(await screen.findByText('Spent with no sales'));

    await user.press(await screen.findByText('thick yoga mat'));
    await user.press(await screen.findByRole('button', { name: 'Copy search term' }));

    expect(setStringAsync).toHaveBeenCalledWith('thick yoga mat');
    expect(await screen.findByText(/Add it to Cork yoga mat launch/)).toBeOnTheScreen();
  });

  test('search terms without sales are listed and exported', async () => {
    const { user, services } = await openAds();

    await user.press(await screen.findByText('Spent with no sales'));
    expect(await screen.findByText('thick yoga mat')).toBeOnTheScreen();
    await user.press(await screen.findByRole('button', { name: /Export/ }));

    await waitFor(() => expect(services.files.saveFile).toHaveBeenCalledTimes(1));
  });
});
