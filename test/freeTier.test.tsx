import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';

import { callApi, createAccount, getApiUrl, type TestAccount } from './support/devApi';
import { renderApp } from './support/renderApp';
import { buildOrdersReport } from './support/reportFiles';

let account: TestAccount;

beforeAll(async () => {
  account = await createAccount({ tier: 'none' });
  const { token } = account;
  const form = new FormData();
  form.append('file', new File([buildOrdersReport(new Date())], 'orders.txt'));
  const { data } = await axios.post<{ id: string }>(`${getApiUrl()}/imports/reports`, form, {
    headers: { Authorization: `Bearer ${token}` },
  });
  await waitFor(async () =>
    expect(await callApi('GET', `/imports/${data.id}`, { token })).toMatchObject({
      status: 'succeeded',
    }),
  );
});

test('with uploads only, the Repricer’s plan says that it also needs Amazon', async () => {
  await renderApp({ account, path: 'repricer' });

  expect(await screen.findByText(/also needs a connection to Amazon/)).toBeOnTheScreen();
  expect(screen.queryByText(/opens right away/)).toBeNull();
});

test('with uploads only, empty Favourites offer to connect instead of to scan', async () => {
  await renderApp({ account, path: 'favourites' });

  expect(await screen.findByRole('button', { name: 'Connect to Amazon' })).toBeOnTheScreen();
});

test('with uploads only, the new-order notification says that it needs Amazon', async () => {
  await renderApp({ account, path: 'notifications' });

  expect(await screen.findByText('Needs a connection to Amazon')).toBeOnTheScreen();
});
