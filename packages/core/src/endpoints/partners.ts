import { z } from 'zod';
import { addressText } from '../input/text';
import { verificationStatuses } from '../vocabulary';
import { pageOf, pageQuerySchema } from '../wire/common';
import { publicPartnerSchema } from '../wire/partner';
import {
  offeringSchema,
  partnerProfileSchema,
  partnerRowSchema,
  reasonSchema,
} from '../wire/verification';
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
    summary: 'Partners, newest first; `q` finds a business name or registration number',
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
    summary: "A partner's profile and history",
    access: ['operator'],
    reply: partnerProfileSchema,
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
} as const satisfies Endpoints;
