import { createAccount, expect, test } from '../support/fixtures';

test('the chart reads out the day under a touch, and sheets can be dismissed', async ({
  app,
  page,
}) => {
  await app.signIn(await createAccount({ scenario: 'small' }));
  await app.open('dashboard');

  const chart = page.getByTestId('chart-touch-area');
  const width = (await chart.boundingBox())?.width ?? 0;
  await chart.tap({ position: { x: width - 4, y: 80 } });
  await expect(page.getByText(/^Today so far: /)).toBeVisible();

  const sheetButton = page.getByRole('button', { name: 'Show on the chart' });
  await page.getByTestId('profit-USD').tap();
  await expect(sheetButton).toBeInViewport();
  await page.touchscreen.tap(20, 10);
  await expect(sheetButton).toBeHidden();

  await page.getByTestId('profit-USD').tap();
  await expect(sheetButton).toBeInViewport();
  await page.keyboard.press('Escape');
  await expect(sheetButton).toBeHidden();
});
