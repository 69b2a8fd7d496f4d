import type { accountEndpoints } from '@moving-quotes/core';
import { wholePage } from '../db/paging';
import { installation } from '../db/schema';
import { firstOrNotFound } from '../errors';
import { deleteAccount, listDeletions } from '../services/accounts/deletion';
import { registerDevice } from '../services/accounts/devices';
import { finishDeletion } from '../services/accounts/erasure';
import { sendCode, verifyCode } from '../services/accounts/phone-sign-in';
import { signOut } from '../services/accounts/sessions';
import { issueTicket, signInWithIdToken } from '../services/accounts/social-sign-in';
import { getUser, updateUser } from '../services/accounts/users';
import type { HandlersOf } from './handler';

export const accountHandlers: HandlersOf<typeof accountEndpoints> = {
  health: async ({ context }) =>
    firstOrNotFound(await context.db.select({ mode: installation.mode }).from(installation)),
  startPhoneSignIn: ({ context, body, clientAddress }) =>
    sendCode(context, body.phone, clientAddress()),
  verifyPhoneSignIn: ({ context, body }) => verifyCode(context, body),
  listSocialProviders: ({ context }) => wholePage(context.settings.OIDC_PROVIDERS),
  startSocialSignIn: async ({ context }) => ({ nonce: await issueTicket(context) }),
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
