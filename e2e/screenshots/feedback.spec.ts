import { createAccount, expect, test } from '../support/fixtures';

test('feedback campaigns', async ({ app, page }) => {
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).first().click();
  await app.signIn(await createAccount({ scenario: 'small' }));
  await app.open('feedback');
  await app.capture('feedback-list', 'One week after delivery');
  await app.expectNoAccessibilityViolations();

  await page.getByRole('switch', { name: 'Run Three weeks after delivery' }).click();
  await app.capture('feedback-activation-preceded', 'Due now');
  await pressButton('Cancel');

  await pressButton(/\d+ Sent/);
  await app.capture('feedback-sent', /went/);
  await pressButton(/Skipped/);
  await app.capture('feedback-skipped', /The order was/);
  await pressButton(/Waiting/);
  await app.capture('feedback-waiting-empty', 'Nothing waiting');
  await pressButton(/Failed/);
  await app.capture('feedback-failed', /The email was refused/);
  await pressButton('Delete campaign');
  await app.capture('feedback-delete', /^Delete .*\?$/);
  await pressButton('Cancel');

  await page
    .getByText(/The email was refused/)
    .first()
    .click();
  await page.getByText('Review request', { exact: true }).scrollIntoViewIfNeeded();
  await app.capture('feedback-order', 'Review request');
});

test('the first campaign', async ({ app, page }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).click();
  const seller = { products: [{ sku: 'BTL', title: 'Steel bottle, 750 ml', daily_unit_count: 1 }] };
  await app.signIn(await createAccount({ seller }));
  await app.open('feedback');
  await app.capture('feedback-empty', 'Ask buyers for reviews');

  await pressButton('Create a campaign');
  await app.capture('feedback-editor', 'What the buyer receives');
  await app.expectNoAccessibilityViolations();
  await page.getByRole('radio', { name: /^Your email/ }).click();
  await pressButton('Save campaign');
  await page.getByText(/^Confirm that/).scrollIntoViewIfNeeded();
  await app.capture('feedback-editor-sender', /^Confirm that/);
  await page.getByRole('checkbox').click();

  const message = page.getByLabel('Message', { exact: true });
  const defaultBody = await message.inputValue();
  await message.fill('Order  for {price}');
  await message.press('Home');
  for (let index = 0; index < 'Order '.length; index++) await message.press('ArrowRight');
  await page.getByText('Order ID', { exact: true }).click();
  await expect(message).toHaveValue('Order {order_id} for {price}');
  await pressButton('Save campaign');
  await app.capture('feedback-editor-invalid', /isn’t a placeholder/);

  await message.fill(defaultBody);
  await pressButton('Send a test to me');
  await app.capture('feedback-editor-preview', /^Test sent/);
  await pressButton('Save campaign');
  await page.getByRole('switch', { name: 'Run Review request' }).click();
  await app.capture('feedback-activation', 'Due now');
  await pressButton('Cancel');

  await app.failRequests(/\/coverage$/);
  await page.getByRole('switch', { name: 'Run Review request' }).click();
  await app.capture('feedback-activation-error', 'Try again');
  await app.disconnectApi();
  await pressButton('Try again');
  await page
    .getByText(/^You’re offline/)
    .filter({ visible: true })
    .waitFor();
  await pressButton('Cancel');
  await app.capture('feedback-offline', /^Connect to the internet to switch/);
  await expect(page.getByRole('switch', { name: 'Run Review request' })).toBeDisabled();
});

test('feedback for a viewer, loading and failing', async ({ app }) => {
  await app.signIn(await createAccount({ scenario: 'small', role: 'viewer' }));
  await app.stallRequests('/feedback-campaigns');
  await app.open('feedback');
  await app.capture('feedback-loading', 'Ask each buyer once');

  await app.restoreRequests();
  await app.failRequests('/feedback-campaigns');
  await app.open('feedback');
  await app.capture('feedback-error', 'Try again');

  await app.restoreRequests();
  await app.open('feedback');
  await app.capture('feedback-viewer', 'One week after delivery');
});

test('feedback on the starter tier', async ({ app }) => {
  await app.signIn(await createAccount({ tier: 'starter', seller: { products: [{ sku: 'A' }] } }));
  await app.open('feedback');
  await app.capture('feedback-locked', /All-inclusive/);
});
