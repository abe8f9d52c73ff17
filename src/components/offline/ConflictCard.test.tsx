import { render, screen } from '@testing-library/react-native';

import '@/locales';
import type { QueuedEdit } from '@/store/editQueue/types';

import { ConflictCard } from './ConflictCard';

test('a card with thousands of conflicts shows the first ones and counts the others', async () => {
  const edit = { description: 'Change the strategy of 5,000 SKUs', createdAt: 0 } as QueuedEdit;
  const conflicts = Array.from({ length: 5_000 }, (_, index) => ({
    key: `listing:${index}/strategy_id`,
    label: `Strategy of SKU-${index}`,
    editedText: 'First',
    serverText: 'Second',
    serverValue: 'second',
    isServerValueNewer: true,
  }));

  await render(<ConflictCard edit={edit} conflicts={conflicts} onResolve={jest.fn()} />);

  expect(screen.getAllByText(/^Strategy of/)).toHaveLength(10);
  expect(screen.getByText('Your choice also applies to 4,990 more values.')).toBeOnTheScreen();
});
