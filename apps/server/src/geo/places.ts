import type { Place, Point, Region } from '@moving-quotes/core';
import { parseAddress } from './address';
import type { District } from './districts';
import { locate } from './shapes';

const MAX_RESULTS = 20;
/** With a street but no district, a province's districts are offered only when they are this few. */
const FEW_DISTRICTS = 6;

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
  const { districts, provincial, street } = parseAddress(query);
  if (provincial && street && districts.length > FEW_DISTRICTS) return [];
  return districts.slice(0, MAX_RESULTS).map((each) => placeIn(each, each.center, street));
}

export function placeAt(point: Point): Place | undefined {
  const district = locate(point);
  return district && placeIn(district, point);
}

/** The region that holds an address's point, under the name that its label uses: 인천 검단구. */
export function districtOfAddress(address: Point & { label: string }): Region | undefined {
  const district = locate(address);
  if (!district) return undefined;
  const isSame = ({ region }: District): boolean => region.code === district.region.code;
  return (parseAddress(address.label).districts.find(isSame) ?? district).region;
}

export function districtAt(point: Point): Region | undefined {
  return locate(point)?.region;
}
