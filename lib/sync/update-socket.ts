import { resolveUrl } from '../api/client';
import { getBackoffDelay } from './retry-loop';

const UNAUTHORIZED_CLOSE_CODE = 4401;

interface UpdateSocketOptions {
  apiUrl: string;
  token: string;
  /** Called for each message, including the first after a reconnect, which may follow missed updates. */
  onUpdate: () => void;
}

/** Keeps a socket to the server open, and returns a function that closes it for good. */
export function openUpdateSocket({ apiUrl, token, onUpdate }: UpdateSocketOptions): () => void {
  let socket: WebSocket;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function connect(): void {
    socket = new WebSocket(resolveUrl(apiUrl, '/updates').replace(/^http/, 'ws'));
    // The token goes in a message because proxies log URLs.
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = () => {
      failureCount = 0;
      onUpdate();
    };
    socket.onclose = ({ code }) => {
      // The refetch gets a 401, which ends the session.
      if (code === UNAUTHORIZED_CLOSE_CODE) return onUpdate();
      failureCount += 1;
      reconnectTimer = setTimeout(connect, getBackoffDelay(failureCount));
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
  };
}
