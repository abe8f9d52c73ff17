import { getBackoffDelayMs } from '@/lib/async/backoff';

import type { LiveUpdateService } from './types';

const ACCESS_DENIED_CLOSE_CODE = 4401;

export function createLiveUpdates(apiUrl: string): LiveUpdateService {
  return {
    subscribe: ({ token, organizationId, onVersion, onDisconnect }) => {
      let socket: WebSocket;
      let failureCount = 0;
      let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

      function openSocket() {
        socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
        // The token travels in a message, because URLs end up in logs.
        socket.onopen = () =>
          socket.send(JSON.stringify({ token, organization_id: organizationId }));
        socket.onmessage = ({ data }) => {
          failureCount = 0;
          onVersion(JSON.parse(data).version);
        };
        socket.onclose = ({ code }) => {
          reconnectTimer = setTimeout(openSocket, getBackoffDelayMs(failureCount++));
          onDisconnect(code === ACCESS_DENIED_CLOSE_CODE);
        };
      }

      openSocket();
      return () => {
        clearTimeout(reconnectTimer);
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
      };
    },
  };
}
