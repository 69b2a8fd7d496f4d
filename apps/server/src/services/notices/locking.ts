import { sql, type SQL } from 'drizzle-orm';
import { notices } from '../../db/schema';

/** Selects notices to change. A push and a read mark lock theirs in one order, so never deadlock. */
export function lockedInOrder(condition: SQL | undefined): SQL {
  return sql`${notices.id} = any(array(
    select id from ${notices} where ${condition} order by seq for update))`;
}
