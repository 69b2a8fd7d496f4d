import type { Point } from '@moving-quotes/core';
import { districts, type District } from './districts';
import { toGrid, type GridPoint } from './grid';
import { districtCenteredAt, polygonsOf } from './shapes';

const BEARINGS = 32;
/** Covers a line that falls between two bearings, and the grid's own distortion. */
const MARGIN = 1.005;
/** 제물포구 joins 동구 to the part of 중구 that lies east of 영종도, and is pinned at 동구's centre. */
const JEMULPO = { pinnedIn: '28140', alsoIn: '28110', west: 126.59 };

/** The stretch, in kilometres, that a shape covers along each bearing. */
type Extent = { from: number; to: number }[];

const extents = new Map<District, Extent>();

function extentOf(points: GridPoint[]): Extent {
  return Array.from({ length: BEARINGS }, (_, index) => {
    const angle = (Math.PI * index) / BEARINGS;
    const [east, north] = [Math.cos(angle) / 1000, Math.sin(angle) / 1000];
    const along = points.map(({ x, y }) => x * east + y * north);
    return { from: Math.min(...along), to: Math.max(...along) };
  });
}

function cornersOf(district: District): Point[] {
  return polygonsOf(district)
    .flat(2)
    .map(([lon, lat]) => ({ lat, lon }));
}

function areaOf(district: District): Point[] {
  if (district.region.code !== JEMULPO.pinnedIn) return cornersOf(district);
  const joined = districts.filter(({ region }) => region.code === JEMULPO.alsoIn);
  return [district, ...joined].flatMap(cornersOf).filter(({ lon }) => lon > JEMULPO.west);
}

/** Everywhere that a pin may stand for. */
function extentAround(pin: Point): Extent {
  const district = districtCenteredAt(pin);
  if (!district) return extentOf([toGrid(pin)]);
  const extent = extents.get(district) ?? extentOf(areaOf(district).map(toGrid));
  extents.set(district, extent);
  return extent;
}

/**
 * Bounds on the straight line between the places that two pins stand for. Comparing their extents
 * along a few bearings gives the distance between their hulls, without pairing up every corner.
 */
export function separation(a: Point, b: Point): { nearestKm: number; farthestKm: number } {
  const theirs = extentAround(b);
  let [nearest, farthest] = [0, 0];
  for (const [index, ours] of extentAround(a).entries()) {
    const { from, to } = theirs[index] ?? ours;
    nearest = Math.max(nearest, from - ours.to, ours.from - to);
    farthest = Math.max(farthest, to - ours.from, ours.to - from);
  }
  return { nearestKm: nearest / MARGIN, farthestKm: farthest * MARGIN };
}
