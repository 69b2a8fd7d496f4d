import type { Place, Point } from '@moving-quotes/core';

import { blankStop, type Stop } from '@/hooks/wizard/moveDraft';
import type { Fix, LocationFailure } from '@/services/location';
import type { ErrorCode } from '@/utils/apiError';

/** What the customer should know about the last attempt to place the pin. */
export type PinNews =
  | { kind: LocationFailure | 'nearestAddress' | 'needsStreet' | 'pinned' | 'sameDistrict' }
  /** The address stays; `place` is offered in its stead. */
  | { kind: 'standsElsewhere' | 'tappedElsewhere'; place: Place }
  | { kind: 'failed'; code: ErrorCode };

export type Outcome = { stop: Stop; news?: PinNews };

export function hasStreet(place: Place): boolean {
  return place.kind !== 'area';
}

/** Whether the point is the place's own. One that does not say is not taken to be. */
export function isPinned(place: Place): boolean {
  return place.atDistrictCenter === false;
}

function pinnedAt(place: Place, { lat, lon }: Point): Place {
  return { ...place, lat, lon, atDistrictCenter: false };
}

function searchFor(place: Place): string {
  return hasStreet(place) ? place.label : `${place.label} `;
}

/** Another address has another unit, floor, elevator and parking, so those are asked again. */
export function withPlace(stop: Stop, chosen: Place): Stop {
  const { place } = stop;
  const addsStreet = place && !hasStreet(place) && place.region === chosen.region;
  const isSameHome = place && (addsStreet || place.label === chosen.label);
  const kept = isSameHome ? stop : blankStop;
  // The device's or the customer's own pin is better than the district's centre.
  const keepsPin = isSameHome && isPinned(place) && !isPinned(chosen);
  return {
    ...kept,
    place: keepsPin ? pinnedAt(chosen, place) : chosen,
    search: searchFor(chosen),
    detail: chosen.unit ?? kept.detail,
  };
}

/** After a tap on the street map, where the server found `here`. */
export function withTap(stop: Stop, point: Point, here: Place): Outcome {
  const { place } = stop;
  return place?.region === here.region
    ? { stop: { ...stop, place: pinnedAt(place, point) } }
    : { stop, news: { kind: 'tappedElsewhere', place: here } };
}

/** A rough fix tells the district and no more, whatever address lies nearest to it. */
function knownFrom(fix: Fix, here: Place): Place {
  if (fix.isPrecise) return here;
  const { lat, lon, region, regionName, regionNameEn } = here;
  return { lat, lon, region, regionName, regionNameEn, label: regionName, kind: 'area' };
}

/** After "Use my location", where the server found `here`. A street is never replaced unasked. */
export function withFix(stop: Stop, fix: Fix, found: Place): Outcome {
  const here = knownFrom(fix, found);
  const { place } = stop;
  if (place && hasStreet(place)) {
    if (place.region !== here.region || (hasStreet(here) && here.label !== place.label)) {
      return { stop, news: { kind: 'standsElsewhere', place: here } };
    }
    if (isPinned(place) || !fix.isPrecise) return { stop, news: { kind: 'sameDistrict' } };
    return { stop: { ...stop, place: pinnedAt(place, fix) }, news: { kind: 'pinned' } };
  }

  const located = withPlace(stop, here);
  if (hasStreet(here)) return { stop: located, news: { kind: 'nearestAddress' } };
  // A street that was typed but found nothing may only have lacked its district.
  const typed = stop.search.replace(place?.label ?? '', '').trim();
  const namesDistrict = typed.includes(here.label.split(' ').at(-1) ?? '');
  const search = namesDistrict ? typed : located.search + typed;
  return { stop: { ...located, place: here, search }, news: { kind: 'needsStreet' } };
}
