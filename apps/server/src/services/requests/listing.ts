import { catalog, maskPrivateDetails, type Address, type Listing } from '@moving-quotes/core';
import { findRegion, isDistrictCenter } from '../../geo';
import { showsPhotosAndNotes, type PartnerAccess } from '../access';
import { iso } from '../wire-time';
import type { RequestRecord } from './state';

type Level = Exclude<PartnerAccess, 'none'>;

const noteAt: Record<Level, (note: string) => string> = {
  outline: () => '',
  listing: maskPrivateDetails,
  contact: (note) => note,
};

function addressView(request: RequestRecord, end: 'origin' | 'destination', level: Level): Address {
  const region = request[`${end}Region`];
  const { name = region, nameEn = region } = findRegion(region) ?? {};
  const listed = request.move[end];
  const street = level === 'contact' ? request.streets?.[end] : undefined;
  return {
    region,
    regionName: name,
    regionNameEn: nameEn,
    ...listed,
    truckAccess: listed.truckAccess ?? null,
    ...(street && { ...street, atDistrictCenter: isDistrictCenter(street) }),
  };
}

/** What is to be moved, as far as this level of access shows it. The customer's is `contact`. */
export function listingView(request: RequestRecord, level: Level): Listing {
  const { move } = request;
  return {
    id: request.id,
    revision: request.revision,
    moveType: request.moveType,
    origin: addressView(request, 'origin', level),
    destination: addressView(request, 'destination', level),
    distanceKm: request.distanceKm,
    approx: request.approx,
    distanceRangeKm: request.distanceRangeKm,
    crossesSea: request.crossesSea,
    moveDate: request.moveDate,
    timeSlot: move.timeSlot,
    items: move.items.map(({ catalogId, qty, note, size = null }) => ({
      catalogId,
      name: catalog[catalogId].ko,
      qty,
      note: noteAt[level](note),
      size,
    })),
    photoUrls: showsPhotosAndNotes(level) ? move.photoUrls : [],
    wants: move.wants,
    note: noteAt[level](move.note ?? '') || null,
    homeSizePyeong: move.homeSizePyeong ?? null,
    quoteDeadline: iso(request.quoteDeadline),
    createdAt: iso(request.createdAt),
  };
}
