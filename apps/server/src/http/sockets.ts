import type { Server as HttpServer } from 'node:http';
import type { SocketEvents } from '@moving-quotes/core';
import type { Pool } from 'pg';
import { Server } from 'socket.io';
import { findCaller, type Caller } from '../services/accounts/sessions';
import type { Context } from '../services/context';
import type { DomainEvent } from '../services/events';
import { createRelay } from './socket-relay';

type Sockets = Server<
  Record<string, never>,
  SocketEvents,
  Record<string, never>,
  { caller: Caller }
>;

const OPERATORS = 'operators';
// Clients only listen; the handshake is all that they send.
const LARGEST_MESSAGE_BYTES = 4096;

/** Rooms are named by user id and by session hash. Messages hold ids and a status, no more. */
function broadcast(io: Sockets, event: DomainEvent): void {
  switch (event.type) {
    case 'quoteSubmitted':
    case 'quoteChanged': {
      const { requestId, quoteId, status, customerId, partnerId } = event;
      const news = { requestId, quoteId, status };
      if (event.type === 'quoteSubmitted') io.to(customerId).emit('quote:new', news);
      else io.to([customerId, partnerId]).emit('quote:updated', news);
      return;
    }
    case 'requestChanged': {
      const { requestId, status, customerId, winnerId = [], loserIds } = event;
      io.to([customerId, winnerId, loserIds].flat()).emit('request:status', { requestId, status });
      return;
    }
    case 'chosenPartnerSuspended':
      io.to(event.customerId).emit('request:status', {
        requestId: event.requestId,
        status: 'matched',
        partnerSuspended: true,
      });
      return;
    case 'verificationChanged': {
      const { partnerId, status, submissionStatus } = event;
      io.to([partnerId, OPERATORS]).emit('verification:status', {
        partnerId,
        status,
        submissionStatus,
      });
      return;
    }
    case 'notified':
      io.to(event.userIds).emit('notice', { kind: event.kind, requestId: event.requestId });
      return;
    case 'queuesChanged':
      io.to(OPERATORS).emit('queues:changed');
      return;
    case 'sessionsEnded':
      io.in(event.sessionHashes).disconnectSockets(true);
  }
}

/** With a pool, events reach the sockets of every server on that database. */
export function serveSockets(httpServer: HttpServer, context: Context, pool?: Pool): Sockets {
  const io: Sockets = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LARGEST_MESSAGE_BYTES,
    // A client that reconnects is authenticated afresh and refetches, so it has missed nothing.
    adapter:
      pool &&
      createRelay(pool, context.log, () => io.sockets.sockets.forEach(({ conn }) => conn.close())),
  });

  io.use((socket, next) => {
    const { token } = socket.handshake.auth;
    findCaller(context, typeof token === 'string' ? token : '').then(
      (caller) => {
        if (!caller) return next(new Error('signed_out'));
        socket.data.caller = caller;
        next();
      },
      () => next(new Error('unavailable')),
    );
  });
  io.on('connection', (socket) => {
    const { id, role, sessionHash } = socket.data.caller;
    void socket.join(role === 'operator' ? [id, sessionHash, OPERATORS] : [id, sessionHash]);
  });

  context.listen((event) => broadcast(io, event));
  return io;
}
