import type { Page } from '@playwright/test';

/** Clicks the first visible button whose accessible name matches `name`. */
export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).filter({ visible: true }).first().click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).filter({ visible: true }).last().click();
}

export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}
