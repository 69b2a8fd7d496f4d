import rateLimit from '@fastify/rate-limit';
import { MINUTE, type Endpoint } from '@moving-quotes/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { refuse } from '../errors';
import { findCaller, type Caller } from '../services/accounts/sessions';
import type { Context } from '../services/context';
import { clientAddress } from './client-address';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | undefined;
  }
}

type Guard = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

const COUNTED_CALLERS = 50_000;

function checkAccess(access: Endpoint['access'], caller: Caller | undefined): void {
  if (access === 'public') return;
  if (!caller) refuse('signed_out');
  if (access !== 'signedIn' && !access.some((role) => role === caller.role)) refuse('wrong_role');
}

/** Makes the hook that names the caller, counts the call and checks the role, before any body is read. */
export async function createGuard(
  app: FastifyInstance,
  context: Context,
): Promise<(endpoint: Endpoint) => Guard> {
  app.decorateRequest('caller');
  await app.register(rateLimit, { global: false, cache: COUNTED_CALLERS });
  const countCall = app.createRateLimit({
    max: context.settings.RATE_LIMIT,
    timeWindow: MINUTE,
    keyGenerator: (request) => request.caller?.id ?? clientAddress(request),
  });

  return ({ access, path }) =>
    async (request, reply) => {
      // The app's countdowns follow this header, and no cache may keep one person's reply.
      reply
        .header('date', new Date(context.now()).toUTCString())
        .header('cache-control', 'no-store');
      // Phones behind one carrier address all probe this to learn whether they are online.
      if (path === '/health') return;

      const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
      if (token && access !== 'public') request.caller = await findCaller(context, token);

      const usage = await countCall(request);
      if (!usage.isAllowed && usage.isExceeded) {
        reply.header('retry-after', usage.ttlInSeconds);
        refuse('rate_limited');
      }
      checkAccess(access, request.caller);
    };
}
