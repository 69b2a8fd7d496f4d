import type { Place, Point, Region } from '@moving-quotes/core';
import { parseAddress } from './address';
import type { District } from './districts';
import { locate } from './shapes';

const MAX_RESULTS = 20;

function placeIn({ region, fullName }: District, { lat, lon }: Point, street = ''): Place {
  return {
    label: `${fullName} ${street}`.trim(),
    lat,
    lon,
    region: region.code,
    regionName: region.name,
    regionNameEn: region.nameEn,
  };
}

/** Best first. The data stops at districts, so the street is kept as text and does not move the pin. */
export function searchPlaces(query: string): Place[] {
  const { districts, street } = parseAddress(query);
  return districts.slice(0, MAX_RESULTS).map((each) => placeIn(each, each.center, street));
}

export function placeAt(point: Point): Place | undefined {
  const district = locate(point);
  return district && placeIn(district, point);
}

export function districtAt(point: Point): Region | undefined {
  return locate(point)?.region;
}
