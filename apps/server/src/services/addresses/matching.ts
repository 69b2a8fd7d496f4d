import type { Db } from '../../db/database';
import { nameKinds, type NameKind } from '../../db/schema';
import type { ImportedPlace } from '../../geo/imported-places';
import { MAX_RESULTS } from '../../geo/places';
import { KEY_END, searchKey } from '../../geo/search-key';
import { cutsOf, readHouseNumber, unitIn, type Cut } from '../../geo/street-text';
import { findNames, findNumbers, type FoundName, type Probe } from './lookups';

/** What the imported data has for some text. */
export interface Matches {
  /** Places that the text names in full. */
  exact: ImportedPlace[];
  /** Places that the text may be on its way to naming. */
  completions: ImportedPlace[];
  /** The roads or neighbourhoods that the text starts with, which tell its district. */
  within: ImportedPlace[];
  unit?: string;
}

/** A name that starts the text, and the places that bear it. */
type LeadingName = Cut & { places: FoundName[] };

const NO_MATCHES: Matches = { exact: [], completions: [], within: [] };

/** Dozens of districts have a 중앙동. */
const NAMESAKE_NEIGHBOURHOODS = 50;
/** Enough of one district's namesakes to find the one in the typed neighbourhood. */
const NAMES_IN_SCOPE = 2 * MAX_RESULTS;
/** Longer numbers are suggested on this many roads at most; on more they would crowd out the rest. */
const FEW_ROADS = 3;
const WORTH_COMPLETING = /[가-힣a-z].|.[가-힣a-z]/i;

function probesFor(text: string, districts: string[], kinds: readonly NameKind[]): Probe[] {
  const limit = districts.length > 0 ? Math.ceil(NAMES_IN_SCOPE / districts.length) : MAX_RESULTS;
  const whole = searchKey(text);
  return kinds.flatMap((kind) => [
    ...(whole && WORTH_COMPLETING.test(text)
      ? [{ kind, from: whole, to: whole + KEY_END, limit }]
      : []),
    ...cutsOf(text, kind).map(({ key }) => ({
      kind,
      from: key,
      to: key,
      limit: kind === 'neighbourhood' ? NAMESAKE_NEIGHBOURHOODS : limit,
    })),
  ]);
}

/** The longest name of a kind that the text starts with. */
function leadingName(text: string, kind: NameKind, names: FoundName[]): LeadingName | undefined {
  return cutsOf(text, kind)
    .map((cut) => ({
      ...cut,
      places: names.filter((name) => name.kind === kind && name.key === cut.key),
    }))
    .find(({ places }) => places.length > 0);
}

function putFirst<Item>(items: Item[], isWanted: (item: Item) => boolean): Item[] {
  return items.toSorted((a, b) => Number(isWanted(b)) - Number(isWanted(a)));
}

async function matchOnRoads(db: Db, districts: string[], road: LeadingName): Promise<Matches> {
  const { key, places: roads } = road;
  const typed = readHouseNumber(road.rest);
  if (!typed) return { ...NO_MATCHES, within: roads };

  const { number, underground, rest } = typed;
  const mayGoOn = /^-?$/.test(rest) && roads.length <= FEW_ROADS;
  const to = mayGoOn ? number + KEY_END : number;
  const found = await findNumbers(db, districts, key, { from: number, to });
  return {
    exact: putFirst(
      found.filter((address) => address.number === number),
      (address) => address.underground === underground,
    ),
    completions: found.filter((address) => address.number !== number),
    within: roads,
    unit: unitIn(rest),
  };
}

async function matchInNeighbourhoods(
  db: Db,
  areas: ImportedPlace[],
  text: string,
): Promise<Matches> {
  const districts = [...new Set(areas.map(({ district }) => district))];
  const { exact, completions, within, unit } = await match(db, districts, text, [
    'road',
    'building',
  ]);
  // The rest of the district stays, since people mistake one 동 for the next.
  const isInside = (place: ImportedPlace): boolean =>
    areas.some(({ neighbourhood }) => neighbourhood === place.neighbourhood);
  return {
    exact: putFirst(exact, isInside),
    completions: putFirst(completions, isInside),
    within: within.length > 0 ? within : areas,
    unit,
  };
}

/** Reads on from the road, neighbourhood or building that the text starts with. */
async function matchAfterName(
  db: Db,
  districts: string[],
  text: string,
  names: FoundName[],
): Promise<Matches> {
  const [neighbourhood, road, building] = nameKinds.map((kind) => leadingName(text, kind, names));
  const length = (name: Cut | undefined): number => name?.key.length ?? 0;
  // Some buildings are registered under the name of their road or neighbourhood.
  if (building && length(building) > Math.max(length(road), length(neighbourhood))) {
    return { ...NO_MATCHES, exact: building.places, unit: unitIn(building.rest) };
  }
  if (road && length(road) > length(neighbourhood)) return matchOnRoads(db, districts, road);
  return neighbourhood
    ? matchInNeighbourhoods(db, neighbourhood.places, neighbourhood.rest)
    : NO_MATCHES;
}

/** Looks for text that names no district, in the given districts or else everywhere. */
export async function match(
  db: Db,
  districts: string[],
  text: string,
  kinds: readonly NameKind[] = nameKinds,
): Promise<Matches> {
  const probes = probesFor(text, districts, kinds);
  if (probes.length === 0) return NO_MATCHES;

  const names = await findNames(db, districts, probes);
  const whole = searchKey(text);
  const further = await matchAfterName(db, districts, text, names);
  return {
    ...further,
    exact: [...names.filter(({ key }) => key === whole), ...further.exact],
    completions: [
      ...further.completions,
      ...names.filter(({ key }) => key !== whole && key.startsWith(whole)),
    ],
  };
}
