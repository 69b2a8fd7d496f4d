import type { Place } from '@moving-quotes/core';
import { LRUCache } from 'lru-cache';
import { parseAddress } from './address';
import { districts, type District } from './districts';
import { fromGrid, type GridPoint } from './grid';
import { placeIn } from './places';
import { locateNamed } from './shapes';

/** An address from the government's files. A road or neighbourhood leaves the finer parts empty. */
export interface ImportedPlace extends GridPoint {
  district: string;
  districtName: string;
  /** The 법정동, 읍 or 면. */
  neighbourhood: string;
  road: string;
  underground: boolean;
  number: string;
  building: string;
  postcode: string;
}

const meanings = new LRUCache<string, District[]>({
  max: 1000,
  memoMethod: (districtName): District[] => parseAddress(districtName).districts,
});

/** The districts that a file's 시도 and 시군구 can mean. */
export function districtsCalled(districtName: string): District[] {
  return meanings.memo(districtName);
}

/** The district under which a place is searched, by the name that its file uses. */
export function districtOf({ district, districtName }: ImportedPlace): District | undefined {
  return [...districtsCalled(districtName), ...districts].find(
    ({ region }) => region.code === district,
  );
}

/** As on an envelope: an 읍 or 면 is part of a street address, and a 동 is not. */
function labelOf(place: ImportedPlace): string {
  const { districtName, neighbourhood, road, underground, number, building } = place;
  return [
    districtName,
    (!road || /[읍면]$/.test(neighbourhood)) && neighbourhood,
    road,
    underground && '지하',
    number,
    building && `(${building})`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** The region comes from the point, as it will when the address is posted. */
export function toPlace(imported: ImportedPlace, unit?: string): Place | undefined {
  const point = fromGrid(imported);
  const district =
    locateNamed(point, districtsCalled(imported.districtName)) ?? districtOf(imported);
  if (!district) return undefined;
  const place = placeIn(district, point, labelOf(imported));
  const { number, neighbourhood, postcode } = imported;
  return number ? { ...place, kind: 'address', neighbourhood, postcode, unit } : place;
}
