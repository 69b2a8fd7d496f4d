import type { Instant } from '@moving-quotes/core';
import type { Column } from 'drizzle-orm';
import { bigint, customType, uuid } from 'drizzle-orm/pg-core';

const INSTANT_TYPE = 'timestamp with time zone';

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => INSTANT_TYPE,
  toDriver: (value) => new Date(value).toISOString(),
  fromDriver: (text) => Date.parse(text),
});

export function isInstant(column: Column): boolean {
  return column.getSQLType() === INSTANT_TYPE;
}

export const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (value) => Buffer.from(value.buffer, value.byteOffset, value.byteLength),
});

export const idColumn = { id: uuid().primaryKey().defaultRandom() };

/** The order of arrival. Lists page by it, since two rows can share an instant. */
export const seqColumn = {
  seq: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
};
