import { and, countDistinct, eq, or, sql, type SQL } from 'drizzle-orm';
import { requests } from '../../db/schema';
import { firstOrNotFound } from '../../errors';
import type { Scope } from '../context';
import { oneOf } from '../sql-rules';

export interface Conduct {
  /** Jobs marked completed before their date, those that the customer reopened included. */
  earlyCompletions: number;
  earlyCompletionCustomers: number;
  backOuts: number;
}

/** The signs of made-up or abandoned jobs, for operators. */
export async function conductOf({ db }: Scope, partnerId: string): Promise<Conduct> {
  const isEarly = sql`${requests.completedEarly}`;
  const isBackOut = oneOf(requests.cancelReason, ['partner_backed_out']);
  const among = (total: SQL, condition: SQL): SQL<number> =>
    sql`${total} filter (where ${condition})`.mapWith(Number);
  return firstOrNotFound(
    await db
      .select({
        earlyCompletions: among(sql`count(*)`, isEarly),
        earlyCompletionCustomers: among(countDistinct(requests.customerId), isEarly),
        backOuts: among(sql`count(*)`, isBackOut),
      })
      .from(requests)
      .where(and(eq(requests.chosenPartnerId, partnerId), or(isEarly, isBackOut))),
  );
}
