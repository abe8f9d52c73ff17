import { act, renderHook } from '@testing-library/react-native';
import { range } from 'd3-array';

import type { RepricerListing } from '@/lib/api/generated';

import { useListingSelection } from './useListingSelection';

function createListings(startId: number, endId: number) {
  return range(startId, endId).map(
    (id) => ({ product: { id }, marketplace_id: 'ATVPDKIKX0DER' }) as RepricerListing,
  );
}

async function renderSelection() {
  const { result } = await renderHook(useListingSelection);
  await act(() => result.current.startSelection());
  return result;
}

test('a selection stops at the 5,000 listings that the server accepts', async () => {
  const selection = await renderSelection();

  await act(() => selection.current.selectListings(createListings(0, 4_999)));
  expect(selection.current.isFull).toBe(false);
  await act(() => selection.current.selectListings(createListings(4_999, 5_200)));

  expect(selection.current.listings?.length).toBe(5_000);
  expect(selection.current.isFull).toBe(true);
});

test('pages that arrive after a selection has ended do not start another', async () => {
  const selection = await renderSelection();
  const { selectListings } = selection.current;

  await act(() => selection.current.endSelection());
  await act(() => selectListings(createListings(0, 2)));

  expect(selection.current.listings).toBeUndefined();
});
