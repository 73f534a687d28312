import axios from 'axios';
import { io } from 'socket.io-client';

import type { Cloud } from './cloud';

/** The default of 5 s would drain the battery in a plant that cannot reach the server. */
const MAX_RECONNECTION_DELAY_MS = 60_000;

/** Reaches the server at `serverUrl` over HTTP and Socket.IO. The URL may have a path prefix. */
export function createRemoteCloud(serverUrl: string): Cloud {
  const baseUrl = serverUrl.replace(/\/$/, '');
  return {
    baseUrl,
    httpAdapter: axios.getAdapter('xhr'),
    onCatalogueChanged(accessToken, listener) {
      const { origin, pathname } = new URL(`${baseUrl}/socket.io/`);
      const socket = io(origin, {
        path: pathname,
        transports: ['websocket'],
        auth: { token: accessToken },
        forceNew: true,
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
      });
      socket.on('catalogue_changed', listener);
      // Socket.IO reconnects after a lost connection, but not after the server has refused one.
      let retryTimer: ReturnType<typeof setTimeout> | undefined;
      socket.on('connect_error', error => {
        if (error.message === 'service_unavailable') {
          retryTimer = setTimeout(() => socket.connect(), MAX_RECONNECTION_DELAY_MS);
        }
      });
      return () => {
        clearTimeout(retryTimer);
        socket.disconnect();
      };
    },
  };
}
