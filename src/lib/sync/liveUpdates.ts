import { AppState } from 'react-native';
import { io } from 'socket.io-client';

import type { NetworkService, Unsubscribe } from '@/device/types';

export const POLL_INTERVAL_MS = 60_000;
/** On a quiet day, this keeps the clock offset and the time of the last contact current. */
export const IDLE_SYNC_INTERVAL_MS = 5 * 60_000;

interface LiveUpdateOptions {
  serverUrl: string;
  network: NetworkService;
  getToken(): string | null;
  /** Called whenever a sync may have something to do. */
  onHint(): void;
}

/** Listens to the socket, the network and the app's state, and polls while the socket is down. */
export function subscribeToLiveUpdates(options: LiveUpdateOptions): Unsubscribe {
  const { serverUrl, network, getToken, onHint } = options;
  const { origin, pathname } = new URL(serverUrl);
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    transports: ['websocket'],
    auth: (send) => send({ token: getToken() }),
  });
  socket.onAny(onHint).on('connect', onHint).on('disconnect', onHint);
  // After a role change or the end of an old token, the current token is still good.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') socket.connect();
  });

  const pollTimer = setInterval(() => {
    if (socket.connected) return;
    // The client does not reconnect by itself after the server has refused it.
    socket.connect();
    onHint();
  }, POLL_INTERVAL_MS);
  const idleTimer = setInterval(onHint, IDLE_SYNC_INTERVAL_MS);
  const unsubscribeFromNetwork = network.subscribeToChanges(`${serverUrl}/health`, onHint);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') onHint();
  });

  return () => {
    clearInterval(pollTimer);
    clearInterval(idleTimer);
    socket.off().offAny().disconnect();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
