import type { accountEndpoints } from '@moving-quotes/core';
import { found } from '../errors';
import { installation } from '../db/schema';
import { wholePage } from '../db/paging';
import { clientAddress } from '../http/client-address';
import { deleteAccount } from '../services/accounts/deletion';
import { registerDevice } from '../services/accounts/devices';
import { sendCode, verifyCode } from '../services/accounts/phone-sign-in';
import { signOut } from '../services/accounts/sessions';
import { issueTicket, signInWithIdToken } from '../services/accounts/social-sign-in';
import { getUser, updateUser } from '../services/accounts/users';
import { createInquiry, listInquiries } from '../services/inquiries';
import type { HandlersOf } from './handler';

export const accountHandlers: HandlersOf<typeof accountEndpoints> = {
  health: async ({ context }) =>
    found(await context.db.select({ mode: installation.mode }).from(installation)),

  startPhoneSignIn: ({ context, body, request }) =>
    sendCode(context, body.phone, clientAddress(request)),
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

  createInquiry: ({ context, caller, body }) =>
    context.transaction((tx) => createInquiry(tx, caller.id, body.body)),
  listInquiries: ({ context, caller, query }) => listInquiries(context, caller.id, query.cursor),
};
