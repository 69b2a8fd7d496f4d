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

export function boxHolds(box: Box, { lat, lon }: Point): boolean {
  return lon >= box.west && lon <= box.east && lat >= box.south && lat <= box.north;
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
