import DataLoader from 'dataloader';
import { sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import type { Db } from './database';

/**
 * Builds a hot statement once for each handle. One prepared on the pool would run outside any
 * transaction, so each connection gets its own.
 */
export function prepared<Statement>(build: (db: Db) => Statement): (db: Db) => Statement {
  const statements = new WeakMap<Db, Statement>();
  return (db) => {
    const statement = statements.get(db) ?? build(db);
    statements.set(db, statement);
    return statement;
  };
}

/** A prepared statement's argument, encoded as its column encodes values. */
export function arg(name: string, column: Column): SQL {
  const mapToDriverValue = (value: unknown): unknown =>
    value === null ? null : column.mapToDriverValue(value);
  return sql`${sql.param(sql.placeholder(name), { mapToDriverValue })}`;
}

/** The subquery hides the argument's value, for which PostgreSQL would plan every call anew. */
function hidden(value: SQL | Placeholder, sqlType: string): SQL {
  const type = sql.raw(sqlType);
  return sql`(select ${value}::${type})::${type}`;
}

export function hiddenArg(name: string, column: Column): SQL {
  return hidden(arg(name, column), column.getSQLType());
}

export function listArg(name: string, column: Column): SQL {
  return hidden(sql.placeholder(name), `${column.getSQLType()}[]`);
}

/**
 * Makes the lookups of one turn of the event loop share a statement, which gets their `keys` and
 * tags each row with its `key`. Nothing is cached: every lookup is read after it was asked for.
 */
export function batched<Row extends { key: string }>(
  build: (db: Db) => { execute(args: { keys: readonly string[] }): Promise<Row[]> },
): (db: Db, key: string) => Promise<Row[]> {
  const loaderOn = prepared((db) => {
    const statement = build(db);
    return new DataLoader<string, Row[]>(
      async (keys) => {
        const rows = await statement.execute({ keys });
        return keys.map((key) => rows.filter((row) => row.key === key));
      },
      { cache: false, batchScheduleFn: setImmediate, maxBatchSize: 32 },
    );
  });
  return (db, key) => loaderOn(db).load(key);
}
