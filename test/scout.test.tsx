import { act, screen, waitFor } from '@testing-library/react-native';
import http from 'node:http';
import { Linking } from 'react-native';

import type { ScoutItemList } from '@/lib/api/generated';

import { callApi, createAccount } from './support/devApi';
import { renderApp } from './support/renderApp';

let mockPermissionStatus = 'denied';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [
    { status: mockPermissionStatus, canAskAgain: false },
    jest.fn(),
    jest.fn(),
  ],
}));

const SELLER = { products: [{ sku: 'A' }] };

async function openScout(
  permissionStatus: string,
  options: Parameters<typeof createAccount>[0] = {},
) {
  mockPermissionStatus = permissionStatus;
  const account = await createAccount({ seller: SELLER, ...options });
  const { user } = await renderApp({ account, path: 'scout' });
  await screen.findByText('No scans yet');
  const lookUpCode = async (code: string) => {
    await user.paste(screen.getByLabelText('Barcode or ASIN'), code);
    await user.press(screen.getByRole('button', { name: 'Look up' }));
  };
  const fetchItems = async (isFavourite: boolean) => {
    const path = `/scout/items?is_favourite=${isFavourite}`;
    return (await callApi<ScoutItemList>('GET', path, { token: account.token })).items;
  };
  return { user, lookUpCode, fetchItems };
}

/** Sends all frames to the handler of one render, as a camera does. */
async function emitFrames(frames: { type: string; data?: string }[]) {
  const { onBarcodeScanned } = screen.getByTestId('camera').props;
  await act(async () => frames.forEach((frame) => onBarcodeScanned(frame)));
}

test('acceptance check 9: without camera permission, a typed ASIN can be starred', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { user, lookUpCode, fetchItems } = await openScout('denied', { role: 'viewer' });
  await user.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();

  await lookUpCode('B0SCOUT001');
  expect(await screen.findByText('Insulated lunch bag')).toBeOnTheScreen();
  expect(screen.getByText('$24.99')).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Add to Favourites' }));
  await waitFor(async () => expect(await fetchItems(true)).toHaveLength(1));

  await user.press(screen.getByRole('button', { name: 'Favourites' }));
  expect(await screen.findByText('Starred at $24.99')).toBeOnTheScreen();
});

test('a removed favourite is restored by Undo', async () => {
  const { user, lookUpCode, fetchItems } = await openScout('denied');
  await lookUpCode('B0SCOUT001');
  await user.press(await screen.findByRole('button', { name: 'Add to Favourites' }));
  await user.press(screen.getByRole('button', { name: 'Favourites' }));

  await user.press(await screen.findByRole('button', { name: /Remove Insulated lunch bag/ }));
  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  await user.press(await screen.findByText('Undo'));

  await waitFor(async () => expect(await fetchItems(true)).toHaveLength(1));
  expect(await screen.findByText('Starred at $24.99')).toBeOnTheScreen();
});

test('thirty frames of one barcode are one lookup and one scan', async () => {
  const { user } = await openScout('granted', { tier: 'none' });
  const sendRequest = jest.spyOn(http, 'request');
  await emitFrames([
    { type: 'ean13' },
    ...Array.from({ length: 30 }, () => ({ type: 'ean13', data: '0612345000784' })),
    { type: 'upc_a', data: '612345000784' },
  ]);

  expect(await screen.findByText('Insulated lunch bag')).toBeOnTheScreen();
  expect(await screen.findByText('4 scans left today')).toBeOnTheScreen();
  const paths = sendRequest.mock.calls.map(([options]) => (options as http.RequestOptions).path);
  expect(paths.filter((path) => path?.startsWith('/scout/lookup'))).toHaveLength(1);
  await user.press(screen.getByRole('button', { name: 'Turn torch on' }));
  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);

  await user.press(screen.getByRole('tab', { name: 'Orders' }));
  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});

test('a UPC-E with several matches shows a picker, and the typed cost outlives the result', async () => {
  const { user, fetchItems } = await openScout('granted');
  await emitFrames([{ type: 'upc_e', data: '07123450' }]);
  await user.press(await screen.findByText('Gel pens, 12 colors, 3 packs'));

  await user.type(await screen.findByLabelText('Your cost'), '10,50', { skipBlur: true });
  expect(screen.getByText('Worth buying')).toBeOnTheScreen();
  expect(screen.getByText(/\$10\.14/)).toBeOnTheScreen();
  expect(screen.getByText('Pay at most $15.87')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Scan next' }));
  await waitFor(async () => expect((await fetchItems(false))[0]?.item.unit_cost).toBe(1050));
});

test('the chosen channel applies to the next scan', async () => {
  const { user } = await openScout('granted');
  await emitFrames([{ type: 'upc_a', data: '612345000784' }]);
  await user.press(await screen.findByRole('tab', { name: 'I ship' }));

  await emitFrames([{ type: 'ean13', data: '4006381333931' }]);

  await screen.findByText('Marble run, 80 pieces');
  expect(screen.getByText('Amazon fees (FBM)')).toBeOnTheScreen();
});

test('a typo and an unknown code each say so, and use no scan', async () => {
  const { lookUpCode } = await openScout('denied', { tier: 'none' });
  await lookUpCode('612345000785');
  expect(await screen.findByText(/That code has a typo/)).toBeOnTheScreen();
  await lookUpCode('96385074');
  expect(await screen.findByText('No marketplace product found')).toBeOnTheScreen();
  expect(await screen.findByText('5 scans left today')).toBeOnTheScreen();
});
