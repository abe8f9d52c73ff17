import { screen } from '@testing-library/react-native';

import { createAccount } from './support/devApi';
import { renderApp } from './support/renderApp';

const SELLER = { products: [{ sku: 'MUG', title: 'Mug', daily_unit_count: 1 }] };

afterEach(() => jest.spyOn(Date.prototype, 'getTimezoneOffset').mockRestore());

test('the Dashboard gives the age of its data, and orders name the store’s time zone', async () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(0);
  const { user } = await renderApp({ account: await createAccount({ seller: SELLER }) });
  expect(await screen.findByText(/Updated (just now|\d+ min ago)$/)).toBeOnTheScreen();

  await user.press(screen.getByRole('tab', { name: 'Orders' }));

  expect(await screen.findAllByText(/^\d+:\d\d [AP]M PT · 1 item/)).not.toEqual([]);
});
