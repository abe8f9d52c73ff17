import '@/locales';

import { act, render, screen, within } from '@testing-library/react-native';

import { Sheet } from './Sheet';
import { showToast } from './toast';
import { ToastHost } from './ToastHost';

function Root({ isSheetOpen }: { isSheetOpen: boolean }) {
  return (
    <>
      <Sheet isOpen={isSheetOpen} title="Edit" onClose={jest.fn()} />
      <ToastHost />
    </>
  );
}

async function showToastOverSheet() {
  await render(<Root isSheetOpen={false} />);
  await screen.rerender(<Root isSheetOpen />);
  await act(() => showToast({ message: 'Saved', tone: 'negative' }));
}

test('a toast appears inside the open sheet, which covers the screen', async () => {
  await showToastOverSheet();

  expect(within(screen.getByLabelText('Edit')).getByText('Saved')).toBeOnTheScreen();
});

test('a toast stays when its sheet closes', async () => {
  await showToastOverSheet();

  await screen.rerender(<Root isSheetOpen={false} />);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
