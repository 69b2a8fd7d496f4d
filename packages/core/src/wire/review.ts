import { z } from 'zod';
import { reviewText } from '../input/text';
import { problem } from '../problems';
import { personSchema } from './account';
import { givenIdSchema, idSchema, instantSchema } from './common';

export const newReviewSchema = z.object({
  requestId: givenIdSchema,
  stars: z
    .int(problem('stars_range'))
    .min(1, problem('stars_range'))
    .max(5, problem('stars_range')),
  text: reviewText,
});
export type NewReview = z.infer<typeof newReviewSchema>;

export const reviewSchema = z.object({
  id: idSchema,
  partnerId: idSchema,
  /** These two ids and the whole name are for the author and operators only. */
  requestId: idSchema.optional(),
  customerId: idSchema.optional(),
  authorName: z.string(),
  /** The author's account was deleted, and `authorName` reads `Former user`. */
  authorDeleted: z.boolean(),
  stars: z.number(),
  text: z.string(),
  hidden: z.boolean(),
  createdAt: instantSchema,
});
export type Review = z.infer<typeof reviewSchema>;

/** A review with the partner that it is about, as an operator sees them. */
const reviewCaseSchema = z.object({
  review: reviewSchema,
  businessName: z.string(),
  partnerDeleted: z.boolean(),
});
export type ReviewCase = z.infer<typeof reviewCaseSchema>;

export const reviewReportSchema = reviewCaseSchema.extend({
  id: idSchema,
  reason: z.string(),
  reporter: personSchema,
  status: z.enum(['open', 'closed']),
  createdAt: instantSchema,
});
export type ReviewReport = z.infer<typeof reviewReportSchema>;

export const hiddenReviewSchema = reviewCaseSchema.extend({
  id: idSchema,
  reason: z.string(),
  hiddenAt: instantSchema,
});
export type HiddenReview = z.infer<typeof hiddenReviewSchema>;
