import { z } from 'zod';
import { mobileNumberField, signInCodeField } from '../input/phone';
import { nameText } from '../input/text';
import { languages, roles } from '../vocabulary';
import { idSchema, instantSchema } from './common';

export const notificationsSchema = z.object({
  /** Customers: a quote arrives or changes. */
  quotes: z.boolean(),
  /** Everyone: a request, job, verification or inquiry changes state. */
  status: z.boolean(),
  /** Partners: a matching request is posted. */
  requests: z.boolean(),
});
export type Notifications = z.infer<typeof notificationsSchema>;

export const userSchema = z.object({
  id: idSchema,
  role: z.enum(roles).nullable(),
  displayName: z.string(),
  phone: z.string(),
  notifications: notificationsSchema,
  consentedAt: instantSchema.nullable().default(null),
  createdAt: instantSchema,
  deletedAt: z.null(),
});
export type User = z.infer<typeof userSchema>;

/** Consent is given whole or not at all, since the service needs each part. */
export const consentSchema = z.object({
  ofAge: z.literal(true),
  terms: z.literal(true),
  privacy: z.literal(true),
});
export type Consent = z.infer<typeof consentSchema>;

export const FULL_CONSENT: Consent = { ofAge: true, terms: true, privacy: true };

export const userChangesSchema = z.object({
  role: z.enum(['customer', 'partner']).optional(),
  displayName: nameText.optional(),
  notifications: notificationsSchema.partial().optional(),
  consent: consentSchema.optional(),
});
export type UserChanges = z.infer<typeof userChangesSchema>;

export const phoneStartSchema = z.object({ phone: mobileNumberField });

export const phoneVerifySchema = phoneStartSchema.extend({
  code: signInCodeField,
  /** From a social sign-in that has no account yet; ties that identity to this number. */
  linkToken: z.string().optional(),
});
export type PhoneVerify = z.infer<typeof phoneVerifySchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const socialProviderSchema = z.object({
  id: z.string(),
  name: z.string(),
  issuer: z.string(),
  clientId: z.string(),
});
export type SocialProvider = z.infer<typeof socialProviderSchema>;

export const socialVerifySchema = z.object({ provider: z.string(), idToken: z.string() });

export const socialAuthorizeSchema = z.object({
  provider: z.string(),
  /** Which app the browser returns to. The server holds both addresses, so no caller can name one. */
  returnTo: z.enum(['web', 'phone']),
});
export type SocialAuthorize = z.infer<typeof socialAuthorizeSchema>;

/** The app opens `url`, and keeps `verifier` to itself until the browser brings back a ticket. */
export const socialVisitSchema = z.object({ url: z.string(), verifier: z.string() });
export type SocialVisit = z.infer<typeof socialVisitSchema>;

export const providerAnswerSchema = z
  .object({ state: z.string(), code: z.string(), iss: z.string(), error: z.string() })
  .partial();
export type ProviderAnswer = z.infer<typeof providerAnswerSchema>;

export const socialFinishSchema = z.object({ ticket: z.string(), verifier: z.string() });
export type SocialFinish = z.infer<typeof socialFinishSchema>;

/** A known identity gets `token` and `user`; a new one gets `linkToken` and confirms a phone. */
export const socialOutcomeSchema = sessionSchema.extend({ linkToken: z.string() }).partial();
export type SocialOutcome = z.infer<typeof socialOutcomeSchema>;

export const deviceSchema = z.object({
  token: z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,200}\]$/),
  language: z.enum(languages).default('ko'),
});
export type Device = z.infer<typeof deviceSchema>;

export const deletionRequestSchema = z.object({
  id: idSchema,
  userId: idSchema,
  role: z.enum(roles).nullable(),
  status: z.enum(['pending', 'done']),
  requestedAt: instantSchema,
  /** When the personal data is erased if no operator does it sooner. */
  dueAt: instantSchema,
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

/** A user as an operator sees them. Once `deleted`, the names read `Former user` and the phones are null. */
export const personSchema = z.object({
  id: idSchema,
  role: z.enum(roles).nullable(),
  displayName: z.string(),
  phone: z.string().nullable(),
  /** Null for all but partners who have applied. */
  businessName: z.string().nullable(),
  businessPhone: z.string().nullable(),
  deleted: z.boolean(),
});
export type Person = z.infer<typeof personSchema>;
