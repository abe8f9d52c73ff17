import type { Locator, Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { expectScreen } from '../support/routeUrls';

const MAX_TAB_COUNT = 60;

test.use({ viewport: { width: 1440, height: 900 }, hasTouch: false });
test.beforeEach(({ app }) => app.signIn());

/** Presses Tab until `target` has the focus. Fails if the focus enters an inactive screen. */
async function tabTo(page: Page, target: Locator): Promise<void> {
  await target.waitFor();
  for (let count = 0; count < MAX_TAB_COUNT; count += 1) {
    await page.keyboard.press('Tab');
    expect(await page.locator('[aria-hidden=true] :focus').count()).toBe(0);
    if (await target.evaluate((element) => element === document.activeElement)) return;
  }
  throw new Error(`${target} was not reached with ${MAX_TAB_COUNT} presses of Tab`);
}

test('the skip link bypasses the sidebar, and a new screen takes the focus', async ({
  app,
  page,
}) => {
  await app.open('dashboard');
  await expectScreen(page, 'Dashboard');

  const skipLink = page.getByRole('button').first();
  await skipLink.focus();
  await expect(skipLink).toHaveText('Skip to content');
  await expect(skipLink).toBeInViewport();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('main')).toBeFocused();

  await page.getByRole('navigation').getByRole('button', { name: 'Orders' }).press('Space');
  await expectScreen(page, 'Orders');
  await expect(page.locator(':focus').getByRole('heading', { level: 1 })).toHaveText('Orders');

  await skipLink.press('Enter');
  await tabTo(page, page.getByTestId('item-row').filter({ visible: true }).first());
  await expect(page.locator(':focus')).toHaveCSS('outline-style', 'auto');
  await page.keyboard.press('Enter');
  await expectScreen(page, 'Order');
});

test('a dialog keeps the focus, and Escape returns it to the button that opened it', async ({
  app,
  page,
}) => {
  await app.open('orders');
  const opener = page.getByRole('button', { name: 'Choose a marketplace' });
  await opener.press('Enter');
  const dialog = page.getByRole('dialog');

  await tabTo(page, dialog.getByRole('radio').last());
  await page.keyboard.press('Tab');
  await expect(dialog.getByRole('button', { name: 'Close' })).toBeFocused();
  await app.expectNoAccessibilityViolations();

  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
  await expect(opener).toBeFocused();
});

test('the rows of a re-sorted table are in the document in their visible order', async ({
  app,
  page,
}) => {
  await app.open('analytics');
  // The Dashboard stays mounted below every screen, with hidden rows of its own.
  const rows = page.getByTestId('item-row').filter({ visible: true });
  const firstRowText = await rows.first().innerText();

  await page.getByRole('button', { name: 'Sort by Revenue' }).press('Enter');
  await expect(rows.first()).not.toHaveText(firstRowText, { useInnerText: true });

  const offsets = await rows.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect().top),
  );
  expect(offsets).toEqual([...offsets].sort((left, right) => left - right));
});
