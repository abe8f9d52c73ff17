import '@/locales';

import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createLazyScreen } from './createLazyScreen';

const screenModule = { default: () => <Text>Content</Text> };

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('a screen that throws shows the recovery state', async () => {
  function FailingScreen(): never {
    throw new Error('render failed');
  }
  const LazyScreen = createLazyScreen(
    async () => ({ default: FailingScreen }),
    (state) => state,
  );

  await render(<LazyScreen />);

  expect(await screen.findByText('This screen ran into a problem')).toBeOnTheScreen();
});

test('a retry imports the screen again after a failed import', async () => {
  const load = jest
    .fn()
    .mockRejectedValueOnce(new Error('import failed'))
    .mockResolvedValue(screenModule);
  const LazyScreen = createLazyScreen(load, (state) => state);
  await render(<LazyScreen />);

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Content')).toBeOnTheScreen();
});
