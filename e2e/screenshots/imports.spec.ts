import type { Page } from '@playwright/test';

import type { ReportImportResponse } from '../../src/lib/api/generated';
import { buildOrdersReport, INVENTORY_REPORT } from '../../test/support/reportFiles';
import { createAccount, test } from '../support/fixtures';

async function chooseFiles(page: Page, contentsByName: Record<string, string>) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Choose files|Add more files/ }).click();
  const files = Object.entries(contentsByName).map(([name, content]) => ({
    name,
    mimeType: 'text/plain',
    buffer: Buffer.from(content),
  }));
  await (await chooser).setFiles(files);
}

test('report upload', async ({ app, page }) => {
  await app.signIn(await createAccount({ tier: 'none' }));
  await app.open('upload-reports');
  await app.capture('imports-empty', 'See your sales without connecting');

  await chooseFiles(page, { '50231020096.txt': INVENTORY_REPORT });
  await app.capture('imports-marketplace', 'Which marketplace is this file from?');
  await page.getByRole('button', { name: 'Choose marketplace' }).click();
  await page.getByRole('radio', { name: /United States/ }).click();

  await chooseFiles(page, {
    'orders-edited.csv': buildOrdersReport(new Date(), 'two'),
    '50230020096.txt': buildOrdersReport(new Date()),
  });
  await app.capture('imports-results', 'Open Dashboard');
  await app.expectNoAccessibilityViolations();

  await app.transformResponses<ReportImportResponse[]>('/imports', (records) =>
    records.slice(0, 1).map((record) => ({ ...record, status: 'running', progress_percent: 62 })),
  );
  await page.reload();
  await app.stallRequests('/imports/reports');
  await chooseFiles(page, { 'october.txt': INVENTORY_REPORT, 'november.txt': INVENTORY_REPORT });
  await app.capture('imports-progress', 'Sending…');
});
