import { customType, boolean, index, integer, pgTable, point, text } from 'drizzle-orm/pg-core';

/** Sorts by bytes whatever the database's own collation, so that a prefix is a range in an index. */
const bytewise = customType<{ data: string }>({ dataType: () => 'text collate "C"' });

export const nameKinds = ['neighbourhood', 'road', 'building'] as const;
export type NameKind = (typeof nameKinds)[number];

/** A road or a neighbourhood leaves the finer parts empty. */
const addressColumns = {
  /** The code of the province whose file it came in. */
  province: text().notNull(),
  /** The code of the district that it names. Near a border, its point may lie in the next. */
  district: bytewise().notNull(),
  /** The province and district, as the file writes them. */
  districtName: text().notNull(),
  neighbourhood: text().notNull(),
  road: bytewise().notNull(),
  underground: boolean().notNull(),
  /** 152, or 20-3. */
  number: bytewise().notNull(),
  building: text().notNull(),
  postcode: bytewise().notNull(),
  /** In metres, on the EPSG:5179 grid. */
  location: point({ mode: 'xy' }).notNull(),
};

/** One row for each street address in the imported files. */
export const addresses = pgTable('addresses', addressColumns, (table) => [
  index('addresses_street').on(table.district, table.road, table.number),
  index('addresses_postcode').on(table.postcode),
  index('addresses_location').using('gist', table.location),
]);

/** The names that a search starts from. */
export const addressNames = pgTable(
  'address_names',
  { ...addressColumns, kind: bytewise().$type<NameKind>().notNull(), key: bytewise().notNull() },
  (table) => [
    index('address_names_anywhere').on(table.kind, table.key, table.district),
    index('address_names_in_district').on(table.district, table.kind, table.key),
  ],
);

export const addressImports = pgTable('address_imports', {
  province: text().primaryKey(),
  addresses: integer().notNull(),
});
