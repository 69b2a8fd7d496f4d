import { z } from 'zod';
import { addressText } from '../input/text';
import { verificationStatuses } from '../vocabulary';
import { emptySchema, pageOf, pageQuerySchema } from '../wire/common';
import { partnerDetailSchema, partnerRowSchema, recheckSchema } from '../wire/console';
import { publicPartnerSchema } from '../wire/partner';
import { offeringSchema, partnerProfileSchema, reasonSchema } from '../wire/verification';
import type { Endpoints } from './endpoint';

export const partnerEndpoints = {
  updateOffering: {
    method: 'PATCH',
    path: '/partners/me',
    summary: 'Change regions, move types or vehicle, without review',
    access: ['partner'],
    body: offeringSchema.partial(),
    reply: partnerProfileSchema,
  },
  getPartner: {
    method: 'GET',
    path: '/partners/:id',
    summary: "A verified partner's public profile, by user id",
    access: 'signedIn',
    reply: publicPartnerSchema,
  },
  listPartners: {
    method: 'GET',
    path: '/admin/partners',
    summary: 'Partners, newest first; `q` finds part of a name or registration number',
    access: ['operator'],
    query: pageQuerySchema.extend({
      q: addressText.optional(),
      verification: z.enum(verificationStatuses).optional(),
    }),
    reply: pageOf(partnerRowSchema),
  },
  getPartnerProfile: {
    method: 'GET',
    path: '/admin/partners/:id',
    summary: "A partner's profile and history, with the account behind it",
    access: ['operator'],
    reply: partnerDetailSchema,
  },
  suspendPartner: {
    method: 'POST',
    path: '/admin/partners/:id/suspend',
    summary: 'Suspend a partner and withdraw their live quotes',
    access: ['operator'],
    body: reasonSchema,
    reply: partnerProfileSchema,
  },
  reinstatePartner: {
    method: 'POST',
    path: '/admin/partners/:id/reinstate',
    summary: 'Return a suspended partner to their earlier state',
    access: ['operator'],
    body: reasonSchema,
    reply: partnerProfileSchema,
  },
  revokePartner: {
    method: 'POST',
    path: '/admin/partners/:id/revoke',
    summary: 'End an approval: suspend the partner and free their registration number',
    access: ['operator'],
    body: reasonSchema,
    reply: partnerProfileSchema,
  },
  listRechecks: {
    method: 'GET',
    path: '/admin/rechecks',
    summary: 'Partners whose approval is a year old, or whose insurance is about to end',
    access: ['operator'],
    query: pageQuerySchema,
    reply: pageOf(recheckSchema),
  },
  recheckPartner: {
    method: 'POST',
    path: '/admin/partners/:id/recheck',
    summary: 'Confirm that an approved business is still active',
    access: ['operator'],
    body: emptySchema,
    reply: partnerProfileSchema,
  },
} as const satisfies Endpoints;
