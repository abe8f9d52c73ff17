import { findText } from '../support/actions';
import { createAccount, expect, test } from '../support/fixtures';
import { getVerticalOffset } from '../support/rowOrder';

test('suppliers', async ({ app, page }) => {
  await app.signIn(await createAccount({ scenario: 'small' }));
  await app.open('suppliers');
  await app.capture('suppliers-list', /\d+ suppliers/);

  await page.getByTestId('list').getByRole('button').last().click();
  await app.capture('suppliers-detail', 'Linked SKUs');
  await app.expectNoAccessibilityViolations();

  await page.getByRole('button', { name: 'Delete supplier' }).click();
  await app.capture('suppliers-delete', /^Delete .*\?$/);
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByText('Link SKUs').click();
  await app.capture('suppliers-link', 'Now with');
});

test('no suppliers, and the form', async ({ app, page }) => {
  await app.signIn(await createAccount({ seller: { products: [{ sku: 'MUG' }] } }));
  await app.open('suppliers');
  await app.capture('suppliers-empty', 'No suppliers yet');

  await page.getByRole('button', { name: 'Add a supplier' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Ningbo Steelworks');
  await page.getByLabel('Production days').fill('-4');
  await page.getByRole('button', { name: 'Save supplier' }).click();
  await app.capture('suppliers-form-invalid', 'Enter 0 or more.');
});

test('the wide table sorts by a column', async ({ app, page }, { project }) => {
  test.skip(project.name !== 'desktop', 'only wide windows have a table');
  await app.signIn();
  await app.open('suppliers');
  const getOffset = () => getVerticalOffset(page, 'Ningbo', 'Vermont');
  await expect.poll(getOffset).toBeGreaterThan(0);

  await findText(page, /^Supplier$/).click();

  await expect.poll(getOffset).toBeLessThan(0);
  await app.capture('suppliers-sorted');
});
