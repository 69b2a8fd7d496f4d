import { z } from 'zod';
import { catalogIds, itemSizeIds } from '../catalog';
import { daySchema } from '../input/day';
import {
  cancelReasons,
  moveTypes,
  requestStatuses,
  services,
  timeSlots,
  truckAccesses,
} from '../vocabulary';
import { idSchema, instantSchema, replyDaySchema } from './common';
import { distanceSchema, namedRegionShape } from './geo';
import { requestFieldSchema } from './new-request';
import { quoteSchema } from './quote';

/** The optional fields reach only the customer and the chosen partner. */
export const addressSchema = z.object({
  ...namedRegionShape,
  floor: z.number(),
  hasElevator: z.boolean(),
  truckAccess: z.enum(truckAccesses).nullable(),
  label: z.string().optional(),
  detail: z.string().optional(),
  lat: z.number().optional(),
  lon: z.number().optional(),
  /** The pin is only its district's centre, and not the house. */
  atDistrictCenter: z.boolean().optional(),
});
export type Address = z.infer<typeof addressSchema>;

const itemCountSchema = z.object({ catalogId: z.enum(catalogIds), qty: z.number() });

/** What is to be moved. It changes only with the revision. */
export const listingSchema = z.object({
  id: idSchema,
  revision: z.number(),
  moveType: z.enum(moveTypes),
  origin: addressSchema,
  destination: addressSchema,
  ...distanceSchema.shape,
  moveDate: replyDaySchema,
  timeSlot: z.enum(timeSlots),
  items: z.array(
    itemCountSchema.extend({
      name: z.string(),
      note: z.string(),
      size: z.enum(itemSizeIds).nullable(),
    }),
  ),
  photoUrls: z.array(z.string()),
  wants: z.array(z.enum(services)),
  note: z.string().nullable(),
  homeSizePyeong: z.number().nullable(),
  quoteDeadline: instantSchema,
  createdAt: instantSchema,
});
export type Listing = z.infer<typeof listingSchema>;

export const requestActions = [
  'choose',
  'edit',
  'cancel',
  'reopen',
  'confirmMove',
  'review',
  'repost',
  'quote',
  'editQuote',
  'confirmQuote',
  'withdrawQuote',
  'complete',
  'backOut',
] as const;
export type RequestAction = (typeof requestActions)[number];

/** Where a request stands now, for the caller. */
export const requestProgressSchema = z.object({
  status: z.enum(requestStatuses),
  /** Withdrawn quotes do not count. */
  quoteCount: z.number(),
  chosenQuoteId: idSchema.nullable(),
  cancelReason: z.enum(cancelReasons).nullable(),
  /** What the caller may do with it now. */
  actions: z.array(z.enum(requestActions)),

  // For the customer and the chosen partner.
  /** Why the partner backed out, or the operator cancelled. */
  cancelNote: z.string().optional(),
  completedAt: instantSchema.optional(),

  // For the customer only.
  customerId: idSchema.optional(),
  /** The chosen price, or else the lowest that can be chosen. */
  priceKrw: z.number().nullable().optional(),
  /** Given while the request is open and has no quote. */
  hasMatchingPartner: z.boolean().optional(),
  partnerSuspended: z.boolean().optional(),
  review: z.object({ stars: z.number(), text: z.string(), hidden: z.boolean() }).optional(),

  // For partners only.
  matchScore: z.number().optional(),
  regionFit: z.number().optional(),
  myQuote: quoteSchema.optional(),
  /** The partner has another job booked on the move's date. */
  bookedThatDay: z.boolean().optional(),
  /** On a single request whose quote is outdated: what has changed since, and what it was. */
  changesSinceQuote: z
    .object({
      fields: z.array(requestFieldSchema),
      moveDate: replyDaySchema,
      items: z.array(itemCountSchema.extend({ size: z.enum(itemSizeIds).nullish() })),
    })
    .optional(),
  /** For the chosen partner, until `contactClosesAt`. */
  customer: z.object({ displayName: z.string(), phone: z.string() }).optional(),
  contactClosesAt: instantSchema.optional(),
});
export type RequestProgress = z.infer<typeof requestProgressSchema>;

/** A request as the caller may see it. */
export const moveRequestSchema = listingSchema.extend(requestProgressSchema.shape);
export type MoveRequest = z.infer<typeof moveRequestSchema>;

/** They narrow a partner's feed. Both dates are included. */
export const feedFiltersSchema = z.object({
  moveType: z.enum(moveTypes).optional(),
  dateFrom: daySchema.optional(),
  dateTo: daySchema.optional(),
  hideQuoted: z.stringbool().optional(),
});
export type FeedFilters = z.infer<typeof feedFiltersSchema>;

/** One of a partner's own quotes, with its request. */
export const jobSchema = quoteSchema.extend({ request: moveRequestSchema });
export type Job = z.infer<typeof jobSchema>;
