import { z } from 'zod';
import { noticeKinds } from '../notices';
import { idSchema, instantSchema, pageOf } from './common';

export const noticeSchema = z.object({
  id: idSchema,
  kind: z.enum(noticeKinds),
  requestId: idSchema.optional(),
  createdAt: instantSchema,
  read: z.boolean(),
});
export type InboxNotice = z.infer<typeof noticeSchema>;

export const inboxSchema = pageOf(noticeSchema);
