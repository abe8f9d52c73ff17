import type { PlanDetail } from '../../src/lib/api/generated';
import { addDays } from '../../src/lib/dates/calendar';
import { clickButton, findText } from '../support/actions';
import { createAccount, test } from '../support/fixtures';

test('from the inventory to a received plan', async ({ app, page }) => {
  test.slow();
  await app.signIn(await createAccount({ scenario: 'small' }));
  await app.open('inventory');
  await app.capture('plans-inventory', 'Plan restock');
  await page.getByText('Plan restock').click();
  await app.capture('plans-restock', 'To restock everything');
  await app.expectNoAccessibilityViolations();

  await clickButton(page, 'All suppliers');
  await app.capture('plans-restock-suppliers', /^\d+ \w+ · \$/);
  await clickButton(page, 'Close');

  const budgetField = page.getByLabel('Budget (optional)');
  await budgetField.fill('lots');
  await app.capture('plans-restock-invalid', /Enter an amount/);
  await budgetField.fill('300');
  await app.capture('plans-restock-budget', 'Profit protected');
  await budgetField.fill('');
  await page.getByText('To restock everything').waitFor();

  await clickButton(page, /^Create \d+ purchase plans/);
  await app.capture('plans-list', 'Draft');
  await clickButton(page, /^(?!No supplier).*Draft/);
  await app.capture('plans-draft', 'Order total');
  await app.expectNoAccessibilityViolations();

  await page.getByText('Add SKU').click();
  await page.getByPlaceholder('Search all SKUs').fill('e');
  await app.capture('plans-add-line', /^Stock left/);
  await clickButton(page, 'Close');
  await clickButton(page, 'Edit plan');
  await app.capture('plans-edit', 'Expected arrival');
  await clickButton(page, 'Close');

  await clickButton(page, /cases? of/);
  await page.getByRole('textbox', { name: 'Quantity' }).fill('101');
  await page.getByRole('textbox', { name: 'Unit cost' }).fill('6,15');
  await app.capture('plans-line', /^Rounded up/);
  await clickButton(page, 'Save changes');
  await clickButton(page, 'Mark ordered');
  await app.capture('plans-ordered', 'Mark shipped');

  await clickButton(page, /^Receive$/);
  await app.capture('plans-receive', 'Update your costs');
  await clickButton(page, 'Mark received');
  await page.getByText('Receive order').waitFor({ state: 'hidden' });
  await app.capture('plans-received', /^Took/);

  await app.open('restock');
  await clickButton(page, /^Create (\d+ )?purchase plan/);
  await app.capture('plans-restock-replace', /^Replace .*\?$/);

  await app.open('purchase-plans');
  await page.getByText('Past', { exact: true }).click();
  await app.capture('plans-list-past', /^Received /);

  await app.open('suppliers');
  await clickButton(page, /Ningbo/);
  await app.capture('plans-supplier', 'Average delivery');
  await findText(page, 'Plan restock').click();
  await app.capture('plans-restock-supplier', 'To restock from this supplier');
});

test('a plan from the forecast, until it is canceled', async ({ app, page }) => {
  const title =
    'Insulated stainless steel bottle with a leak-proof lid and carry loop, 750 ml, blue';
  const product = {
    sku: 'BTL',
    title,
    available_quantity: 30,
    daily_unit_count: 3,
    production_days: 10,
    lead_days: 6,
  };
  const account = await createAccount({ seller: { products: [product] } });
  await app.signIn(account);
  await app.open(`products/${account.product_ids.BTL}?tab=forecast`);
  await app.capture('plans-forecast', 'Add 60 to purchase plan');
  await clickButton(page, 'Add 60 to purchase plan');
  await app.capture('plans-draft-without-cost', 'Order total');

  await clickButton(page, /^Back$/);
  await findText(page, 'In purchase plans').scrollIntoViewIfNeeded();
  await app.capture('plans-forecast-in-draft', 'Open its draft plan');
  await clickButton(page, 'Open its draft plan');

  await clickButton(page, 'Mark ordered');
  await clickButton(page, 'Mark shipped');
  await app.capture('plans-shipment', 'Shipped to Amazon?');
  await clickButton(page, 'Yes, it has shipped');
  await page.getByText('Mark shipped').waitFor({ state: 'hidden' });
  await app.capture('plans-shipped');
  await clickButton(page, 'Cancel order');
  await app.capture('plans-cancel', 'Cancel this order?');
  await clickButton(page, 'Yes, cancel it');
  await app.capture('plans-canceled', 'Canceled');
});

test('extreme values, offline, and a draft until it is deleted', async ({ app, page, context }) => {
  await app.signIn(await createAccount({ scenario: 'extreme' }));
  await app.open('purchase-plans');
  await findText(page, 'Past').click();
  await app.capture('plans-list-past-empty', 'No past plans');
  await findText(page, /^Open$/).click();
  await clickButton(page, 'Plan restock');
  await app.capture('plans-restock-extreme', 'To restock everything');

  await context.setOffline(true);
  await app.capture('plans-restock-offline', 'A budget needs a connection.');
  await clickButton(page, /^Create (\d+ )?purchase plan/);
  await app.capture('plans-list-queued', 'Not sent yet');
  await context.setOffline(false);

  await clickButton(page, /No supplier.*Draft/s);
  await app.capture('plans-draft-extreme', 'Order total');
  await clickButton(page, /FB[AM]/);
  await clickButton(page, 'Remove from plan');
  await app.capture('plans-line-remove', /^Remove .*\?$/);
  await clickButton(page, /^Remove$/);
  await clickButton(page, 'Delete draft');
  await app.capture('plans-delete', 'Delete this draft?');
  await clickButton(page, 'Yes, delete it');
  await findText(page, 'Draft deleted').waitFor();
  await page.goForward();
  await app.capture('plans-detail-missing', /find this/);
});

test('empty, loading and failed', async ({ app, page }) => {
  await app.signIn(await createAccount({ seller: { products: [{ sku: 'MUG' }] } }));
  await app.stallRequests('/restock-suggestions');
  await app.open('purchase-plans');
  await app.capture('plans-list-empty', 'No open plans');
  await clickButton(page, 'Plan restock');
  await app.capture('plans-restock-loading', 'United States · USD');

  await app.restoreRequests();
  await app.failRequests('/restock-suggestions');
  await page.reload();
  await app.capture('plans-restock-error', 'Try again');
  await app.restoreRequests();
  await clickButton(page, 'Try again');
  await app.capture('plans-restock-empty', 'Nothing to order');
});

test('a viewer’s plans: shipped and overdue, failed and loading', async ({ app, page }) => {
  const planPath = /^\/purchase-plans\/[^/]+$/;
  await app.signIn('viewer@tallyport.test');
  await app.open('restock');
  await app.capture('plans-restock-viewer', 'To restock everything');

  await app.failRequests(planPath);
  await clickButton(page, 'Purchase plans');
  await app.capture('plans-list-viewer', 'Ordered');
  await clickButton(page, /Ordered/);
  await app.capture('plans-detail-error', 'Try again');

  await app.restoreRequests();
  await app.transformResponses<PlanDetail>(planPath, (plan) => ({
    ...plan,
    status: 'shipped',
    is_overdue: true,
    expected_arrival_date: addDays(plan.today, -3),
  }));
  await clickButton(page, 'Try again');
  await app.capture('plans-shipped-overdue', 'Overdue');

  await app.restoreRequests();
  await app.stallRequests(planPath);
  await Promise.all([
    page.waitForRequest((request) => planPath.test(new URL(request.url()).pathname)),
    page.reload(),
  ]);
  await app.capture('plans-detail-loading', 'Purchase plan');
});
