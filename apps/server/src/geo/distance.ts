import type { Distance, Point } from '@moving-quotes/core';
import { distance } from '@turf/distance';
import { z } from 'zod';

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

/** By road when OSRM gives a route, else estimated. Only two pins on one point are 0 km apart. */
export async function measureDistance(
  from: Point,
  to: Point,
  osrmUrl: string | undefined,
): Promise<Distance> {
  if (from.lat === to.lat && from.lon === to.lon) return { distanceKm: 0, approx: true };
  const byRoad = osrmUrl ? await roadKm(from, to, osrmUrl) : undefined;
  const km = byRoad ?? distance([from.lon, from.lat], [to.lon, to.lat]) * DETOUR_FACTOR;
  return {
    distanceKm: Math.max(SHORTEST_KM, Math.round(km * 10) / 10),
    approx: byRoad === undefined,
  };
}
