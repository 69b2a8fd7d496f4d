import { z } from 'zod';
import { catalogIds } from '../catalog';
import { daySchema } from '../input/day';
import { floorSchema } from '../input/floor';
import { addressLabelText, addressText, noteText } from '../input/text';
import { plainTyping } from '../input/typing';
import { limits } from '../limits';
import { problem } from '../problems';
import { loadProblem } from '../rules/load';
import { moveTypes, requestStatuses, services, timeSlots } from '../vocabulary';
import { idSchema, instantSchema, replyDaySchema, setOf, uploadUrlSchema } from './common';
import { namedRegionShape, pointSchema } from './geo';
import { quoteSchema, serviceSetSchema } from './quote';

export const newAddressSchema = pointSchema.extend({
  label: addressLabelText,
  detail: addressText.default(''),
  floor: floorSchema,
  hasElevator: z.boolean(),
});
export type NewAddress = z.infer<typeof newAddressSchema>;

type Dwelling = Pick<NewAddress, 'label' | 'detail' | 'floor'>;

export function isSameAddress(a: Dwelling, b: Dwelling): boolean {
  const bare = (text: string): string => plainTyping(text).replace(/\s/g, '').toLowerCase();
  return (
    a.floor === b.floor && bare(a.label) === bare(b.label) && bare(a.detail) === bare(b.detail)
  );
}

export const newItemSchema = z.object({
  catalogId: z.enum(catalogIds),
  qty: z
    .int(problem('quantity_range'))
    .min(1, problem('quantity_range'))
    .max(limits.itemQuantity, problem('quantity_range')),
  note: noteText.default(''),
});
export type NewItem = z.infer<typeof newItemSchema>;

/** The move date's range depends on the clock, so `moveDateProblem` checks it. */
export const newRequestSchema = z
  .object({
    moveType: z.enum(moveTypes),
    origin: newAddressSchema,
    destination: newAddressSchema,
    moveDate: daySchema,
    timeSlot: z.enum(timeSlots),
    items: z.array(newItemSchema),
    photoUrls: setOf(uploadUrlSchema).max(limits.photos, problem('too_many_photos')).default([]),
    wants: serviceSetSchema.default([]),
  })
  .superRefine((request, context) => {
    if (isSameAddress(request.origin, request.destination)) {
      context.addIssue({ code: 'custom', message: 'same_address', path: ['destination'] });
    }
    const message = loadProblem(request.moveType, request.items);
    if (message) context.addIssue({ code: 'custom', message, path: ['items'] });
  });
export type NewRequest = z.infer<typeof newRequestSchema>;

/** The optional fields reach only the customer and the chosen partner. */
export const addressSchema = z.object({
  ...namedRegionShape,
  floor: z.number(),
  hasElevator: z.boolean(),
  label: z.string().optional(),
  detail: z.string().optional(),
  lat: z.number().optional(),
  lon: z.number().optional(),
});
export type Address = z.infer<typeof addressSchema>;

export const requestActions = [
  'choose',
  'cancel',
  'review',
  'repost',
  'quote',
  'editQuote',
  'withdrawQuote',
  'complete',
] as const;
export type RequestAction = (typeof requestActions)[number];

/** A request as the caller may see it. */
export const moveRequestSchema = z.object({
  id: idSchema,
  status: z.enum(requestStatuses),
  moveType: z.enum(moveTypes),
  origin: addressSchema,
  destination: addressSchema,
  distanceKm: z.number(),
  approx: z.boolean(),
  moveDate: replyDaySchema,
  timeSlot: z.enum(timeSlots),
  items: z.array(
    z.object({
      catalogId: z.enum(catalogIds),
      name: z.string(),
      qty: z.number(),
      note: z.string(),
    }),
  ),
  photoUrls: z.array(z.string()),
  wants: z.array(z.enum(services)),
  quoteDeadline: instantSchema,
  /** Withdrawn quotes do not count. */
  quoteCount: z.number(),
  chosenQuoteId: idSchema.nullable(),
  createdAt: instantSchema,
  /** What the caller may do with it now. */
  actions: z.array(z.enum(requestActions)),

  // For the customer only.
  customerId: idSchema.optional(),
  /** The chosen price, or else the lowest live one. */
  priceKrw: z.number().nullable().optional(),
  /** Given while the request is open and has no quote. */
  hasMatchingPartner: z.boolean().optional(),
  partnerSuspended: z.boolean().optional(),

  // For partners only.
  matchScore: z.number().optional(),
  regionFit: z.number().optional(),
  myQuote: quoteSchema.optional(),
  /** For the chosen partner, while contact is open. */
  customer: z.object({ displayName: z.string(), phone: z.string() }).optional(),
});
export type MoveRequest = z.infer<typeof moveRequestSchema>;

/** One of a partner's own quotes, with its request. */
export const jobSchema = quoteSchema.extend({ request: moveRequestSchema });
export type Job = z.infer<typeof jobSchema>;
