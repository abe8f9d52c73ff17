import { screen, waitFor, within } from '@testing-library/react-native';

import { createAccount } from './support/devApi';
import { renderApp } from './support/renderApp';

let account: Awaited<ReturnType<typeof createAccount>>;

beforeAll(async () => {
  account = await createAccount({ tier: 'starter', scenario: 'small' });
});

async function openAllMarketplaces(path: string, expectedText = 'Canada · CAD') {
  const { user } = await renderApp({ account, path });
  await user.press(await screen.findByRole('button', { name: 'Choose a marketplace' }));
  await user.press(await screen.findByRole('radio', { name: /^All marketplaces/ }));
  await screen.findByText(expectedText);
  return user;
}

test('the Dashboard leads with the profit of every currency', async () => {
  await openAllMarketplaces('dashboard');

  expect(within(screen.getByTestId('hero-USD')).getByText(/^[≈ −]*\$\d/)).toBeOnTheScreen();
  expect(within(screen.getByTestId('hero-CAD')).getByText(/^[≈ −]*CA\$\d/)).toBeOnTheScreen();
});

test.each([
  ['analytics', 'See all, CAD'],
  ['profit-and-loss', 'Statement, CAD'],
])('%s shows a group for each currency, and one group opens alone', async (path, linkName) => {
  const user = await openAllMarketplaces(path);
  expect(screen.getByText('United States · USD')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: linkName }));

  expect(await screen.findAllByText(/CA\$\d/)).not.toEqual([]);
  expect(screen.queryAllByText(/^[≈ −]*\$\d/)).toEqual([]);
});

test('Needs attention shows a group for each currency, and one group opens alone', async () => {
  const user = await openAllMarketplaces('dashboard/attention');
  expect(screen.getByText('United States · USD')).toBeOnTheScreen();
  expect(await screen.findAllByText(/^[≈ ]*\$\d/)).not.toEqual([]);

  await user.press(screen.getByRole('button', { name: 'See all, CAD' }));

  expect(await screen.findByText('Ranked by the money at stake.')).toBeOnTheScreen();
  expect(screen.queryAllByText(/^[≈ ]*\$\d/)).toEqual([]);
});

test('Why it changed shows a group for each currency, and one group opens alone', async () => {
  const user = await openAllMarketplaces('dashboard/profit-change');
  expect(screen.getByText('United States · USD')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'CAD' }));

  expect(await screen.findByText(/^Why profit .*CA\$/)).toBeOnTheScreen();
  expect(screen.queryByText('United States · USD')).toBeNull();
});

test('an expense takes its marketplace’s currency, and each currency has its group', async () => {
  const user = await openAllMarketplaces('profit-and-loss/expenses', 'Monthly · USD');

  await user.press(screen.getByRole('button', { name: 'Add an expense' }));
  await user.paste(await screen.findByLabelText('Name'), 'Customs broker');
  await user.press(screen.getByRole('button', { name: /^Marketplace/ }));
  await user.press(await screen.findByRole('radio', { name: /^Canada/ }));
  await user.paste(screen.getByLabelText('Amount'), '12.34');
  await user.press(screen.getByRole('button', { name: 'Save expense' }));

  expect(
    await screen.findByRole('button', { name: /Customs broker.*CA\$12\.34/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Monthly · CAD')).toBeOnTheScreen();
  expect(screen.getByText('Monthly · USD')).toBeOnTheScreen();
});

test('the stock value shows a group for each currency', async () => {
  await openAllMarketplaces('inventory?tab=value');

  expect(screen.getAllByText('Stock value at cost')).toHaveLength(2);
});

test('the order list can be limited to one currency', async () => {
  const user = await openAllMarketplaces('dashboard');
  await user.press(screen.getByRole('tab', { name: 'Orders' }));

  await user.press(await screen.findByRole('button', { name: 'Filters' }));
  await user.press(screen.getByRole('button', { name: 'CAD' }));
  await user.press(screen.getByRole('button', { name: 'Done' }));

  await waitFor(() => expect(screen.queryAllByText(/^[≈ ]*\$\d/)).toEqual([]));
  expect(await screen.findAllByText(/^[≈ ]*CA\$\d/)).not.toEqual([]);
});
