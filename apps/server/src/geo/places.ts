import type { Place, Point, Region } from '@moving-quotes/core';
import { parseAddress, type ParsedAddress } from './address';
import type { District } from './districts';
import { isDistrictCenter, locate, locateNamed } from './shapes';

export const MAX_RESULTS = 20;
/** With a street but no district, a province's districts are offered only when they are this few. */
const FEW_DISTRICTS = 6;

export function placeIn({ region }: District, { lat, lon }: Point, label: string): Place {
  return {
    label,
    lat,
    lon,
    region: region.code,
    regionName: region.name,
    regionNameEn: region.nameEn,
    kind: 'area',
    atDistrictCenter: isDistrictCenter({ lat, lon }),
  };
}

/** What the boundary data alone can say: the street is kept as text and does not move the pin. */
export function placesAsTyped({ districts, provincial, street }: ParsedAddress): Place[] {
  if (provincial && street && districts.length > FEW_DISTRICTS) return [];
  // 제물포구 lies in two polygons.
  const distinct = districts.filter(({ fullName }, at) => fullName !== districts[at - 1]?.fullName);
  return distinct.slice(0, MAX_RESULTS).map((district) => ({
    ...placeIn(district, district.center, `${district.fullName} ${street}`.trim()),
    kind: street ? 'typed' : 'area',
  }));
}

export function placeAt(point: Point): Place | undefined {
  const district = locate(point);
  return district && placeIn(district, point, district.fullName);
}

/** The region that holds an address's point, under the name that its label uses: 인천 검단구. */
export function districtOfAddress(address: Point & { label: string }): Region | undefined {
  return locateNamed(address, parseAddress(address.label).districts)?.region;
}
