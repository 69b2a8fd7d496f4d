import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Db } from '../../db/database';
import type { Entrance } from '../../geo/entrances';
import { searchKey } from '../../geo/search-key';

const keys = new LRUCache<string, string>({ max: 1000, memoMethod: searchKey });

/** Rows wait in a table of the transaction's own, where no search has to step over them. */
export async function createStaging(db: Db): Promise<void> {
  await db.execute(sql`
    create temporary table entrances (
      province text, district text collate "C", district_name text collate "C",
      neighbourhood text collate "C", ward text collate "C", road text collate "C",
      underground boolean, number text collate "C", building text collate "C", postcode text,
      x float8, y float8,
      neighbourhood_key text collate "C", ward_key text collate "C", road_key text collate "C",
      building_key text collate "C"
    ) on commit drop`);
}

export async function stage(db: Db, entrances: Entrance[]): Promise<void> {
  // Field by field, since spreading six million objects is slow.
  const rows = entrances.map((entrance) => ({
    province: entrance.province,
    district: entrance.district,
    district_name: entrance.districtName,
    neighbourhood: entrance.neighbourhood,
    ward: entrance.ward,
    road: entrance.road,
    underground: entrance.underground,
    number: entrance.number,
    building: entrance.building,
    postcode: entrance.postcode,
    x: entrance.x,
    y: entrance.y,
    neighbourhood_key: keys.memo(entrance.neighbourhood),
    ward_key: keys.memo(entrance.ward),
    road_key: keys.memo(entrance.road),
    building_key: keys.memo(entrance.building),
  }));
  await db.execute(sql`
    insert into entrances
    select * from json_populate_recordset(null::entrances, ${JSON.stringify(rows)}::text::json)`);
}

const COLUMNS = sql`province, district, district_name, neighbourhood, road, underground, number,
  building, postcode, location`;
const STAGED_COLUMNS = sql`province, district, district_name, neighbourhood, road, underground, number,
  building, postcode, point(x, y)`;
/** A building with several entrances has a row for each. Merged cities repeat a road's name. */
const SAME_ADDRESS = sql`district, road, number, underground, neighbourhood`;

/** Makes a province's addresses and names from its staged rows. */
export async function publishProvince(db: Db, province: string): Promise<void> {
  await db.execute(sql`
    with staged as materialized (select * from entrances where province = ${province}),
    streets as (
      insert into addresses (${COLUMNS})
      select distinct on (${SAME_ADDRESS}) ${STAGED_COLUMNS} from staged
      order by ${SAME_ADDRESS}, building = '', length(building)
      returning 1
    ),
    buildings as (
      insert into address_names (kind, key, ${COLUMNS})
      select distinct on (building_key, ${SAME_ADDRESS}) 'building', building_key, ${STAGED_COLUMNS}
      from staged where building_key ~ '[^0-9]'
    ),
    stretches as (
      select district, district_name, neighbourhood, neighbourhood_key, ward, ward_key, road,
        road_key, sum(x) as x, sum(y) as y, count(*) as entrances
      from staged group by 1, 2, 3, 4, 5, 6, 7, 8
    ),
    areas as (
      insert into address_names (kind, key, ${COLUMNS})
      select kind, key, ${province}, district, district_name, area.neighbourhood, area.road, false,
        '', '', '', point(sum(x) / sum(entrances), sum(y) / sum(entrances))
      from stretches, lateral (
        values ('road', road_key, '', road),
          ('neighbourhood', neighbourhood_key, neighbourhood, ''),
          ('neighbourhood', nullif(ward_key, neighbourhood_key), ward, '')
      ) as area (kind, key, neighbourhood, road)
      where key <> ''
      group by kind, key, district, district_name, area.neighbourhood, area.road
    )
    insert into address_imports (province, addresses) select ${province}, count(*) from streets`);
}
