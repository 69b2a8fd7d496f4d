import { z } from 'zod';
import { priceSchema } from '../input/price';
import { noteText } from '../input/text';
import { limits } from '../limits';
import { problem, type ProblemCode } from '../problems';
import {
  extraChargeKinds,
  lossReasons,
  quoteStatuses,
  services,
  vehicleTypes,
} from '../vocabulary';
import { givenIdSchema, idSchema, instantSchema, setOf } from './common';
import { partnerSummarySchema } from './partner';

export const serviceSetSchema = setOf(z.enum(services));

/** The revision of a record that the caller saw. A write that names a stale one is refused. */
export const revisionSchema = z.int32().min(0);

function countUpTo(most: number, code: ProblemCode): z.ZodInt {
  return z.int(problem(code)).min(1, problem(code)).max(most, problem(code));
}

export const extraChargeSchema = z.object({
  kind: z.enum(extraChargeKinds),
  priceKrw: z
    .int(problem('charge_range'))
    .min(limits.priceStepKrw, problem('charge_range'))
    .max(limits.highestPriceKrw, problem('charge_range'))
    .optional(),
});
export type ExtraCharge = z.infer<typeof extraChargeSchema>;

const trucksSchema = z.object({
  type: z.enum(vehicleTypes),
  count: countUpTo(limits.trucks, 'trucks_range'),
});
export type Trucks = z.infer<typeof trucksSchema>;

/** Null is "not stated". An empty list of extra charges is the promise that there are none. */
const termsSchema = z.object({
  priceKrw: priceSchema,
  includes: serviceSetSchema,
  note: noteText,
  crew: countUpTo(limits.crew, 'crew_range').nullable(),
  trucks: trucksSchema.nullable(),
  extraCharges: z
    .array(extraChargeSchema)
    .refine(
      (charges) => new Set(charges.map(({ kind }) => kind)).size === charges.length,
      problem('charge_repeated'),
    )
    .nullable(),
});
export type QuoteTerms = z.infer<typeof termsSchema>;
export const quoteTermNames = termsSchema.keyof().options;

export const quoteTermsSchema = termsSchema.extend({
  includes: termsSchema.shape.includes.default([]),
  note: termsSchema.shape.note.default(''),
  crew: termsSchema.shape.crew.default(null),
  trucks: termsSchema.shape.trucks.default(null),
  extraCharges: termsSchema.shape.extraCharges.default(null),
});

export const newQuoteSchema = quoteTermsSchema.extend({
  requestRevision: revisionSchema.optional(),
});
export type NewQuote = z.infer<typeof newQuoteSchema>;

/** `requestRevision` alone confirms an outdated quote on the same terms. */
export const quoteChangesSchema = termsSchema
  .extend({
    status: z.literal('withdrawn'),
    revision: revisionSchema,
    requestRevision: revisionSchema,
  })
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, problem('required'));
export type QuoteChanges = z.infer<typeof quoteChangesSchema>;

export const choiceSchema = z.object({ quoteId: givenIdSchema, revision: revisionSchema });
export type Choice = z.infer<typeof choiceSchema>;

export const quoteSchema = z.object({
  id: idSchema,
  requestId: idSchema,
  partnerId: idSchema,
  priceKrw: z.number(),
  includes: z.array(z.enum(services)),
  note: z.string(),
  crew: z.number().nullable(),
  trucks: trucksSchema.nullable(),
  extraCharges: z.array(extraChargeSchema).nullable(),
  /** The request was edited since, so it cannot be chosen until its partner confirms or reprices. */
  outdated: z.boolean(),
  status: z.enum(quoteStatuses),
  lossReason: z.enum(lossReasons).nullable(),
  revision: z.number(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Quote = z.infer<typeof quoteSchema>;

export const receivedQuoteSchema = quoteSchema.extend({ partner: partnerSummarySchema });
export type ReceivedQuote = z.infer<typeof receivedQuoteSchema>;
