import { quoteLifecycle, type Actor, type QuoteEvent } from '@moving-quotes/core';
import { and, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { quotes } from '../../db/schema';
import type { Transaction } from '../context';
import { oneOf } from '../sql-rules';
import type { QuoteRecord } from './view';

/** The lifecycle's rows for one event, as the quotes that it applies to and their new status. */
export function quoteTransition(event: QuoteEvent, actor: Actor): { applies: SQL; status: SQL } {
  const rows = quoteLifecycle.flatMap(([from, rowEvent, rowActor, to]) =>
    from && rowEvent === event && rowActor === actor ? { from, to } : [],
  );
  const cases = rows.map(({ from, to }) => `when '${from}' then '${to}'`).join(' ');
  return {
    applies: oneOf(
      quotes.status,
      rows.map(({ from }) => from),
    ),
    status: sql`case ${quotes.status} ${sql.raw(cases)} end`,
  };
}

/** Moves those of the given quotes that the event applies to. Their requests must be locked. */
export function advanceQuotes(
  { db, now }: Transaction,
  which: SQL | undefined,
  event: QuoteEvent,
  actor: Actor,
  changes: PgUpdateSetSource<typeof quotes> = {},
): Promise<QuoteRecord[]> {
  const { applies, status } = quoteTransition(event, actor);
  return db
    .update(quotes)
    .set({ ...changes, status, updatedAt: now() })
    .where(and(which, applies))
    .returning();
}
