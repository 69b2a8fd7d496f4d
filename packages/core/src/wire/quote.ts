import { z } from 'zod';
import { priceSchema } from '../input/price';
import { noteText } from '../input/text';
import { problem } from '../problems';
import { lossReasons, quoteStatuses, services } from '../vocabulary';
import { givenIdSchema, idSchema, instantSchema, setOf } from './common';
import { partnerSummarySchema } from './partner';

export const serviceSetSchema = setOf(z.enum(services));

export const quoteTermsSchema = z.object({
  priceKrw: priceSchema,
  includes: serviceSetSchema.default([]),
  note: noteText.default(''),
});
export type QuoteTerms = z.infer<typeof quoteTermsSchema>;

export const quoteChangesSchema = z
  .object({
    priceKrw: priceSchema,
    includes: serviceSetSchema,
    note: noteText,
    status: z.literal('withdrawn'),
  })
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, problem('required'));
export type QuoteChanges = z.infer<typeof quoteChangesSchema>;

export const choiceSchema = z.object({
  quoteId: givenIdSchema,
  /** The revision that the customer saw. */
  revision: z.int().min(0),
});
export type Choice = z.infer<typeof choiceSchema>;

export const quoteSchema = z.object({
  id: idSchema,
  requestId: idSchema,
  partnerId: idSchema,
  priceKrw: z.number(),
  includes: z.array(z.enum(services)),
  note: z.string(),
  status: z.enum(quoteStatuses),
  lossReason: z.enum(lossReasons).nullable(),
  revision: z.number(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Quote = z.infer<typeof quoteSchema>;

export const receivedQuoteSchema = quoteSchema.extend({ partner: partnerSummarySchema });
export type ReceivedQuote = z.infer<typeof receivedQuoteSchema>;
