import type { Outline, Point } from '@moving-quotes/core';

/** The share of the square that the district fills. */
const FILL = 0.8;

type Pixel = { x: number; y: number };

type Projection = {
  toPixel: (point: Point) => Pixel;
  toPath: (outline: Outline) => string;
};

function rangeOf(values: number[]): { middle: number; span: number } {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return { middle: (low + high) / 2, span: high - low };
}

/** Centres a district in a square. At this size the earth is flat, with narrower degrees east-west. */
export function fitDistrict({ rings }: Outline, side: number): Projection {
  const corners = rings.flat();
  const lons = rangeOf(corners.map(([lon]) => lon));
  const lats = rangeOf(corners.map(([, lat]) => lat));
  const narrowing = Math.cos((lats.middle * Math.PI) / 180);
  const perLat = (FILL * side) / Math.max(lats.span, lons.span * narrowing);
  const perLon = perLat * narrowing;

  function toPixel({ lat, lon }: Point): Pixel {
    return {
      x: side / 2 + (lon - lons.middle) * perLon,
      y: side / 2 - (lat - lats.middle) * perLat,
    };
  }

  function ringPath(ring: Outline['rings'][number]): string {
    const pixels = ring.map(([lon, lat]) => toPixel({ lat, lon }));
    return `M${pixels.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
  }

  return {
    toPixel,
    toPath: (outline) => outline.rings.map(ringPath).join(''),
  };
}
