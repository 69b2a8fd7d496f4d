import type { Distance, Point } from '@moving-quotes/core';
import { distance } from '@turf/distance';
import { z } from 'zod';
import { islandAt } from './islands';
import { separation } from './separation';
import { isDistrictCenter } from './shapes';

const DETOUR_FACTOR = 1.3;
const SHORTEST_KM = 0.1;
const OSRM_TIMEOUT_MS = 2000;
/** Without a radius, OSRM snaps a pin to a road however far away and still answers Ok. */
const OSRM_QUERY = 'overview=false&generate_hints=false&radiuses=1000;1000';

const routeSchema = z.object({ distance: z.number().positive() });
const replySchema = z.object({
  code: z.literal('Ok'),
  routes: z.tuple([routeSchema], z.unknown()),
});

function straightKm(from: Point, to: Point): number {
  return distance([from.lon, from.lat], [to.lon, to.lat]);
}

async function roadKm(from: Point, to: Point, osrmUrl: string): Promise<number | undefined> {
  const path = `route/v1/driving/${from.lon},${from.lat};${to.lon},${to.lat}`;
  try {
    const response = await fetch(`${osrmUrl.replace(/\/+$/, '')}/${path}?${OSRM_QUERY}`, {
      signal: AbortSignal.timeout(OSRM_TIMEOUT_MS),
    });
    return replySchema.parse(await response.json()).routes[0].distance / 1000;
  } catch {
    return undefined;
  }
}

async function betweenPins(
  from: Point,
  to: Point,
  osrmUrl: string | undefined,
): Promise<Pick<Distance, 'distanceKm' | 'approx'>> {
  if (from.lat === to.lat && from.lon === to.lon) return { distanceKm: 0, approx: true };
  const byRoad = osrmUrl ? await roadKm(from, to, osrmUrl) : undefined;
  const km = byRoad ?? straightKm(from, to) * DETOUR_FACTOR;
  return {
    distanceKm: Math.max(SHORTEST_KM, Math.round(km * 10) / 10),
    approx: byRoad === undefined,
  };
}

/** No road is shorter than the straight line between the districts' nearest edges. */
function rangeAround(from: Point, to: Point, distanceKm: number): Distance['distanceRangeKm'] {
  if (!isDistrictCenter(from) && !isDistrictCenter(to)) return null;
  const { nearestKm, farthestKm } = separation(from, to);
  // A road that must go round a bay or a mountain does so from anywhere in the district.
  const extraDetourKm = Math.max(0, distanceKm - straightKm(from, to) * DETOUR_FACTOR);
  return [
    Math.floor(Math.min(nearestKm, distanceKm)),
    Math.ceil(farthestKm * DETOUR_FACTOR + extraDetourKm),
  ];
}

/**
 * By road when OSRM gives a route, else estimated. A pin at a district's centre stands for anywhere
 * in that district, so it brings a range.
 */
export async function measureDistance(
  from: Point,
  to: Point,
  osrmUrl: string | undefined,
): Promise<Distance> {
  const { distanceKm, approx } = await betweenPins(from, to, osrmUrl);
  return {
    distanceKm,
    approx,
    distanceRangeKm: rangeAround(from, to, distanceKm),
    crossesSea: islandAt(from) !== islandAt(to),
  };
}
