import { act, renderHook } from '@testing-library/react-native';

import { useTableSort } from './useTableSort';

test.each([
  ['asc', [1, 2, 3, undefined]],
  ['desc', [3, 2, 1, undefined]],
] as const)('an unknown value is last in direction %s', async (direction, expectedItems) => {
  const { result } = await renderHook(() =>
    useTableSort([2, undefined, 3, 1], { value: (item) => item }),
  );

  await act(async () => result.current.onSortChange({ key: 'value', direction }));

  expect(result.current.items).toEqual(expectedItems);
});
