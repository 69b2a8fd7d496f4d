import {
  businessFields,
  businessSchema,
  documentKinds,
  findDocument,
  formatPhone,
  formatRegistrationNumber,
  moveTypes,
  offeringFields,
  offeringSchema,
  openingDateProblem,
  permitNumberField,
  permitTypes,
  problem,
  typedDayField,
  vehicleTypes,
  type Application,
  type DocumentKind,
  type Instant,
  type IssueTarget,
  type Offering,
  type PartnerDocument,
  type PartnerProfile,
} from '@moving-quotes/core';
import { z } from 'zod';

export const applicationSteps = ['business', 'service', 'documents', 'review'] as const;
export type ApplicationStep = (typeof applicationSteps)[number];

/** The form's fields are named as rejections name them, so that an issue finds its field. */
export const fieldsOfStep: Record<ApplicationStep, readonly IssueTarget[]> = {
  business: businessFields,
  service: offeringFields,
  documents: documentKinds,
  review: [],
};

/** An empty slot has an empty `url`. */
export const slotSchema = z.object({ url: z.string(), expiresOn: z.string() });
type Slot = z.infer<typeof slotSchema>;

/** The form as it is typed, which may be half filled. */
export const applicationValuesSchema = z.object({
  businessName: z.string(),
  bizRegNo: z.string(),
  representativeName: z.string(),
  openedOn: z.string(),
  businessPhone: z.string(),
  permitNo: z.string(),
  permitType: z.enum(permitTypes).nullable(),
  vehicleType: z.enum(vehicleTypes).nullable(),
  moveTypes: z.array(z.enum(moveTypes)),
  regions: z.array(z.string()),
  business_registration: slotSchema,
  transport_permit: slotSchema,
  vehicle_registration: slotSchema,
  cargo_insurance: slotSchema,
});
export type ApplicationValues = z.infer<typeof applicationValuesSchema>;

function requiredSlot(kind: 'business_registration' | 'transport_permit'): typeof slotSchema {
  return slotSchema.extend({ url: z.string().min(1, problem(`${kind}_missing`)) });
}

export const insuranceSlot = slotSchema.transform((slot, context): Slot => {
  if (!slot.url) return slot;
  const day = typedDayField.safeParse(slot.expiresOn);
  if (day.success) return { ...slot, expiresOn: day.data };
  context.addIssue({ code: 'custom', path: ['expiresOn'], message: day.error.issues[0]?.message });
  return z.NEVER;
});

export function applicationFormSchema(now: Instant): z.ZodType<Application, ApplicationValues> {
  return applicationValuesSchema
    .extend({
      ...businessSchema.shape,
      ...offeringSchema.shape,
      openedOn: typedDayField.refine(
        (day) => !openingDateProblem(day, now),
        problem('opened_in_future'),
      ),
      permitNo: permitNumberField,
      permitType: applicationValuesSchema.shape.permitType.pipe(z.enum(permitTypes)),
      vehicleType: applicationValuesSchema.shape.vehicleType.pipe(offeringSchema.shape.vehicleType),
      business_registration: requiredSlot('business_registration'),
      transport_permit: requiredSlot('transport_permit'),
      cargo_insurance: insuranceSlot,
    })
    .transform((values) => ({
      ...businessSchema.parse(values),
      ...offeringOf(values),
      documents: documentsIn(values),
    }));
}

export function documentsIn(values: Record<DocumentKind, Slot>): PartnerDocument[] {
  return documentKinds.flatMap((kind) => {
    const { url, expiresOn } = values[kind];
    return url ? [{ kind, url, expiresOn: expiresOn || undefined }] : [];
  });
}

export function offeringOf({ vehicleType, moveTypes, regions }: Offering): Offering {
  return { vehicleType, moveTypes, regions };
}

/** The newest submission with the service in force, or an empty form before the first. */
export function valuesOf(profile: PartnerProfile | null): ApplicationValues {
  const sent = profile?.submission;
  const slot = (kind: DocumentKind): Slot => {
    const document = sent && findDocument(sent, kind);
    return { url: document?.url ?? '', expiresOn: document?.expiresOn ?? '' };
  };
  return {
    businessName: sent?.businessName ?? '',
    bizRegNo: sent ? formatRegistrationNumber(sent.bizRegNo) : '',
    representativeName: sent?.representativeName ?? '',
    openedOn: sent?.openedOn ?? '',
    businessPhone: sent ? formatPhone(sent.businessPhone) : '',
    permitNo: sent?.permitNo ?? '',
    permitType: sent?.permitType ?? null,
    ...(profile ? offeringOf(profile) : { vehicleType: null, moveTypes: [], regions: [] }),
    business_registration: slot('business_registration'),
    transport_permit: slot('transport_permit'),
    vehicle_registration: slot('vehicle_registration'),
    cargo_insurance: slot('cargo_insurance'),
  };
}
