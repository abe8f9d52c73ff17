import { render, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/App';
import type { Services } from '@/services/types';

import { createTestServices } from './createTestServices';
import { waitForResult } from './waitForResult';

interface RenderOptions {
  /** Starts signed in. */
  account?: { token: string };
  /** Starts from the deep link to this path, which is relative to /app/. */
  path?: string;
  services?: Partial<Services>;
}

/** Launches the whole app against the dev server. */
export async function renderApp({ account, path, services: overrides }: RenderOptions = {}) {
  const services = { ...createTestServices(account?.token ?? null), ...overrides };
  jest
    .spyOn(Linking, 'getInitialURL')
    .mockResolvedValue(path === undefined ? null : `tallyport://app/${path}`);
  await waitForResult(() => render(<App services={services} />));
  return { user: userEvent.setup(), services };
}
