import { z } from 'zod';
import { daySchema } from '../input/day';
import { businessPhoneField } from '../input/phone';
import { registrationNumberField } from '../input/registration-number';
import { nameText, reasonText } from '../input/text';
import { problem } from '../problems';
import {
  approvalChecks,
  documentKinds,
  issueCodes,
  issueTargets,
  moveTypes,
  requiredChecks,
  requiredDocumentKinds,
  submissionStatuses,
  vehicleTypes,
  verificationEvents,
  verificationStatuses,
} from '../vocabulary';
import { idSchema, instantSchema, replyDaySchema, setOf, uploadUrlSchema } from './common';
import { regionCodeSchema } from './geo';

/** The fields that change only through review. */
export const businessSchema = z.object({
  businessName: nameText,
  bizRegNo: registrationNumberField,
  representativeName: nameText,
  openedOn: daySchema,
  businessPhone: businessPhoneField,
});
export type Business = z.infer<typeof businessSchema>;

/** The fields that a partner changes at once. */
export const offeringSchema = z.object({
  vehicleType: z.enum(vehicleTypes),
  moveTypes: setOf(z.enum(moveTypes)).min(1, problem('choose_one')),
  regions: setOf(regionCodeSchema).min(1, problem('choose_one')),
});
export type Offering = z.infer<typeof offeringSchema>;

const documentSchema = z
  .object({ kind: z.enum(documentKinds), url: uploadUrlSchema, expiresOn: daySchema.optional() })
  .refine((document) => document.kind !== 'cargo_insurance' || document.expiresOn, {
    ...problem('required'),
    path: ['expiresOn'],
  });
export type PartnerDocument = z.infer<typeof documentSchema>;

export const documentsSchema = z.array(documentSchema).superRefine((documents, context) => {
  const kinds = new Set(documents.map((document) => document.kind));
  if (kinds.size < documents.length) context.addIssue('document_repeated');
  for (const kind of requiredDocumentKinds) {
    if (!kinds.has(kind)) context.addIssue(`${kind}_missing`);
  }
});

export const applicationSchema = businessSchema.extend({
  ...offeringSchema.shape,
  documents: documentsSchema,
});
export type Application = z.infer<typeof applicationSchema>;

const issueSchema = z.object({ target: z.enum(issueTargets), code: z.enum(issueCodes) });
export type Issue = z.infer<typeof issueSchema>;

export const approvalSchema = z.object({
  checks: setOf(z.enum(approvalChecks)).refine(
    (checks) => requiredChecks.every((check) => checks.includes(check)),
    problem('checks_missing'),
  ),
});

export const reasonSchema = z.object({ reason: reasonText });

export const rejectionSchema = reasonSchema.extend({ issues: z.array(issueSchema).default([]) });
export type Rejection = z.infer<typeof rejectionSchema>;

const storedBusinessShape = {
  businessName: z.string(),
  bizRegNo: z.string(),
  representativeName: z.string(),
  openedOn: replyDaySchema,
  businessPhone: z.string(),
};

/** An application as it was sent. It never changes; a correction is a new submission. */
export const submissionSchema = z.object({
  submissionId: idSchema,
  partnerId: idSchema,
  status: z.enum(submissionStatuses),
  submittedAt: instantSchema,
  ...storedBusinessShape,
  ...offeringSchema.shape,
  documents: z.array(documentSchema),
});
export type Submission = z.infer<typeof submissionSchema>;

export const historyEntrySchema = z.object({
  id: idSchema,
  event: z.enum(verificationEvents),
  at: instantSchema,
  submissionId: idSchema.nullable(),
  reason: z.string().nullable(),
  issues: z.array(issueSchema),
  checks: z.array(z.enum(approvalChecks)),
  /** Who decided. Only operators are told. */
  operator: z.object({ id: idSchema, displayName: z.string() }).optional(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** The profile in force, as its owner and operators see it. */
export const partnerProfileSchema = z.object({
  userId: idSchema,
  ...storedBusinessShape,
  ...offeringSchema.shape,
  verification: z.enum(verificationStatuses),
  verifiedAt: instantSchema.nullable(),
  insuredUntil: replyDaySchema.nullable(),
  suspendReason: z.string().nullable(),
  yearsActive: z.number(),
  jobsCompleted: z.number(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  /** The score for a request with both ends in the partner's regions. */
  matchScore: z.number(),
  /** The newest submission, which for an approved partner may be a change under review. */
  submission: submissionSchema,
  submissionId: idSchema,
  rejectReason: z.string().nullable(),
  issues: z.array(issueSchema),
  /** Oldest first. */
  history: z.array(historyEntrySchema),
});
export type PartnerProfile = z.infer<typeof partnerProfileSchema>;

export const partnerRowSchema = partnerProfileSchema.pick({
  userId: true,
  businessName: true,
  bizRegNo: true,
  verification: true,
  jobsCompleted: true,
  ratingAvg: true,
  ratingCount: true,
});
export type PartnerRow = z.infer<typeof partnerRowSchema>;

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

export const submissionReviewSchema = z.object({
  submission: submissionSchema,
  partner: partnerProfileSchema,
  /** What differs from the previous submission or the approved one, and the earlier text. */
  changes: z.array(z.object({ target: z.enum(issueTargets), before: z.string().optional() })),
  /** Other accounts that hold or have applied with the same registration number. */
  duplicates: z.array(partnerRowSchema),
  /** The number belonged to an account that was deleted while suspended. */
  numberFlagged: z.boolean(),
});
export type SubmissionReview = z.infer<typeof submissionReviewSchema>;

export const decisionOutcomeSchema = z.object({ nextSubmissionId: idSchema.nullable() });
export type DecisionOutcome = z.infer<typeof decisionOutcomeSchema>;

export const loggedDecisionSchema = historyEntrySchema.extend({
  partnerId: idSchema,
  businessName: z.string(),
});
export type LoggedDecision = z.infer<typeof loggedDecisionSchema>;
