import type { Instant } from '@moving-quotes/core';
import { bigint, customType, uuid } from 'drizzle-orm/pg-core';

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: (value) => new Date(value).toISOString(),
  fromDriver: (text) => Date.parse(text),
});

export const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (value) => Buffer.from(value.buffer, value.byteOffset, value.byteLength),
});

export const idColumn = { id: uuid().primaryKey().defaultRandom() };

/** The order of arrival. Lists page by it, since two rows can share an instant. */
export const seqColumn = {
  seq: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
};
