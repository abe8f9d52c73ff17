import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { createAccount } from './support/devApi';
import { renderApp } from './support/renderApp';
import { buildOrdersReport, INVENTORY_REPORT } from './support/reportFiles';

type UploadOptions = { byteCount?: number; tier?: 'none' | 'starter' };

async function uploadReports(contents: string[], { byteCount, tier = 'none' }: UploadOptions = {}) {
  const account = await createAccount({ tier });
  const { user, services } = await renderApp({ account, path: 'upload-reports' });
  jest.mocked(services.files.pickFiles).mockResolvedValueOnce(
    contents.map((content, index) => {
      const file = new File([content], `report-${index}.txt`);
      return { name: file.name, byteCount: byteCount ?? file.size, formPart: file };
    }),
  );
  await user.press(await screen.findByRole('button', { name: 'Choose files' }));
  return user;
}

test('uploaded reports fill the Dashboard of an account without a tier', async () => {
  const user = await uploadReports([buildOrdersReport(new Date()), INVENTORY_REPORT]);

  expect(await screen.findByText('Stock of 1 SKU')).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Open Dashboard' }));

  expect(await screen.findAllByText(/\$41\.50|\$42/)).not.toHaveLength(0);
  expect(screen.getByText(/also need a connection to Amazon, on any plan/)).toBeOnTheScreen();
});

test('an uploaded store is told that costs alone give no profit', async () => {
  const report = buildOrdersReport(subDays(new Date(), 3));
  const user = await uploadReports([report], { tier: 'starter' });
  await user.press(await screen.findByRole('button', { name: 'Open Dashboard' }));

  await user.press(await screen.findByText('Add 1 missing cost'));

  expect(screen.getByText(/Profit also needs Amazon’s fees/)).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Enter costs' }));
  await user.press(await screen.findByRole('button', { name: 'Skip' }));
  expect(await screen.findByText(/profit needs a connection to Amazon/)).toBeOnTheScreen();
});

test('a damaged report names the line and the column', async () => {
  await uploadReports([buildOrdersReport(new Date(), 'two')]);

  expect(
    await screen.findByText('Line 2: “two” isn’t a valid number for “quantity”.'),
  ).toBeOnTheScreen();
});

test('a report without a marketplace asks for one', async () => {
  const user = await uploadReports([INVENTORY_REPORT]);

  await user.press(await screen.findByText('Choose marketplace'));
  await user.press(await screen.findByText('United Kingdom'));

  expect(await screen.findByText('Stock of 1 SKU')).toBeOnTheScreen();
  expect(screen.getAllByText('report-0.txt')).toHaveLength(1);
});

test('a file over the limit is refused before it is sent', async () => {
  await uploadReports([INVENTORY_REPORT], { byteCount: 300_000_000 });

  expect(await screen.findByText(/This file is too large/)).toBeOnTheScreen();
});
