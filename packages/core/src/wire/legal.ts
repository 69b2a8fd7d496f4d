import { z } from 'zod';
import { businessDetails } from '../vocabulary';

/** What the owner of this server has supplied. Whatever they have not is absent. */
export const legalInfoSchema = z.object({
  business: z.partialRecord(z.enum(businessDetails), z.string().optional()),
  termsUrl: z.string().optional(),
  privacyUrl: z.string().optional(),
});
export type LegalInfo = z.infer<typeof legalInfoSchema>;
