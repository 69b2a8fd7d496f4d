// Node reads one JSON value several times faster than as many separate fields. Each part of it
// still passes through its column's own decoder.
import { isNotNull, sql, type Column, type InferColumnsDataTypes, type SQL } from 'drizzle-orm';

export interface Shape {
  [name: string]: Column | Shape;
}

type Unpacked<Parts extends Shape> = {
  [Name in keyof Parts]: Parts[Name] extends Column
    ? InferColumnsDataTypes<{ value: Parts[Name] }>['value']
    : Parts[Name] extends Shape
      ? Unpacked<Parts[Name]>
      : never;
};

function isColumn(part: Column | Shape): part is Column {
  return 'mapFromDriverValue' in part;
}

function pack(shape: Shape): SQL {
  const parts = Object.values(shape).map((part) => (isColumn(part) ? part : pack(part)));
  return sql`json_build_array(${sql.join(parts, sql`, `)})`;
}

function unpacker<Parts extends Shape>(shape: Parts): (values: unknown) => Unpacked<Parts> {
  const parts = Object.entries(shape).map(([name, part]) => ({
    name,
    decode: isColumn(part) ? part.mapFromDriverValue.bind(part) : unpacker(part),
  }));
  return (values) => {
    const record: Record<string, unknown> = {};
    parts.forEach(({ name, decode }, index) => {
      const value = (values as unknown[])[index];
      record[name] = value === null ? null : decode(value);
    });
    return record as Unpacked<Parts>;
  };
}

export function packed<Parts extends Shape>(shape: Parts): SQL<Unpacked<Parts>> {
  return pack(shape).mapWith(unpacker(shape));
}

/** For a left-joined table: null where it has no row, and so no `id`. */
export function packedIfJoined<Parts extends Shape>(
  id: Column,
  shape: Parts,
): SQL<Unpacked<Parts> | null> {
  // Nested, since drizzle drops the table's name from a selection's own columns.
  return sql`case when ${isNotNull(id)} then ${pack(shape)} end`.mapWith(unpacker(shape));
}

/** A subquery for all the rows of `source`, which is SQL from after `from` on. */
export function packedRows<Parts extends Shape>(shape: Parts, source: SQL): SQL<Unpacked<Parts>[]> {
  const unpack = unpacker(shape);
  return sql`array_to_json(array(select ${pack(shape)} from ${source}))`.mapWith(
    (rows: unknown[]) => rows.map(unpack),
  );
}
