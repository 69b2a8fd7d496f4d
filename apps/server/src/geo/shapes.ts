import polyline from '@mapbox/polyline';
import type { Point } from '@moving-quotes/core';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { districts, type Box, type District } from './districts';

export type Ring = [lon: number, lat: number][];

const decoded = new Map<District, Ring[][]>();

/** Decoded on first use, which keeps the start fast. */
export function polygonsOf(district: District): Ring[][] {
  const polygons =
    decoded.get(district) ??
    district.polygons.map((rings) => rings.map((ring) => polyline.decode(ring)));
  decoded.set(district, polygons);
  return polygons;
}

export function boxHolds(
  { west, south, east, north }: Box,
  { lat, lon }: Point,
  margin = 0,
): boolean {
  return (
    lon >= west - margin && lon <= east + margin && lat >= south - margin && lat <= north + margin
  );
}

/** Five decimals, as the centres are given. */
const SAME_POINT_DEGREES = 0.000005;

/** The district whose centre this is. A search puts the pin there when it knows nothing finer. */
export function districtCenteredAt({ lat, lon }: Point): District | undefined {
  return districts.find(
    ({ center }) =>
      Math.abs(center.lat - lat) < SAME_POINT_DEGREES &&
      Math.abs(center.lon - lon) < SAME_POINT_DEGREES,
  );
}

export function isDistrictCenter(point: Point): boolean {
  return districtCenteredAt(point) !== undefined;
}

export function locate(point: Point): District | undefined {
  return districts.find(
    (district) =>
      boxHolds(district.box, point) &&
      booleanPointInPolygon([point.lon, point.lat], {
        type: 'MultiPolygon',
        coordinates: polygonsOf(district),
      }),
  );
}

/** About 3 km. Piers and reclaimed land lie outside the boundary data's shoreline. */
const SHORE_DEGREES = 0.03;

export function isNear(district: District, point: Point): boolean {
  return boxHolds(district.box, point, SHORE_DEGREES);
}

/** The district that holds a point, as the address names it. Off the shore, the name decides. */
export function locateNamed(point: Point, named: District[]): District | undefined {
  const located = locate(point);
  if (!located) return named.find((district) => isNear(district, point));
  return named.find(({ region }) => region.code === located.region.code) ?? located;
}
