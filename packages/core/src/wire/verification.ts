import { z } from 'zod';
import { daySchema } from '../input/day';
import { permitNumberField } from '../input/permit-number';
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
  permitTypes,
  requiredChecks,
  requiredDocumentKinds,
  submissionStatuses,
  vehicleTypes,
  verificationEvents,
  verificationStatuses,
  type DocumentKind,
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
  permitNo: permitNumberField.nullish(),
  permitType: z.enum(permitTypes).nullish(),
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
  permitNo: z.string().nullable(),
  permitType: z.enum(permitTypes).nullable(),
};

/** An application as it was sent; a correction is a new one. While it waits, its offering is the one in force. */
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
  /** Suspended because the approval was revoked. */
  revoked: z.boolean(),
  yearsActive: z.number(),
  jobsCompleted: z.number(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  /** The score for a request with both ends in the partner's regions. */
  matchScore: z.number(),
  /** The newest submission, which for an approved partner may be a change under review. */
  submission: submissionSchema,
  submissionId: idSchema,
  /** The one whose details and documents are in force. */
  approvedSubmission: submissionSchema.nullable(),
  rejectReason: z.string().nullable(),
  issues: z.array(issueSchema),
  /** Oldest first. */
  history: z.array(historyEntrySchema),
});
export type PartnerProfile = z.infer<typeof partnerProfileSchema>;

export const documentUrlsSchema = z.object({
  business_registration: uploadUrlSchema.optional(),
  transport_permit: uploadUrlSchema.optional(),
  vehicle_registration: uploadUrlSchema.optional(),
  cargo_insurance: uploadUrlSchema.optional(),
} satisfies Record<DocumentKind, z.ZodType>);
export type DocumentUrls = z.infer<typeof documentUrlsSchema>;
