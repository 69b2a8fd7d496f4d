import type { Place, Point } from '@moving-quotes/core';
import type { Db } from '../../db/database';
import { parseAddress, type ParsedAddress } from '../../geo/address';
import { cleanAddress, lonePostcode } from '../../geo/address-text';
import { districts } from '../../geo/districts';
import { toGrid } from '../../geo/grid';
import { districtOf, toPlace, type ImportedPlace } from '../../geo/imported-places';
import { MAX_RESULTS, placeAt, placesAsTyped } from '../../geo/places';
import { isNear } from '../../geo/shapes';
import { fromLaterRoad } from '../../geo/street-text';
import { findByPostcode, findNearest } from './lookups';
import { match, type Matches } from './matching';

function toPlaces(imported: ImportedPlace[], unit?: string): Place[] {
  return imported.slice(0, MAX_RESULTS).flatMap((each) => toPlace(each, unit) ?? []);
}

function isEmpty({ exact, completions }: Matches): boolean {
  return exact.length + completions.length === 0;
}

async function matchAddress(db: Db, query: string, parsed: ParsedAddress): Promise<Matches> {
  const scope = parsed.districts.map(({ region }) => region.code);
  const road = fromLaterRoad(parsed.street);
  let matches = await match(db, scope, parsed.street);
  if (isEmpty(matches) && road) {
    const onRoad = await match(db, scope, road);
    if (onRoad.within.length > 0) matches = onRoad;
  }
  if (!isEmpty(matches) || scope.length === 0) return matches;

  // What read as a district may be the start of a name: 서초 그랑자이, 종로구보건소.
  const asName = await match(db, [], cleanAddress(query));
  return { ...asName, within: matches.within };
}

/** A known road or neighbourhood settles the district, even when the rest cannot be confirmed. */
function narrowed(parsed: ParsedAddress, within: ImportedPlace[]): ParsedAddress {
  if (within.length === 0) return parsed;
  return {
    ...parsed,
    provincial: false,
    districts: within.flatMap((area) => districtOf(area) ?? []),
  };
}

function rank(parsed: ParsedAddress, { exact, completions, within, unit }: Matches): Place[] {
  const found = [
    ...toPlaces(exact, unit),
    ...toPlaces(completions.slice(0, Math.max(0, MAX_RESULTS - exact.length))),
  ];
  const asTyped = placesAsTyped(narrowed(parsed, within));
  if (parsed.street === '') return [...asTyped, ...found];
  if (exact.length > 0) return found;
  // Number 15 is a whole address, so 152 must not pass for it.
  if (/\d$/.test(parsed.street)) return [...asTyped, ...found];
  return [...found.slice(0, MAX_RESULTS - Math.min(asTyped.length, MAX_RESULTS / 2)), ...asTyped];
}

/** Best first: what the imported data confirms, and otherwise the text as typed in its district. */
export async function searchAddresses(db: Db, query: string): Promise<Place[]> {
  const postcode = lonePostcode(query);
  if (postcode) return toPlaces(await findByPostcode(db, postcode));

  const parsed = parseAddress(query);
  const places = rank(parsed, await matchAddress(db, query, parsed));
  return places
    .filter(({ label }, index) => places.findIndex((other) => other.label === label) === index)
    .slice(0, MAX_RESULTS);
}

/** The nearest street address, or else the point itself under its district's name. */
export async function nearestPlace(db: Db, point: Point): Promise<Place | undefined> {
  // The grid has no coordinates for the far side of the earth.
  if (!districts.some((district) => isNear(district, point))) return undefined;
  const address = await findNearest(db, toGrid(point));
  return address ? toPlace(address) : placeAt(point);
}
