import { request as sendHttpRequest } from 'node:http';

import { getApiUrl } from './devApi';
import { startLoopbackServer } from './loopbackServer';

/**
 * `offline` drops every request before the server sees it. The last two let the server apply the
 * next write, then go offline: before its response, or directly after it.
 */
type Mode = 'online' | 'offline' | 'dropWriteResponse' | 'dropAfterWrite';

/** A proxy between the app and the dev server, whose connection a test can cut. */
export async function startFaultProxy() {
  let releaseRequests = () => {};
  let release = Promise.resolve();
  const state = {
    mode: 'online' as Mode,
    /** `METHOD /path` of each request that the server has answered. */
    answeredRequests: [] as string[],
    /** Delays every request until `releaseRequests` is called. */
    holdRequests: () => {
      release = new Promise((resolve) => (releaseRequests = resolve));
    },
    releaseRequests: () => releaseRequests(),
  };

  const server = await startLoopbackServer(async (request, response) => {
    await release;
    if (state.mode === 'offline' || request.socket.destroyed) return void request.socket.destroy();
    const { method, url = '', headers } = request;
    const upstreamRequest = sendHttpRequest(
      getApiUrl() + url,
      { method, headers, agent: false },
      (upstreamResponse) => {
        state.answeredRequests.push(`${method} ${url.split('?')[0]}`);
        const isEdit = method !== 'GET' && url !== '/notifications/device';
        const fault = isEdit ? state.mode : 'online';
        if (fault !== 'online') state.mode = 'offline';
        if (fault === 'dropWriteResponse') return void request.socket.destroy();
        response.writeHead(upstreamResponse.statusCode ?? 502, upstreamResponse.headers);
        upstreamResponse.pipe(response);
      },
    );
    upstreamRequest.on('error', () => request.socket.destroy());
    request.pipe(upstreamRequest);
  });

  return Object.assign(state, server);
}

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;
