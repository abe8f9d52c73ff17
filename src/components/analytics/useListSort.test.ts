import { act, renderHook } from '@testing-library/react-native';

import { useListSort } from './useListSort';

test('a selected key that is no longer offered falls back to the first key', async () => {
  const { result, rerender } = await renderHook(useListSort<string>, {
    initialProps: ['revenue', 'profit'],
  });
  await act(async () => result.current.selectKey('profit'));

  await rerender(['revenue']);

  expect(result.current.sort).toEqual({ key: 'revenue', direction: 'desc' });
});
