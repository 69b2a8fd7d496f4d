import {
  catalogIds,
  itemCount,
  moveDateProblem,
  moveTypes,
  placeSchema,
  services,
  timeSlots,
  type Address,
  type Instant,
  type MoveRequest,
  type NewItem,
} from '@moving-quotes/core';
import { z } from 'zod';

const stopSchema = z.object({
  /** What was last typed into the search. */
  search: z.string(),
  place: placeSchema.optional(),
  detail: z.string(),
  floor: z.string(),
  hasElevator: z.boolean().optional(),
});
/** One end of a move, as far as it has been filled in. */
export type Stop = z.infer<typeof stopSchema>;

export const moveDraftSchema = z.object({
  moveType: z.enum(moveTypes).optional(),
  origin: stopSchema,
  destination: stopSchema,
  moveDate: z.iso.date().optional(),
  timeSlot: z.enum(timeSlots),
  items: z.array(z.object({ catalogId: z.enum(catalogIds), qty: z.number(), note: z.string() })),
  wants: z.array(z.enum(services)),
  photoUrls: z.array(z.string()),
  /** The request that this draft was filled in from. */
  repostOf: z.string().optional(),
  /** The last body sent and its Idempotency-Key, so that a retry is harmless after a restart too. */
  sent: z.object({ body: z.string(), key: z.string() }).optional(),
  /** What the server refused, until the next edit. */
  refusal: z.object({ field: z.string(), code: z.string() }).optional(),
});
export type MoveDraft = z.infer<typeof moveDraftSchema>;

const blankStop: Stop = { search: '', detail: '', floor: '' };

export const blankDraft: MoveDraft = {
  origin: blankStop,
  destination: blankStop,
  timeSlot: 'flexible',
  items: [],
  wants: [],
  photoUrls: [],
};

function stopFrom(address: Address): Stop {
  const { label = '', detail = '', floor, hasElevator } = address;
  return {
    search: label,
    place: placeSchema.safeParse(address).data,
    detail,
    floor: floor < 0 ? `B${-floor}` : String(floor),
    hasElevator,
  };
}

/** A request may hold several lines for one item; the wizard has one. */
function oneLineEach(items: NewItem[]): NewItem[] {
  return [...new Set(items.map((item) => item.catalogId))].map((catalogId) => {
    const lines = items.filter((item) => item.catalogId === catalogId);
    const notes = lines.map((line) => line.note).filter(Boolean);
    return { catalogId, qty: itemCount(lines), note: notes.join(', ') };
  });
}

/** An earlier request, ready to post again. A date that is no longer possible is left out. */
export function draftFrom(request: MoveRequest, now: Instant): MoveDraft {
  const { id, moveType, moveDate, timeSlot, wants, photoUrls } = request;
  return {
    repostOf: id,
    moveType,
    origin: stopFrom(request.origin),
    destination: stopFrom(request.destination),
    moveDate: moveDateProblem(moveDate, now) ? undefined : moveDate,
    timeSlot,
    items: oneLineEach(request.items),
    wants,
    photoUrls,
  };
}

/** Adds, replaces or, at a quantity of 0, removes an item's line. */
export function withItem(items: NewItem[], item: NewItem): NewItem[] {
  const at = items.findIndex((line) => line.catalogId === item.catalogId);
  const lines = at < 0 ? [...items, item] : items.map((line, i) => (i === at ? item : line));
  return lines.filter((line) => line.qty > 0);
}
