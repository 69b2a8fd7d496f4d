import type { Server as HttpServer } from 'node:http';
import { limits } from '@moving-quotes/core';
import type { Pool } from 'pg';
import { Server } from 'socket.io';
import { findCaller } from '../services/accounts/sessions';
import type { Context } from '../services/context';
import type { DomainEvent } from '../services/events';
import { createRelayAdapter, relayInBatches, type Sockets } from './socket-relay';

export interface SocketServer {
  disconnectAll(): void;
  close(): Promise<void>;
}

const OPERATORS = 'operators';
const NOBODY = 'nobody';
// Clients only listen; the handshake is all that they send.
const LARGEST_MESSAGE_BYTES = 4096;
const HANDSHAKE_TIMEOUT_MS = 15_000;

/** Rooms are named by user id and by session hash. Messages hold ids and a status, no more. */
function emitHere(io: Sockets, event: DomainEvent): void {
  // Socket.IO reads an empty list of rooms as everyone.
  const to = (rooms: string[]): Sockets['local'] => io.local.to(rooms.length > 0 ? rooms : NOBODY);
  switch (event.type) {
    case 'quoteSubmitted':
    case 'quoteChanged': {
      const { requestId, quoteId, status, customerId, partnerId } = event;
      const news = { requestId, quoteId, status };
      if (event.type === 'quoteSubmitted') to([customerId]).emit('quote:new', news);
      else to([customerId, partnerId]).emit('quote:updated', news);
      return;
    }
    case 'requestChanged': {
      const { requestId, status, partnerSuspended, userIds } = event;
      to(userIds).emit('request:status', { requestId, status, partnerSuspended });
      return;
    }
    case 'verificationChanged': {
      const { partnerId, status, submissionStatus } = event;
      to([partnerId, OPERATORS]).emit('verification:status', {
        partnerId,
        status,
        submissionStatus,
      });
      return;
    }
    case 'notified':
      to(event.userIds).emit('notice', { kind: event.kind, requestId: event.requestId });
      return;
    case 'queuesChanged':
      to([OPERATORS]).emit('queues:changed');
      return;
    case 'sessionsEnded':
      to(event.sessionHashes).disconnectSockets(true);
  }
}

/** With a pool, events reach the sockets of every server on that database. */
export function serveSockets(httpServer: HttpServer, context: Context, pool?: Pool): SocketServer {
  const io: Sockets = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LARGEST_MESSAGE_BYTES,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
    // A client that reconnects is authenticated afresh and refetches, so it has missed nothing.
    adapter:
      pool &&
      createRelayAdapter(pool, context.log, () =>
        io.sockets.sockets.forEach(({ conn }) => conn.close()),
      ),
  });

  io.use((socket, next) => {
    const { token } = socket.handshake.auth;
    findCaller(context, typeof token === 'string' ? token : '').then(
      (caller) => {
        if (!caller) return next(new Error('signed_out'));
        const { id, role, sessionHash } = caller;
        const openSockets = io.sockets.adapter.rooms.get(id)?.size ?? 0;
        if (openSockets >= limits.socketsPerAccount) return next(new Error('rate_limited'));
        // Joining here, and not once connected, counts the handshakes that arrive together.
        void socket.join(role === 'operator' ? [id, sessionHash, OPERATORS] : [id, sessionHash]);
        next();
      },
      () => next(new Error('unavailable')),
    );
  });

  const emit = (event: DomainEvent): void => emitHere(io, event);
  const relay = pool && relayInBatches(io, emit);
  context.listen((event) => {
    emit(event);
    relay?.send(event);
  });

  return {
    disconnectAll: () => io.engine.close(),
    async close(): Promise<void> {
      relay?.flush();
      await io.sockets.adapter.close();
    },
  };
}
