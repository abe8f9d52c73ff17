import type { RequestListener } from 'node:http';
import { text } from 'node:stream/consumers';

import { getClosedServerUrl, startLoopbackServer } from '@test/support/loopbackServer';

import { createHttpTransport } from './httpTransport';
import type { ApiRequest } from './transport';

const context = { token: 'secret', organizationId: 7 };
const errorBody = { code: 'tier_required', detail: 'needs starter', field_errors: [] };

async function sendToServer(
  request: ApiRequest,
  handleRequest: RequestListener,
  timeoutMs?: number,
) {
  const server = await startLoopbackServer(handleRequest);
  const result = await createHttpTransport(server.url, timeoutMs)(request, context);
  await server.close();
  return result;
}

const echoRequest: RequestListener = async (request, response) => {
  response.end(
    JSON.stringify({ url: request.url, headers: request.headers, body: await text(request) }),
  );
};

test('a request carries the token and the organization', async () => {
  const { data } = await sendToServer({ url: '/sync' }, echoRequest);

  expect(data).toMatchObject({
    headers: { authorization: 'Bearer secret', 'x-organization-id': '7' },
  });
});

test('a list parameter repeats its key, and an absent one is omitted', async () => {
  const params = { status: ['pending', 'shipped'], search: null, cursor: undefined };

  const { data } = await sendToServer({ url: '/orders', params }, echoRequest);

  expect(data).toMatchObject({ url: '/orders?status=pending&status=shipped' });
});

test.each([undefined, 'stream'] as const)(
  'an error with responseType %s has the server’s code',
  async (responseType) => {
    const { error } = await sendToServer(
      { url: '/exports/orders', responseType },
      (_, response) => {
        response.writeHead(402).end(JSON.stringify(errorBody));
      },
    );

    expect(error).toEqual({ status: 402, code: 'tier_required', body: errorBody });
  },
);

test('a proxy’s error page is an unknown error', async () => {
  const { error } = await sendToServer({ url: '/sync' }, (_, response) => {
    response.writeHead(502).end('<h1>Bad Gateway</h1>');
  });

  expect(error).toEqual({ status: 502, code: 'unknown_error' });
});

test('a refused connection is a network error', async () => {
  const { error } = await createHttpTransport(await getClosedServerUrl())(
    { url: '/sync' },
    context,
  );

  expect(error).toEqual({ status: null, code: 'network_error' });
});

test('an unanswered request times out', async () => {
  const { error } = await sendToServer({ url: '/sync' }, () => {}, 20);

  expect(error).toEqual({ status: null, code: 'timeout' });
});

test('a long-running request is exempt from the timeout', async () => {
  const respondLate: RequestListener = (_, response) => setTimeout(() => response.end('done'), 100);

  const { data } = await sendToServer(
    { url: '/exports/orders', isLongRunning: true },
    respondLate,
    20,
  );

  expect(data).toBe('done');
});
