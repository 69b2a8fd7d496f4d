import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest, FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';

/** What an internet provider commonly gives one home. */
const IPV6_CLIENT_PREFIX = 56;

/** Forwarding headers count only as far back as the proxies that the settings name. */
export function trustedProxies(settings: Settings): FastifyServerOptions['trustProxy'] {
  const trusted = settings.mode === 'live' && settings.TRUST_PROXY;
  if (!trusted) return false;
  return typeof trusted === 'number' ? (_address, hop): boolean => hop < trusted : trusted;
}

/** The address that limits count by. An IPv6 client owns a whole subnet, which counts as one. */
export function clientAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip ?? '', IPV6_CLIENT_PREFIX);
}
