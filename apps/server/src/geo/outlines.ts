import type { Outline } from '@moving-quotes/core';
import simplify from 'simplify-js';
import { districts, type Box, type District } from './districts';
import { romanizeUnit } from './romanize';
import { boxHolds, polygonsOf, type Ring } from './shapes';

/** The view's side over the district's longer side. */
const VIEW_SCALE = 1.3;
/** Detail finer than the view's side over this is about a pixel on a phone, and is dropped. */
const VIEW_RESOLUTION = 400;
/** Three corners, and the first again to close the ring. */
const SMALLEST_RING = 4;

const cache = new Map<District, Outline[]>();

function viewAround({ west, south, east, north }: Box): Box {
  const reach = (Math.max(east - west, north - south) * VIEW_SCALE) / 2;
  const lon = (west + east) / 2;
  const lat = (south + north) / 2;
  return { west: lon - reach, south: lat - reach, east: lon + reach, north: lat + reach };
}

function overlap(a: Box, b: Box): boolean {
  return a.west <= b.east && b.west <= a.east && a.south <= b.north && b.south <= a.north;
}

/** An island smaller than the tolerance is simplified more gently, so that it never vanishes. */
function simplifyRing(ring: Ring, tolerance: number): Ring {
  const points = ring.map(([x, y]) => ({ x, y }));
  const kept = new Set<unknown>(simplify(points, tolerance, true));
  // Filtering shares the ring's own positions, which keeps the cache small.
  return kept.size >= Math.min(SMALLEST_RING, ring.length)
    ? ring.filter((_position, index) => kept.has(points[index]))
    : simplifyRing(ring, tolerance / 2);
}

function outlineIn(view: Box, district: District): Outline {
  const name = district.units.at(-1) ?? district.region.name;
  const rings = polygonsOf(district)
    .flat()
    .filter((ring) => ring.some(([lon, lat]) => boxHolds(view, { lat, lon })))
    .map((ring) => simplifyRing(ring, (view.east - view.west) / VIEW_RESOLUTION));
  const { region, center } = district;
  return { code: region.code, name, nameEn: romanizeUnit(name), center, rings };
}

function drawAround(district: District): Outline[] {
  const view = viewAround(district.box);
  const neighbours = districts.filter((other) => other !== district && overlap(view, other.box));
  return [district, ...neighbours]
    .map((each) => outlineIn(view, each))
    .filter(({ rings }) => rings.length > 0);
}

/** A district, then the neighbours in view around it. Empty when the code is no district's. */
export function outlinesAround(code: string): Outline[] {
  const district = districts.find(({ region }) => region.code === code);
  if (!district) return [];
  const outlines = cache.get(district) ?? drawAround(district);
  cache.set(district, outlines);
  return outlines;
}
