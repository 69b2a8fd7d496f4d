import { z } from 'zod';
import { reviewText } from '../input/text';
import { problem } from '../problems';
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
  requestId: idSchema,
  partnerId: idSchema,
  customerId: idSchema,
  authorName: z.string(),
  /** The author's account was deleted, and `authorName` reads `Former user`. */
  authorDeleted: z.boolean(),
  stars: z.number(),
  text: z.string(),
  hidden: z.boolean(),
  createdAt: instantSchema,
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewReportSchema = z.object({
  id: idSchema,
  reason: z.string(),
  createdAt: instantSchema,
  businessName: z.string(),
  review: reviewSchema,
});
export type ReviewReport = z.infer<typeof reviewReportSchema>;
