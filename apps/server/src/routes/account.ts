import { accountEndpoints } from '@moving-quotes/core';
import type { FastifyRequest } from 'fastify';
import { wholePage } from '../db/paging';
import { installation } from '../db/schema';
import { firstOrNotFound } from '../errors';
import { deleteAccount, listDeletions } from '../services/accounts/deletion';
import { registerDevice } from '../services/accounts/devices';
import { finishDeletion } from '../services/accounts/erasure';
import { legalInfo } from '../services/accounts/legal';
import { sendCode, verifyCode } from '../services/accounts/phone-sign-in';
import { signOut } from '../services/accounts/sessions';
import { beginVisit, endVisit, signInWithTicket } from '../services/accounts/social-redirect';
import { issueNonce, signInWithIdToken } from '../services/accounts/social-sign-in';
import { getUser, updateUser } from '../services/accounts/users';
import type { Settings } from '../settings';
import type { HandlersOf } from './handler';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** The caller's Host header is safe to use here, as a provider returns only to registered addresses. */
function callbackUrl(settings: Settings, { host, hostname, protocol }: FastifyRequest): string {
  const isBehindTls = settings.mode === 'live' && !LOOPBACK.includes(hostname);
  const origin = settings.PUBLIC_URL ?? `${isBehindTls ? 'https' : protocol}://${host}`;
  return origin.replace(/\/$/, '') + accountEndpoints.returnFromProvider.path;
}

export const accountHandlers: HandlersOf<typeof accountEndpoints> = {
  health: async ({ context }) =>
    firstOrNotFound(await context.db.select({ mode: installation.mode }).from(installation)),
  getLegalInfo: ({ context }) => legalInfo(context.settings),
  startPhoneSignIn: ({ context, body, clientAddress }) =>
    sendCode(context, body.phone, clientAddress()),
  verifyPhoneSignIn: ({ context, body, clientAddress }) =>
    verifyCode(context, body, clientAddress()),
  listSocialProviders: ({ context }) =>
    wholePage(
      context.settings.OIDC_PROVIDERS.map(({ id, name, issuer, clientId }) => ({
        id,
        name,
        issuer,
        clientId,
      })),
    ),
  authorizeSocialSignIn: ({ context, body, request }) =>
    beginVisit(context, { ...body, redirectUri: callbackUrl(context.settings, request) }),
  returnFromProvider: async ({ context, query, reply }) => {
    reply.header('location', await endVisit(context, query)).status(302);
    return '';
  },
  finishSocialSignIn: ({ context, body }) =>
    context.transaction((tx) => signInWithTicket(tx, body)),
  startSocialSignIn: async ({ context }) => ({ nonce: await issueNonce(context) }),
  verifySocialSignIn: ({ context, body }) =>
    signInWithIdToken(context, body.provider, body.idToken),
  signOut: ({ context, caller }) => context.transaction((tx) => signOut(tx, caller)),
  getMe: ({ context, caller }) => getUser(context, caller.id),
  updateMe: ({ context, caller, body }) =>
    context.transaction((tx) => updateUser(tx, caller.id, body)),
  registerDevice: ({ context, caller, body }) =>
    context.transaction((tx) => registerDevice(tx, caller, body)),
  deleteAccount: ({ context, caller }) => context.transaction((tx) => deleteAccount(tx, caller.id)),
  listDeletions: ({ context, query }) => listDeletions(context, query),
  finishDeletion: ({ context, id }) => context.transaction((tx) => finishDeletion(tx, id)),
};
