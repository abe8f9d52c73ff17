import { createLiveUpdates } from './createLiveUpdates';

const sockets: FakeSocket[] = [];

class FakeSocket {
  onopen?: () => void;
  onclose?: (event: { code: number }) => void;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    sockets.push(this);
  }
}

function subscribe() {
  const handlers = { onVersion: jest.fn(), onDisconnect: jest.fn() };
  return createLiveUpdates('https://127.0.0.1').subscribe({
    token: 'secret',
    organizationId: 7,
    ...handlers,
  });
}

beforeEach(() => {
  sockets.length = 0;
  jest.useFakeTimers();
  Object.assign(globalThis, { WebSocket: FakeSocket });
});
afterEach(() => jest.useRealTimers());

test('the token is sent in the first message, not in the URL', () => {
  subscribe();
  sockets[0]?.onopen?.();

  expect(sockets[0]?.url).toBe('wss://127.0.0.1/live');
  expect(sockets[0]?.send).toHaveBeenCalledWith('{"token":"secret","organization_id":7}');
});

test('the reconnection delay doubles up to a minute', () => {
  subscribe();

  for (const maxDelaySeconds of [1, 2, 4, 8, 16, 32, 60, 60]) {
    const startedAt = Date.now();
    sockets.at(-1)?.onclose?.({ code: 1006 });
    jest.runOnlyPendingTimers();
    expect(Date.now() - startedAt).toBeGreaterThanOrEqual(maxDelaySeconds * 500);
    expect(Date.now() - startedAt).toBeLessThanOrEqual(maxDelaySeconds * 1000);
  }
});

test('unsubscribing cancels a scheduled reconnection', () => {
  const unsubscribe = subscribe();
  sockets[0]?.onclose?.({ code: 1006 });

  unsubscribe();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
