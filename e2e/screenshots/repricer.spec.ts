import { clickButton } from '../support/actions';
import { createAccount, expect, test } from '../support/fixtures';

test('repricer with a price war and a failure', async ({ app, page }) => {
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).last().click();
  const closeSheet = () => pressButton('Close');
  await app.signIn(await createAccount({ scenario: 'small' }));
  await app.open('repricer');
  await app.capture('repricer-skus', 'Cedar candle');
  await app.expectNoAccessibilityViolations();

  await page.getByText('Select', { exact: true }).click();
  await page.getByRole('checkbox').first().click();
  await app.capture('repricer-selection', '1 selected');
  await pressButton('Assign strategy');
  await app.capture('repricer-assign', 'Follow the Buy Box');
  await closeSheet();
  await page.getByText('Select all shown').click();
  await pressButton('Set limits');
  await app.capture('repricer-limits', /· Now \$/);
  await page.getByRole('switch', { name: 'Replace existing limits' }).click();
  await app.capture('repricer-limits-replace', /use their new limits/);
  await app.failRequests('/repricer/limits');
  await pressButton(/^Save limits/);
  await app.capture('repricer-limits-error');
  await expect(page.getByRole('alert')).toBeInViewport();
  await app.failRequests('/repricer/limits/preview');
  await page.getByRole('switch', { name: 'Replace existing limits' }).click();
  await app.capture('repricer-limits-preview-error', 'Try again');
  await closeSheet();
  await pressButton('Switch on');
  await app.capture('repricer-switch-on-selection', /stay off until/);
  await pressButton('Cancel');
  await expect(page.getByText(/stay off until/)).toBeHidden();
  await page.getByText('Cancel', { exact: true }).click();
  await page.getByRole('switch', { name: 'Pause all' }).click();
  await app.capture('repricer-paused', 'Paused');

  await page.getByText('Strategies', { exact: true }).click();
  await app.capture('repricer-strategies', /Beat lowest by/);
  await pressButton(/Stay just below/);
  await app.capture('repricer-strategy-form', 'Edit strategy');
  await pressButton('Delete strategy');
  await app.capture('repricer-strategy-delete', /^Repricing stops/);
  await pressButton('Cancel');
  await closeSheet();

  await page.getByText('Log', { exact: true }).click();
  await app.capture('repricer-log', /Amazon rejected the price/);
  await pressButton(/Amazon rejected the price/);
  await app.capture('repricer-pricing-failure', /profit a unit/);
  await expect(page.getByText(/^The repricer is paused/)).toBeVisible();
});

test('pricing of a SKU in a price war', async ({ app, page }) => {
  const account = await createAccount({ scenario: 'small' });
  await app.signIn(account);
  await app.open(`products/${account.product_ids['CDL-CEDAR']}?tab=pricing`);
  await app.capture('repricer-pricing', /profit a unit/);
  await clickButton(page, /^Min price/);
  await app.capture('repricer-profit-explanation', 'Profit at your min price');
  await clickButton(page, 'Close');
  await page.getByText(/^With these offers/).scrollIntoViewIfNeeded();
  await app.capture('repricer-pricing-offers', /^With these offers/);

  await page.getByLabel('Edit limits and strategy').click();
  await page.getByRole('textbox', { name: 'Min price' }).fill('7');
  await app.capture('repricer-pricing-form', /At your minimum you lose/);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('switch').click();
  await expect(page.getByText('Repricing is off')).toBeVisible();
  await page.getByRole('switch').click();
  await app.capture('repricer-preview', 'Switch repricing on?');
});

test('repricer before any setup, and offline', async ({ app, page }) => {
  const products = [{ sku: 'MUG', title: 'Stoneware mug', available_quantity: 5 }];
  await app.signIn(await createAccount({ tier: 'starter', seller: { products } }));
  await app.open('repricer?tab=log');
  await app.capture('repricer-log-empty', 'No price changes in this period');
  await page.getByText('Strategies', { exact: true }).click();
  await app.capture('repricer-strategies-empty', 'No strategies yet');
  await page.getByText('SKUs', { exact: true }).click();
  await page.getByRole('switch', { name: 'Reprice MUG' }).click();
  await app.capture('repricer-blocked', 'Set min and max first');
  await clickButton(page, 'Close');
  await page.getByPlaceholder('Title, SKU or strategy').fill('kettle');
  await app.capture('repricer-no-results', 'Clear filters');
  await clickButton(page, 'Clear filters');

  await app.disconnectApi();
  await page.getByRole('switch', { name: 'Pause all' }).click();
  await app.capture('repricer-offline', 'Needs a connection to change');
  await expect(page.getByRole('switch', { name: 'Reprice MUG' })).toBeDisabled();
});

test('repricer above the starter limit, loading and failed', async ({ app, page }) => {
  await app.signIn(
    await createAccount({ tier: 'starter', seller: { products: [{ sku: 'MUG' }] } }),
  );
  await app.transformResponses('/repricer', (body) => ({
    ...(body as object),
    state: 'over_limit',
    repriced_product_count: 132,
  }));
  await app.stallRequests('/strategies');
  await app.failRequests('/repricer/changes');
  await app.open('repricer');
  await app.capture('repricer-over-limit', 'Paused until you keep 100 SKUs');
  await page.getByRole('button', { name: 'Keep best sellers' }).click();
  await app.capture('repricer-best-sellers', 'Keep your 100 best sellers?');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByText('Strategies', { exact: true }).click();
  await app.capture('repricer-loading', 'Strategies');
  await page.getByText('Log', { exact: true }).click();
  await app.capture('repricer-error', 'Try again');
});

test('repricer for a viewer', async ({ app, page }) => {
  await app.signIn('viewer@tallyport.test');
  await app.open('repricer');
  await app.capture('repricer-viewer', 'Pause all');
  await expect(page.getByRole('switch', { name: 'Pause all' })).toBeDisabled();
});

test('repricer with extreme content', async ({ app, page }) => {
  await app.signIn(await createAccount({ scenario: 'extreme' }));
  await app.open('repricer');
  await app.capture('repricer-extreme', '$1,234,567.89');
  await clickButton(page, /1,234,567\.89|^.{150,}/);
  await app.capture('repricer-pricing-extreme', 'Current offers');
});
