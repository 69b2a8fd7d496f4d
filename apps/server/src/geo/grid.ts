import type { Point } from '@moving-quotes/core';
import proj4 from 'proj4';

/** Metres east and north on Korea's unified grid, EPSG:5179, which the government's files use. */
export interface GridPoint {
  x: number;
  y: number;
}

const projection = proj4(
  '+proj=tmerc +lat_0=38 +lon_0=127.5 +k=0.9996 +x_0=1000000 +y_0=2000000 +ellps=GRS80 +units=m',
);

export function toGrid({ lat, lon }: Point): GridPoint {
  const { x, y } = projection.forward({ x: lon, y: lat });
  return { x, y };
}

/** To six decimals, which is about 10 cm. */
export function fromGrid({ x, y }: GridPoint): Point {
  const { x: lon, y: lat } = projection.inverse({ x, y });
  return { lat: Math.round(lat * 1e6) / 1e6, lon: Math.round(lon * 1e6) / 1e6 };
}
