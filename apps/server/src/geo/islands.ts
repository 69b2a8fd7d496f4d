import type { Point } from '@moving-quotes/core';
import type { Box } from './districts';
import { boxHolds } from './shapes';

/**
 * The larger islands that no bridge reaches, a smaller one before any whose box holds it. The
 * boundary data has no bridges, so they cannot be worked out from it.
 */
const FERRY_ISLANDS: Record<string, Box> = {
  우도: { west: 126.938, south: 33.485, east: 126.98, north: 33.53 },
  제주도: { west: 126.1, south: 33.1, east: 127, north: 33.6 },
  추자도: { west: 126.2, south: 33.9, east: 126.45, north: 34.02 },
  울릉도: { west: 130.7, south: 37.4, east: 131, north: 37.6 },
  독도: { west: 131.8, south: 37.2, east: 131.9, north: 37.3 },
  백령도: { west: 124.55, south: 37.88, east: 124.8, north: 38 },
  대청도: { west: 124.6, south: 37.74, east: 124.8, north: 37.87 },
  연평도: { west: 125.6, south: 37.58, east: 125.8, north: 37.7 },
  '덕적도와 자월도': { west: 125.9, south: 37.08, east: 126.36, north: 37.3 },
  흑산도: { west: 125, south: 34, east: 125.6, north: 34.8 },
  '비금도와 도초도': { west: 125.8, south: 34.58, east: 126.01, north: 34.81 },
  '노화도와 보길도': { west: 126.48, south: 34.1, east: 126.7, north: 34.24 },
  청산도: { west: 126.83, south: 34.14, east: 126.94, north: 34.23 },
  거문도: { west: 127.2, south: 33.98, east: 127.4, north: 34.1 },
  금오도: { west: 127.68, south: 34.4, east: 127.84, north: 34.56 },
  욕지도: { west: 128.15, south: 34.58, east: 128.4, north: 34.7 },
};

/** Undefined on the mainland and whatever is joined to it by road. */
export function islandAt(point: Point): string | undefined {
  return Object.entries(FERRY_ISLANDS).find(([, box]) => boxHolds(box, point))?.[0];
}
