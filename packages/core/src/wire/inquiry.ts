import { z } from 'zod';
import { inquiryText } from '../input/text';
import { requestStatuses, timeSlots } from '../vocabulary';
import { personSchema } from './account';
import { givenIdSchema, idSchema, instantSchema, replyDaySchema } from './common';
import { regionSchema } from './geo';
import { quoteSchema } from './quote';

export const newInquirySchema = z.object({
  body: inquiryText,
  /** A move that the caller is a party to. */
  requestId: givenIdSchema.optional(),
});
export type NewInquiry = z.infer<typeof newInquirySchema>;

export const inquiryReplySchema = z.object({ reply: inquiryText });

export const inquirySchema = z.object({
  id: idSchema,
  userId: idSchema,
  requestId: idSchema.nullable(),
  body: z.string(),
  status: z.enum(['open', 'answered']),
  reply: z.string().nullable(),
  createdAt: instantSchema,
  answeredAt: instantSchema.nullable(),
});
export type Inquiry = z.infer<typeof inquirySchema>;

/** The move that an inquiry is about. `partner` and `quote` are null if nobody was chosen. */
export const reportedMoveSchema = z.object({
  id: idSchema,
  status: z.enum(requestStatuses),
  moveDate: replyDaySchema,
  timeSlot: z.enum(timeSlots),
  origin: regionSchema.nullable(),
  destination: regionSchema.nullable(),
  customer: personSchema,
  partner: personSchema.nullable(),
  quote: quoteSchema.nullable(),
});
export type ReportedMove = z.infer<typeof reportedMoveSchema>;

export const queuedInquirySchema = inquirySchema.extend({
  authorName: z.string(),
  author: personSchema,
  move: reportedMoveSchema.nullable(),
});
export type QueuedInquiry = z.infer<typeof queuedInquirySchema>;
