import { z } from 'zod';
import { documentKinds, issueTargets, sharedDetails } from '../vocabulary';
import { idSchema, instantSchema, replyDaySchema } from './common';
import { historyEntrySchema, partnerProfileSchema, submissionSchema } from './verification';

/** A profile with what only operators may know. */
export const partnerDetailSchema = partnerProfileSchema.extend({
  /** Who signs in, and the mobile number that a code has proved to be theirs. */
  account: z.object({ displayName: z.string(), phone: z.string() }),
  /** The signs of made-up or abandoned jobs. */
  conduct: z.object({
    earlyCompletions: z.number(),
    earlyCompletionCustomers: z.number(),
    backOuts: z.number(),
  }),
});
export type PartnerDetail = z.infer<typeof partnerDetailSchema>;

const trackRecordSchema = partnerProfileSchema.pick({
  jobsCompleted: true,
  ratingAvg: true,
  ratingCount: true,
});
export type TrackRecord = z.infer<typeof trackRecordSchema>;

export const partnerRowSchema = partnerProfileSchema
  .pick({ userId: true, businessName: true, bizRegNo: true, verification: true, revoked: true })
  .extend({
    ...trackRecordSchema.shape,
    /** Another name that the partner has asked for. */
    pendingName: z.string().nullable(),
  });
export type PartnerRow = z.infer<typeof partnerRowSchema>;

export const recheckSchema = partnerRowSchema.extend({
  verifiedAt: instantSchema,
  approvalIsOld: z.boolean(),
  /** The policy's last day, when that is near. */
  insuranceEndsOn: replyDaySchema.nullable(),
});
export type Recheck = z.infer<typeof recheckSchema>;

export const queueEntrySchema = submissionSchema
  .pick({
    submissionId: true,
    partnerId: true,
    submittedAt: true,
    businessName: true,
    bizRegNo: true,
  })
  .extend({ kind: z.enum(['first', 'resubmission', 'change']) });
export type QueueEntry = z.infer<typeof queueEntrySchema>;

export const queueCountsSchema = z.object({
  verifications: z.number(),
  rechecks: z.number(),
  reports: z.number(),
  deletions: z.number(),
  inquiries: z.number(),
});
export type QueueCounts = z.infer<typeof queueCountsSchema>;

const duplicateSchema = partnerRowSchema.extend({
  shared: z.array(z.enum(sharedDetails)),
  /** The documents under review whose very file that account has too. */
  sharedDocuments: z.array(z.enum(documentKinds)),
});
export type Duplicate = z.infer<typeof duplicateSchema>;

export const submissionReviewSchema = z.object({
  submission: submissionSchema,
  partner: partnerDetailSchema,
  /** What differs from the previous submission or the approved one, and the earlier text. */
  changes: z.array(z.object({ target: z.enum(issueTargets), before: z.string().optional() })),
  /** What the last rejection asked to have fixed, and is the same as it was then. */
  unfixed: z.array(z.enum(issueTargets)),
  /** Other accounts whose approved or newest details have something in common with these. */
  duplicates: z.array(duplicateSchema),
  /** The record of the deleted accounts that held the registration number. */
  formerRecord: trackRecordSchema.nullable(),
  /** The number belonged to an account that was deleted while suspended. */
  numberFlagged: z.boolean(),
});
export type SubmissionReview = z.infer<typeof submissionReviewSchema>;

export const decisionOutcomeSchema = z.object({ nextSubmissionId: idSchema.nullable() });
export type DecisionOutcome = z.infer<typeof decisionOutcomeSchema>;

export const loggedDecisionSchema = historyEntrySchema.extend({
  partnerId: idSchema,
  /** The name at the time. */
  businessName: z.string(),
  /** The account was deleted, and `businessName` reads `Former user`. */
  former: z.boolean(),
});
export type LoggedDecision = z.infer<typeof loggedDecisionSchema>;
