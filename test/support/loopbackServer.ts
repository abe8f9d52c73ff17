import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export async function startLoopbackServer(handleRequest?: RequestListener) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** The address of a server that has just stopped, so that every connection to it is refused. */
export async function getClosedServerUrl(): Promise<string> {
  const server = await startLoopbackServer();
  await server.close();
  return server.url;
}
