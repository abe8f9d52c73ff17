import { text } from 'node:stream/consumers';
import type { ReadableStream as NodeReadableStream } from 'node:stream/web';

import { createHttpTransport } from '@/lib/api/httpTransport';
import { createTestServices, stubPickedFile } from '@test/support/createTestServices';
import { startLoopbackServer } from '@test/support/loopbackServer';

import { createStore } from './createStore';
import { diagnoseDownloadError, fetchFile, uploadFile } from './fileThunks';

let server: Awaited<ReturnType<typeof startLoopbackServer>>;

function createServerStore() {
  return createStore({ ...createTestServices(null), transport: createHttpTransport(server.url) });
}

afterEach(() => server.close());

test('an upload sends the file and its fields as multipart, and reports progress', async () => {
  server = await startLoopbackServer(async (request, response) =>
    response.end(await text(request)),
  );
  const services = createTestServices(null);
  stubPickedFile(services, 'costs.csv', 'SKU,Cost');
  const file = (await services.files.pickFile())!;
  const onProgress = jest.fn();

  const body = await createServerStore().dispatch(
    uploadFile<string>({ path: '/', file, fields: { currency: 'USD' }, onProgress }),
  );

  expect(body).toMatch(/name="currency"\s+USD/);
  expect(body).toMatch(/name="file"; filename="costs.csv"[^]*SKU,Cost/);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('a download sends its parameters', async () => {
  server = await startLoopbackServer((request, response) => response.end(request.url));

  const content = await createServerStore().dispatch(
    fetchFile('/', { status: ['pending', 'shipped'], search: undefined }),
  );

  expect(await text(content as NodeReadableStream)).toBe('/?status=pending&status=shipped');
});

test('a stream delivers its first chunk before the response ends', async () => {
  server = await startLoopbackServer((_, response) => response.write('PK'));

  const reader = (await createServerStore().dispatch(fetchFile('/'))).getReader();

  expect(Buffer.from((await reader.read()).value!).toString()).toBe('PK');
  await reader.cancel();
});

test('a failed download is a network error when the server is unreachable', async () => {
  server = await startLoopbackServer((request) => request.socket.destroy());

  const error = await createServerStore().dispatch(diagnoseDownloadError(new TypeError('aborted')));

  expect(error).toEqual({ status: null, code: 'network_error' });
});

test('a failed download keeps its error when the server is reachable', async () => {
  server = await startLoopbackServer((_, response) => response.end());
  const writeError = new Error('disk full');

  expect(await createServerStore().dispatch(diagnoseDownloadError(writeError))).toBe(writeError);
});

test('a refused stream rejects with the server’s error code', async () => {
  server = await startLoopbackServer((_, response) =>
    response.writeHead(429).end(JSON.stringify({ code: 'too_many_exports' })),
  );

  await expect(createServerStore().dispatch(fetchFile('/'))).rejects.toMatchObject({
    status: 429,
    code: 'too_many_exports',
  });
});
