import { act, screen, waitFor } from '@testing-library/react-native';

import * as demoTransport from '@/demo/demoTransport';
import type { Services } from '@/services/types';

import { renderApp } from './renderApp';

/** Longer than the animation frame in which the store notifies its subscribers. */
const STORE_NOTIFICATION_DELAY_MS = 30;

const { sendDemoRequest } = demoTransport;

/** Presses "Try demo". `failedRequests` collects each request that the sample does not answer. */
export async function renderDemo(services?: Partial<Services>) {
  const failedRequests: string[] = [];
  jest.spyOn(demoTransport, 'sendDemoRequest').mockImplementation(async (request, context) => {
    const result = await sendDemoRequest(request, context);
    if (result.error) failedRequests.push(JSON.stringify(request));
    return result;
  });
  const app = await renderApp({ services });
  await app.user.press(await screen.findByRole('button', { name: 'Try demo' }));
  await screen.findByText('Top products');
  return { ...app, failedRequests };
}

export async function waitUntilLoaded(): Promise<void> {
  await act(() => new Promise((resolve) => setTimeout(resolve, STORE_NOTIFICATION_DELAY_MS)));
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));
}
