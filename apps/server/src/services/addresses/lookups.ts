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

const arg = sql.placeholder;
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
const NAME_FIELDS = sql`${PLACE_FIELDS}, 'kind', kind, 'key', key`;

const namesAnywhere = lookup<FoundName>(
  'address_names_anywhere',
  sql`select name.* from ${PROBES}, lateral (
    select * from ${addressNames} where kind = wanted and key between low and high
    order by key, district limit most) as name`,
  NAME_FIELDS,
);

const namesInDistricts = lookup<FoundName>(
  'address_names_in_districts',
  sql`select name.* from ${PROBES}, unnest(${texts('districts')}) as scope (code), lateral (
    select * from ${addressNames} where district = code and kind = wanted and key between low and high
    order by key limit most) as name`,
  NAME_FIELDS,
);

/** Each probe's limit holds for each district, or for the whole country when none is given. */
export function findNames(db: Db, districts: string[], probes: Probe[]): Promise<FoundName[]> {
  return (districts.length > 0 ? namesInDistricts : namesAnywhere)(db, {
    districts,
    kinds: probes.map(({ kind }) => kind),
    lows: probes.map(({ from }) => from),
    highs: probes.map(({ to }) => to),
    limits: probes.map(({ limit }) => limit),
  });
}

const MOST = sql.raw(String(MAX_RESULTS));

const numbersOnRoads = lookup(
  'addresses_on_roads',
  sql`select address.* from unnest(${texts('districts')}, ${texts('roads')}) as street (code, name),
    lateral (
      select * from ${addresses}
      where district = code and road = name and number between ${arg('from')} and ${arg('to')}
      order by number limit ${arg('each')}) as address
    limit ${MOST}`,
);

/** The first few addresses on each road whose numbers lie in a range of text. */
export function findNumbers(
  db: Db,
  roads: ImportedPlace[],
  range: { from: string; to: string; each: number },
): Promise<ImportedPlace[]> {
  return numbersOnRoads(db, {
    ...range,
    districts: roads.map(({ district }) => district),
    roads: roads.map(({ road }) => road),
  });
}

const withPostcode = lookup(
  'addresses_with_postcode',
  sql`select * from ${addresses} where postcode = ${arg('postcode')}
    order by building = '', road, length(number), number limit ${MOST}`,
);

/** Named buildings come first, since a postcode holds more addresses than a list can. */
export function findByPostcode(db: Db, postcode: string): Promise<ImportedPlace[]> {
  return withPostcode(db, { postcode });
}

const HERE = sql`point(${arg('x')}, ${arg('y')})`;

const nearest = lookup(
  'address_nearest',
  sql`select * from ${addresses} where location <@ circle(${HERE}, ${sql.raw(String(NEARBY_METRES))})
    order by location <-> ${HERE} limit 1`,
);

export async function findNearest(db: Db, { x, y }: GridPoint): Promise<ImportedPlace | undefined> {
  return (await nearest(db, { x, y }))[0];
}
