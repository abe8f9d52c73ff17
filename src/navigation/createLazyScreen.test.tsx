import '@/locales';

import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { Provider } from 'react-redux';

import { useModulePreload } from '@/hooks/useModulePreload';
import { ServicesContext } from '@/services/ServicesContext';
import { connectivityChanged } from '@/store/connectivitySlice';
import { createStore, type AppStore } from '@/store/createStore';
import { createTestServices } from '@test/support/createTestServices';

import { createLazyScreen } from './createLazyScreen';

const screenModule = { default: () => <Text>Content</Text> };
const services = { ...createTestServices(null), shouldPreloadModules: true };
let store: AppStore;

function Providers({ children }: { children: ReactNode }) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );
}

function renderWithProviders(element: ReactNode) {
  return render(<Providers>{element}</Providers>);
}

function createScreenThatFailsOnce() {
  const load = jest
    .fn()
    .mockRejectedValueOnce(new Error('import failed'))
    .mockResolvedValue(screenModule);
  return createLazyScreen(load, (state) => state);
}

beforeEach(() => {
  store = createStore({ ...services, transport: jest.fn() });
});

test('a screen that throws shows the recovery state', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  function FailingScreen(): never {
    throw new Error('render failed');
  }
  const LazyScreen = createLazyScreen(
    async () => ({ default: FailingScreen }),
    (state) => state,
  );

  await renderWithProviders(<LazyScreen />);

  expect(await screen.findByText('This screen ran into a problem')).toBeOnTheScreen();
});

test('a retry imports the screen again after a failed import', async () => {
  const LazyScreen = createScreenThatFailsOnce();
  await renderWithProviders(<LazyScreen />);

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Content')).toBeOnTheScreen();
});

test('reopening the screen imports it again after a failed import', async () => {
  const LazyScreen = createScreenThatFailsOnce();
  await renderWithProviders(<LazyScreen />);
  await screen.findByText('This didn’t load');
  await screen.unmount();

  await renderWithProviders(<LazyScreen />);

  expect(await screen.findByText('Content')).toBeOnTheScreen();
});

test('a screen that cannot load offline says so, and loads when the connection returns', async () => {
  const LazyScreen = createScreenThatFailsOnce();
  store.dispatch(connectivityChanged(false));
  await renderWithProviders(<LazyScreen />);
  await screen.findByText('You’re offline');

  await act(async () => store.dispatch(connectivityChanged(true)));

  expect(await screen.findByText('Content')).toBeOnTheScreen();
});

test('a preloaded screen opens without another import', async () => {
  const load = jest
    .fn()
    .mockResolvedValueOnce(screenModule)
    .mockRejectedValue(new Error('offline'));
  const LazyScreen = createLazyScreen(load, (state) => state);
  function Preloader() {
    useModulePreload();
    return null;
  }
  await renderWithProviders(<Preloader />);
  await waitFor(() => expect(load).toHaveBeenCalled());

  await renderWithProviders(<LazyScreen />);

  expect(await screen.findByText('Content')).toBeOnTheScreen();
});
