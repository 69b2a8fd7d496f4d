import { z } from 'zod';

export const PUSH_CHANNEL = 'default';

/** The `data` of a push: which record a tap opens. */
export const pushTargetSchema = z.discriminatedUnion('opens', [
  z.object({ opens: z.literal('request'), requestId: z.guid() }),
  z.object({ opens: z.enum(['verification', 'inquiries']) }),
]);
export type PushTarget = z.infer<typeof pushTargetSchema>;
