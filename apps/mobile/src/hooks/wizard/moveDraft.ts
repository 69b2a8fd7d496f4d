import {
  catalog,
  catalogIds,
  itemCount,
  itemSizeIds,
  moveDateProblem,
  moveTypes,
  placeSchema,
  services,
  timeSlots,
  truckAccesses,
  type Address,
  type Instant,
  type MoveRequest,
} from '@moving-quotes/core';
import { z } from 'zod';

const stopSchema = z.object({
  /** What was last typed into the search. */
  search: z.string(),
  place: placeSchema.optional(),
  detail: z.string(),
  floor: z.string(),
  hasElevator: z.boolean().optional(),
  truckAccess: z.enum(truckAccesses).optional(),
});
/** One end of a move, as far as it has been filled in. */
export type Stop = z.infer<typeof stopSchema>;

const lineSchema = z.object({
  catalogId: z.enum(catalogIds),
  qty: z.number(),
  note: z.string(),
  size: z.enum(itemSizeIds).optional(),
});
/** All of one catalog item. */
export type Line = z.infer<typeof lineSchema>;

export const moveDraftSchema = z.object({
  moveType: z.enum(moveTypes).optional(),
  origin: stopSchema,
  destination: stopSchema,
  moveDate: z.iso.date().optional(),
  timeSlot: z.enum(timeSlots),
  items: z.array(lineSchema),
  wants: z.array(z.enum(services)),
  photoUrls: z.array(z.string()),
  note: z.string().default(''),
  homeSize: z.string().default(''),
  /** The request that this draft was filled in from. */
  repostOf: z.string().optional(),
  /** The revision of the request that this draft changes, and what it held. */
  editOf: z.object({ revision: z.number(), body: z.string() }).optional(),
  /** The bodies that got no answer. They share one Idempotency-Key, so at most one was taken. */
  sent: z
    .object({
      key: z.string(),
      body: z.string(),
      earlier: z.array(z.string()).default([]),
      /** The requests listed before the first of them, which one of them may merely resemble. */
      older: z.array(z.string()).default([]),
    })
    .optional(),
  /** What the server refused, until the next edit. */
  refusal: z.object({ field: z.string(), code: z.string() }).optional(),
});
export type MoveDraft = z.infer<typeof moveDraftSchema>;

export const blankStop: Stop = { search: '', detail: '', floor: '' };

export const blankDraft: MoveDraft = {
  origin: blankStop,
  destination: blankStop,
  timeSlot: 'flexible',
  items: [],
  wants: [],
  photoUrls: [],
  note: '',
  homeSize: '',
};

function stopFrom(address: Address): Stop {
  const { label = '', detail = '', floor, hasElevator, truckAccess } = address;
  return {
    search: label,
    place: placeSchema.safeParse(address).data,
    detail,
    floor: floor < 0 ? `B${-floor}` : String(floor),
    hasElevator,
    truckAccess: truckAccess ?? undefined,
  };
}

/** A request may hold several lines for one item; the wizard has one, of the largest size. */
function oneLineEach(items: MoveRequest['items']): Line[] {
  return [...new Set(items.map((item) => item.catalogId))].map((catalogId) => {
    const lines = items.filter((item) => item.catalogId === catalogId);
    const notes = lines.map((line) => line.note).filter(Boolean);
    const sizes = catalog[catalogId].sizes?.filter((size) =>
      lines.some((line) => line.size === size),
    );
    return { catalogId, qty: itemCount(lines), note: notes.join(', '), size: sizes?.pop() };
  });
}

export function draftFrom(request: MoveRequest): MoveDraft {
  const { moveType, moveDate, timeSlot, wants, photoUrls } = request;
  return {
    moveType,
    origin: stopFrom(request.origin),
    destination: stopFrom(request.destination),
    moveDate,
    timeSlot,
    items: oneLineEach(request.items),
    wants,
    photoUrls,
    note: request.note ?? '',
    homeSize: String(request.homeSizePyeong ?? ''),
  };
}

/** An earlier request, ready to post again. A date that is no longer possible is left out. */
export function repostDraftFrom(request: MoveRequest, now: Instant): MoveDraft {
  const { id, moveDate } = request;
  return {
    ...draftFrom(request),
    repostOf: id,
    moveDate: moveDateProblem(moveDate, now) ? undefined : moveDate,
  };
}

/** Adds, replaces or, at a quantity of 0, removes an item's line. */
export function withItem(items: Line[], item: Line): Line[] {
  const at = items.findIndex((line) => line.catalogId === item.catalogId);
  const lines = at < 0 ? [...items, item] : items.map((line, i) => (i === at ? item : line));
  return lines.filter((line) => line.qty > 0);
}
