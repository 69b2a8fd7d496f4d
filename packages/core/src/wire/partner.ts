import { z } from 'zod';
import { approvalChecks, moveTypes, vehicleTypes } from '../vocabulary';
import { idSchema, instantSchema, replyDaySchema } from './common';

/** What a customer needs to compare one partner with another. */
export const partnerSummarySchema = z.object({
  id: idSchema,
  businessName: z.string(),
  bizRegNo: z.string(),
  /** The account was deleted, and `businessName` reads `Former user`. */
  former: z.boolean(),
  verified: z.boolean(),
  insured: z.boolean(),
  vehicleType: z.enum(vehicleTypes),
  yearsActive: z.number(),
  jobsCompleted: z.number(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
});
export type PartnerSummary = z.infer<typeof partnerSummarySchema>;

export const publicPartnerSchema = partnerSummarySchema.extend({
  businessPhone: z.string(),
  regions: z.array(z.string()),
  moveTypes: z.array(z.enum(moveTypes)),
  /** What the operator checked, and when. Nothing, once the approval is revoked. */
  checks: z.array(z.enum(approvalChecks)),
  verifiedAt: instantSchema.nullable(),
  insuredUntil: replyDaySchema.nullable(),
  /** How many visible reviews gave 1, 2, 3, 4 and 5 stars. */
  ratingBreakdown: z.array(z.number()),
});
export type PublicPartner = z.infer<typeof publicPartnerSchema>;
