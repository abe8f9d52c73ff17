import { clickButton, findText, openTab } from '../support/actions';
import { createAccount, expect, test } from '../support/fixtures';

test.use({ viewport: { width: 1440, height: 900 } });

test('a wide window keeps the Repricer’s tabs in place and sorts a campaign’s sends', async ({
  app,
  page,
}) => {
  await app.signIn(await createAccount({ scenario: 'small' }));
  await app.open('repricer');
  const tabList = page.getByRole('tablist').filter({ hasText: 'Strategies' });
  await expect(findText(page, 'Pause all')).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
  const expectedBox = await tabList.boundingBox();
  for (const name of ['Strategies', 'Log']) {
    await openTab(page, name);
    await expect(tabList.getByRole('tab', { selected: true })).toHaveText(name);
    expect(await tabList.boundingBox()).toEqual(expectedBox);
  }

  await app.open('feedback');
  await findText(page, 'See all').click();
  await clickButton(page, 'Sort by Order');
  const orderIds = page.getByText(/^\d{3}-\d{7}-\d{7}$/).filter({ visible: true });
  await expect(async () => {
    const texts = await orderIds.allTextContents();
    expect(texts.length).toBeGreaterThan(5);
    expect(texts).toEqual([...texts].sort());
  }).toPass();
});
