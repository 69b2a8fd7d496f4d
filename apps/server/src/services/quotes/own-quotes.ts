import {
  quoteStatusesWhere,
  type Instant,
  type Job,
  type JobGroup,
  type Page,
} from '@moving-quotes/core';
import { and, asc, desc, eq, lt, not, or, sql, type SQL } from 'drizzle-orm';
import { PAGE_LIMIT, readCursor, toPage, wholePage } from '../../db/paging';
import { quotes, requests, users } from '../../db/schema';
import type { Caller } from '../accounts/sessions';
import type { Scope } from '../context';
import { customerColumns, isBookedThatDay, partnerView } from '../requests/partner-view';
import { isLive, oneOf } from '../sql-rules';
import { quoteView } from './view';

function inGroup(group: JobGroup, now: Instant): SQL | undefined {
  const whileLive = quoteStatusesWhere(({ groups: [live] }) => live === group);
  const afterwards = quoteStatusesWhere(({ groups: [, ended] }) => ended === group);
  return and(
    oneOf(quotes.status, [...whileLive, ...afterwards]),
    or(
      and(oneOf(quotes.status, whileLive), isLive(now)),
      and(oneOf(quotes.status, afterwards), not(isLive(now))),
    ),
  );
}

/** Jobs in hand by their date, the next one first; then the others, the latest first. */
function dayRank(now: Instant): SQL<number> {
  const isInHand = or(inGroup('quoted', now), inGroup('matched', now));
  return sql`case when ${isInHand} then ${requests.moveDate} - date '2000-01-01'
    else date '9999-01-01' - ${requests.moveDate} end`;
}

export async function listJobs(
  { db, now }: Scope,
  { id, partner }: Caller,
  { group, sort, cursor }: { group?: JobGroup; sort: 'newest' | 'soonest'; cursor?: string },
): Promise<Page<Job>> {
  if (!partner) return wholePage([]);
  const rank = sort === 'soonest' ? dayRank(now()) : undefined;
  const [seq, lastRank] = readCursor(cursor, rank ? 2 : 1) ?? [];
  const afterCursor = (last: number): SQL =>
    rank ? sql`(${rank}, ${quotes.seq}) > (${lastRank}, ${last})` : lt(quotes.seq, last);
  const rows = await db
    .select({
      rank: rank ?? sql<number>`0`,
      quote: quotes,
      request: requests,
      customer: customerColumns,
      bookedThatDay: isBookedThatDay(id),
    })
    .from(quotes)
    .innerJoin(requests, eq(requests.id, quotes.requestId))
    .innerJoin(users, eq(users.id, requests.customerId))
    .where(
      and(
        eq(quotes.partnerId, id),
        group && inGroup(group, now()),
        seq === undefined ? undefined : afterCursor(seq),
      ),
    )
    .orderBy(...(rank ? [rank, asc(quotes.seq)] : [desc(quotes.seq)]))
    .limit(PAGE_LIMIT);
  return toPage(
    rows,
    (row) => (rank ? [row.quote.seq, row.rank] : [row.quote.seq]),
    (row) => {
      const request = partnerView(partner, row, now());
      return { ...quoteView(row.quote, request), request };
    },
  );
}
