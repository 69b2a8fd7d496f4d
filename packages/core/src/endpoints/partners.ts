import { emptySchema, pageOf, pageQuerySchema } from '../wire/common';
import { publicPartnerSchema } from '../wire/partner';
import { newReviewSchema, reviewSchema } from '../wire/review';
import {
  applicationSchema,
  offeringSchema,
  partnerProfileSchema,
  reasonSchema,
} from '../wire/verification';
import type { Endpoints } from './endpoint';

export const partnerEndpoints = {
  submitVerification: {
    method: 'POST',
    path: '/partners/verification',
    summary: 'Apply for verification, or send a correction or change',
    access: ['partner'],
    body: applicationSchema,
    reply: partnerProfileSchema,
  },
  getVerification: {
    method: 'GET',
    path: '/partners/verification',
    summary: 'Your profile, newest submission and history; 404 before applying',
    access: ['partner'],
    reply: partnerProfileSchema,
  },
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
  listPartnerReviews: {
    method: 'GET',
    path: '/partners/:id/reviews',
    summary: "A partner's visible reviews, newest first",
    access: 'signedIn',
    query: pageQuerySchema,
    reply: pageOf(reviewSchema),
  },
  createReview: {
    method: 'POST',
    path: '/reviews',
    summary: 'Review a completed move',
    access: ['customer'],
    body: newReviewSchema,
    reply: reviewSchema,
  },
  reportReview: {
    method: 'POST',
    path: '/reviews/:id/report',
    summary: 'Report a review to the operators',
    access: 'signedIn',
    body: reasonSchema,
    reply: emptySchema,
  },
} as const satisfies Endpoints;
