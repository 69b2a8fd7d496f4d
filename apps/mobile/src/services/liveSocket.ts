import type { SocketEvents } from '@moving-quotes/core';
import { io, type Socket } from 'socket.io-client';

import { apiOrigin } from '@/config/settings';
import { backoff } from '@/utils/backoff';

export type LiveSocket = { socket: Socket<SocketEvents>; close: () => void };

/**
 * Socket.IO reconnects by itself except after the server turns it away. Then `onTurnedAway` runs,
 * since the session may have ended, and this tries again with backoff.
 */
export function openLiveSocket(token: string, onTurnedAway: () => void): LiveSocket {
  const socket: Socket<SocketEvents> = io(apiOrigin || undefined, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
  });
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const retryIfTurnedAway = (): void => {
    if (socket.active) return;
    onTurnedAway();
    timer = setTimeout(() => socket.connect(), backoff(failures++));
  };

  socket.on('connect', () => (failures = 0));
  socket.on('connect_error', retryIfTurnedAway);
  socket.on('disconnect', retryIfTurnedAway);

  return {
    socket,
    close(): void {
      clearTimeout(timer);
      socket.off();
      socket.disconnect();
    },
  };
}
