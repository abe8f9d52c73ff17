import { screen, waitFor } from '@testing-library/react-native';

import type { ProductPage } from '@/lib/api/generated';

import { callApi, createAccount } from './support/devApi';
import { renderApp } from './support/renderApp';

const SELLER = {
  products: [
    { sku: 'CUP', title: 'Cup' },
    { sku: 'MUG', title: 'Mug' },
  ],
  orders: [{ lines: [{ sku: 'CUP' }, { sku: 'MUG', quantity: 3 }] }],
};

async function openKeypad() {
  const account = await createAccount({ seller: SELLER });
  const { user } = await renderApp({ account, path: 'costs/missing' });
  await screen.findByText('Mug');
  const pressButton = async (name: string) =>
    user.press(await screen.findByRole('button', { name }));
  return {
    pressButton,
    enterCost: async (keys: string) => {
      for (const key of keys) await pressButton(key === '.' ? 'Decimal point' : key);
      await pressButton('Save and next');
    },
    expectCosts: (expected: (number | null)[]) =>
      waitFor(async () => {
        const { items } = await callApi<ProductPage>('GET', '/products', { token: account.token });
        expect(items.map(({ costs }) => costs[0]?.unit_cost)).toEqual(expected);
      }),
  };
}

test('the top seller comes first, and each cost raises the coverage', async () => {
  const { enterCost, expectCosts } = await openKeypad();
  expect(screen.getByText('0.0%')).toBeOnTheScreen();

  await enterCost('5.5');
  expect(screen.getByText('75.0%')).toBeOnTheScreen();
  await enterCost('0');

  expect(screen.getByText('100.0%')).toBeOnTheScreen();
  expect(screen.getByText('Every SKU has a USD cost')).toBeOnTheScreen();
  await expectCosts([0, 550]);
});

test('an empty amount is not saved', async () => {
  const { enterCost } = await openKeypad();

  await enterCost('');

  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
  expect(screen.getByText('Mug')).toBeOnTheScreen();
});

test('skipped products are offered again', async () => {
  const { pressButton, enterCost, expectCosts } = await openKeypad();

  await enterCost('5');
  await pressButton('Skip');
  await expectCosts([null, 500]);
  await pressButton('Go through the rest');

  expect(await screen.findByText('Cup')).toBeOnTheScreen();
});

test('going back corrects the previous cost', async () => {
  const { pressButton, enterCost, expectCosts } = await openKeypad();
  await enterCost('5');
  await expectCosts([null, 500]);

  await pressButton('Previous product');
  await pressButton('Delete last digit');
  await enterCost('9');

  await expectCosts([null, 509]);
});
