import { io } from 'socket.io-client';
import type { TokenSource } from './tokens';

export interface LiveUpdates {
  isConnected(): boolean;
  /** Connects unless it is connected or connecting. */
  connect(): void;
  close(): void;
}

interface Subscription {
  apiUrl: string;
  workspaceId: string;
  tokens: TokenSource;
  /** Something has changed, or may have while the socket was down. */
  onNudge(): void;
}

/** The sync loop reconnects this after a call that succeeded, when the token is known to be good. */
export function createLiveUpdates({
  apiUrl,
  workspaceId,
  tokens,
  onNudge,
}: Subscription): LiveUpdates {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
    auth: (send) =>
      void tokens.current().then(
        (token) => send({ token, workspaceId }),
        () => send({}),
      ),
  });
  let wanted = false;
  socket.on('changed', onNudge).on('connect', onNudge);
  socket.on('connect_error', () => (wanted = false));
  socket.on('disconnect', () => {
    wanted = false;
    onNudge();
  });
  return {
    isConnected: () => socket.connected,
    connect() {
      if (!wanted) socket.connect();
      wanted = true;
    },
    close: () => void socket.off().close(),
  };
}
