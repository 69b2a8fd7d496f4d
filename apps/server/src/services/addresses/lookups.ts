import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { listArg, prepared } from '../../db/hot-statements';
import { addresses, addressImports, addressNames, type NameKind } from '../../db/schema';
import type { GridPoint } from '../../geo/grid';
import type { ImportedPlace } from '../../geo/imported-places';
import { MAX_RESULTS } from '../../geo/places';

export interface FoundName extends ImportedPlace {
  kind: NameKind;
  key: string;
}

/** Asks for the first few names of one kind whose keys lie in a range. */
export interface Probe {
  kind: NameKind;
  from: string;
  to: string;
  limit: number;
}

/** A house farther away than this is not where the customer stands. */
const NEARBY_METRES = 300;
/** Most districts have a 중앙로, and the number may be on any of them. */
const EVERY_DISTRICT = 300;
const NUMBERS_A_ROAD = 6;

const arg = sql.placeholder;
/** Written into the statement, where the planner can see it. */
const literal = (value: number): SQL => sql.raw(String(value));
const texts = (name: string): SQL => listArg(name, addresses.province);

const PLACE_FIELDS = sql`'district', district, 'districtName', district_name,
  'neighbourhood', neighbourhood, 'road', road, 'underground', underground, 'number', number,
  'building', building, 'postcode', postcode, 'x', location[0], 'y', location[1]`;

/** A prepared search that ends at once without an import, and so never scans a first one's rows. */
function lookup<Row extends ImportedPlace>(
  name: string,
  rows: SQL,
  fields = PLACE_FIELDS,
): (db: Db, args: Record<string, unknown>) => Promise<Row[]> {
  const statementOn = prepared((db) =>
    db
      .select({ row: sql<Row>`json_build_object(${fields})` })
      .from(sql`(${rows}) as found`)
      .where(sql`exists (select from ${addressImports})`)
      .prepare(name),
  );
  return async (db, args) => (await statementOn(db).execute(args)).map(({ row }) => row);
}

const PROBES = sql`unnest(${texts('kinds')}, ${texts('lows')}, ${texts('highs')},
  ${listArg('limits', addressImports.addresses)}) as probe (wanted, low, high, most)`;
const NAMES_ANYWHERE = sql`select name.* from ${PROBES}, lateral (
  select * from ${addressNames} where kind = wanted and key between low and high
  order by key, district limit most) as name`;
const NAMES_IN_DISTRICTS = sql`select name.*
  from ${PROBES}, unnest(${texts('districts')}) as scope (code), lateral (
    select * from ${addressNames} where district = code and kind = wanted and key between low and high
    order by key limit most) as name`;

/** A lookup that starts from names, in the given districts or else in the whole country. */
function lookupByName<Row extends ImportedPlace>(
  name: string,
  rowsFrom: (names: SQL) => SQL,
  fields?: SQL,
): (db: Db, districts: string[], probes: Probe[], args?: object) => Promise<Row[]> {
  const anywhere = lookup<Row>(`${name}_anywhere`, rowsFrom(NAMES_ANYWHERE), fields);
  const inDistricts = lookup<Row>(`${name}_in_districts`, rowsFrom(NAMES_IN_DISTRICTS), fields);
  return (db, districts, probes, args) =>
    (districts.length > 0 ? inDistricts : anywhere)(db, {
      ...args,
      districts,
      kinds: probes.map(({ kind }) => kind),
      lows: probes.map(({ from }) => from),
      highs: probes.map(({ to }) => to),
      limits: probes.map(({ limit }) => limit),
    });
}

/** Each probe's limit holds for each district, or for the whole country when none is given. */
export const findNames = lookupByName<FoundName>(
  'address_names',
  (names) => names,
  sql`${PLACE_FIELDS}, 'kind', kind, 'key', key`,
);

const numbersOnRoads = lookupByName(
  'addresses_on_roads',
  (roads) => sql`select address.* from (${roads}) as street, lateral (
      select * from ${addresses}
      where district = street.district and road = street.road
        and number between ${arg('from')} and ${arg('to')}
      order by number limit ${literal(NUMBERS_A_ROAD)}) as address
    limit ${literal(MAX_RESULTS)}`,
);

/** The first few addresses whose numbers lie in a range of text, on each road with this key. */
export function findNumbers(
  db: Db,
  districts: string[],
  key: string,
  range: { from: string; to: string },
): Promise<ImportedPlace[]> {
  const roads: Probe = { kind: 'road', from: key, to: key, limit: EVERY_DISTRICT };
  return numbersOnRoads(db, districts, [roads], range);
}

const withPostcode = lookup(
  'addresses_with_postcode',
  sql`select * from ${addresses} where postcode = ${arg('postcode')}
    order by building = '', road, length(number), number limit ${literal(MAX_RESULTS)}`,
);

/** Named buildings come first, since a postcode holds more addresses than a list can. */
export function findByPostcode(db: Db, postcode: string): Promise<ImportedPlace[]> {
  return withPostcode(db, { postcode });
}

const HERE = sql`point(${arg('x')}, ${arg('y')})`;

const nearest = lookup(
  'address_nearest',
  sql`select * from ${addresses} where location <@ circle(${HERE}, ${literal(NEARBY_METRES)})
    order by location <-> ${HERE} limit 1`,
);

export async function findNearest(db: Db, { x, y }: GridPoint): Promise<ImportedPlace | undefined> {
  return (await nearest(db, { x, y }))[0];
}
