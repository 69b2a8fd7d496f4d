import { z } from 'zod';
import { inquiryText } from '../input/text';
import { idSchema, instantSchema } from './common';

export const newInquirySchema = z.object({ body: inquiryText });
export const inquiryReplySchema = z.object({ reply: inquiryText });

export const inquirySchema = z.object({
  id: idSchema,
  userId: idSchema,
  body: z.string(),
  status: z.enum(['open', 'answered']),
  reply: z.string().nullable(),
  createdAt: instantSchema,
  answeredAt: instantSchema.nullable(),
});
export type Inquiry = z.infer<typeof inquirySchema>;

export const openInquirySchema = inquirySchema.extend({ authorName: z.string() });
export type OpenInquiry = z.infer<typeof openInquirySchema>;
