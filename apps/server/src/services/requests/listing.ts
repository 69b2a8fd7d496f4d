import { catalog, type Address, type MoveRequest, type RequestStatus } from '@moving-quotes/core';
import { getTableColumns } from 'drizzle-orm';
import { requests, type Access, type Ends, type Street } from '../../db/schema';
import { findRegion } from '../../geo';
import { iso } from '../wire-time';

const {
  customerId,
  streets,
  chosenPartnerId,
  completedAt,
  idempotencyKey,
  bodyHash,
  ...publicColumns
} = getTableColumns(requests);

/** The columns that lead to no person. */
export const listingColumns = publicColumns;
export type Listing = Pick<typeof requests.$inferSelect, keyof typeof listingColumns>;

/** How much of a request a reader gets beyond its districts, floors, items and date. */
interface Disclosure {
  streets?: Ends<Street> | null;
  showsPhotos: boolean;
  showNote(note: string): string;
}

function addressView(region: string, access: Access, street: Street | undefined): Address {
  const { name: regionName = region, nameEn: regionNameEn = region } = findRegion(region) ?? {};
  return {
    region,
    regionName,
    regionNameEn,
    floor: access.floor,
    hasElevator: access.hasElevator,
    ...street,
  };
}

export function listingView(
  request: Listing,
  status: RequestStatus,
  disclosure: Disclosure,
): Omit<MoveRequest, 'actions'> {
  const { move } = request;
  return {
    id: request.id,
    status,
    moveType: request.moveType,
    origin: addressView(request.originRegion, move.origin, disclosure.streets?.origin),
    destination: addressView(
      request.destinationRegion,
      move.destination,
      disclosure.streets?.destination,
    ),
    distanceKm: request.distanceKm,
    approx: request.approx,
    moveDate: request.moveDate,
    timeSlot: move.timeSlot,
    items: move.items.map(({ catalogId, qty, note }) => ({
      catalogId,
      name: catalog[catalogId].ko,
      qty,
      note: disclosure.showNote(note),
    })),
    photoUrls: disclosure.showsPhotos ? move.photoUrls : [],
    wants: move.wants,
    quoteDeadline: iso(request.quoteDeadline),
    quoteCount: request.quoteCount,
    chosenQuoteId: request.chosenQuoteId,
    createdAt: iso(request.createdAt),
  };
}
