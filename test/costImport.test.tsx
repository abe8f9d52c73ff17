import { screen, waitFor } from '@testing-library/react-native';

import type { ProductPage } from '@/lib/api/generated';

import { readSavedText, stubPickedFile } from './support/createTestServices';
import { callApi, createAccount } from './support/devApi';
import { renderApp } from './support/renderApp';

async function openImport() {
  const account = await createAccount({ seller: { products: [{ sku: 'MUG', unit_cost: 500 }] } });
  const { user, services } = await renderApp({ account, path: 'costs/import' });
  const pressButton = async (name: string | RegExp) =>
    user.press(await screen.findByRole('button', { name, disabled: false }));
  return {
    user,
    services,
    pressButton,
    chooseFile: (content: string) => {
      stubPickedFile(services, 'costs.csv', content);
      return pressButton('Choose a file');
    },
    fetchCost: async () => {
      const { items } = await callApi<ProductPage>('GET', '/products', { token: account.token });
      return items[0]?.costs[0]?.unit_cost;
    },
  };
}

test('a file is previewed, applied and undone', async () => {
  const { chooseFile, pressButton, fetchCost } = await openImport();

  await chooseFile('SKU;Cost\nMUG;5,50\nCUP;2\n');
  expect(await screen.findByText('$5.00 → $5.50')).toBeOnTheScreen();
  expect(screen.getByText('1 row skipped')).toBeOnTheScreen();
  await pressButton('Update 1 product');
  await screen.findByText('1 product updated.');
  expect(await fetchCost()).toBe(550);

  await pressButton('Undo costs.csv');
  await pressButton('Undo import');
  await screen.findByText('Undone');
  expect(screen.queryByText('1 product updated.')).toBeNull();
  expect(await fetchCost()).toBe(500);
});

test('unrecognized columns can be matched', async () => {
  const { user, chooseFile, pressButton } = await openImport();
  await chooseFile('SKU;EK\nMUG;6\n');

  await pressButton('Match columns');
  await pressButton(/^Unit cost/);
  await user.press(await screen.findByRole('radio', { name: /EK/ }));
  await pressButton('Preview changes');

  expect(await screen.findByText('$5.00 → $6.00')).toBeOnTheScreen();
});

test('the product export reaches the share sheet', async () => {
  const { services, pressButton } = await openImport();

  await pressButton(/Start from your products/);

  await waitFor(() => expect(services.files.saveFile).toHaveBeenCalled());
  expect(await readSavedText(services)).toContain('"USD",5.00');
});
