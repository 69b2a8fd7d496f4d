import type { partnerEndpoints } from '@moving-quotes/core';
import { reportReview } from '../services/reviews/moderation';
import { createReview, listReviews } from '../services/reviews/reviews';
import { submitApplication, updateOffering } from '../services/verification/applications';
import { getOwnProfile, getPublicProfile } from '../services/verification/profiles';
import type { HandlersOf } from './handler';

export const partnerHandlers: HandlersOf<typeof partnerEndpoints> = {
  submitVerification: ({ context, caller, body }) =>
    context.transaction((tx) => submitApplication(tx, caller.id, body)),
  getVerification: ({ context, caller }) => getOwnProfile(context, caller.id),
  updateOffering: ({ context, caller, body }) =>
    context.transaction((tx) => updateOffering(tx, caller.id, body)),
  getPartner: ({ context, id }) => getPublicProfile(context, id),

  listPartnerReviews: ({ context, id, query }) => listReviews(context, id, query.cursor),
  createReview: ({ context, caller, body }) =>
    context.transaction((tx) => createReview(tx, caller.id, body)),
  reportReview: ({ context, caller, id, body }) =>
    context.transaction((tx) => reportReview(tx, { ...body, reviewId: id, reporterId: caller.id })),
};
