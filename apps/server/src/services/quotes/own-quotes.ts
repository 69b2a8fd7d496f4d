import {
  koreanDay,
  quoteStatusesWhere,
  startOfDay,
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

type Sort = 'newest' | 'soonest';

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

function afterCursor(sort: Sort, cursor: string | undefined): SQL | undefined {
  const [seq, day = 0] = readCursor(cursor, sort === 'newest' ? 1 : 2) ?? [];
  if (seq === undefined) return undefined;
  if (sort === 'newest') return lt(quotes.seq, seq);
  return sql`(${requests.moveDate}, ${quotes.seq}) > (${koreanDay(day)}::date, ${seq})`;
}

export async function listJobs(
  { db, now }: Scope,
  { id, partner }: Caller,
  { group, sort, cursor }: { group?: JobGroup; sort: Sort; cursor?: string },
): Promise<Page<Job>> {
  if (!partner) return wholePage([]);
  const rows = await db
    .select({
      quote: quotes,
      request: requests,
      customer: customerColumns,
      bookedThatDay: isBookedThatDay(id),
    })
    .from(quotes)
    .innerJoin(requests, eq(requests.id, quotes.requestId))
    .innerJoin(users, eq(users.id, requests.customerId))
    .where(and(eq(quotes.partnerId, id), group && inGroup(group, now()), afterCursor(sort, cursor)))
    .orderBy(
      ...(sort === 'newest' ? [desc(quotes.seq)] : [asc(requests.moveDate), asc(quotes.seq)]),
    )
    .limit(PAGE_LIMIT);
  return toPage(
    rows,
    ({ quote, request }) =>
      sort === 'newest' ? [quote.seq] : [quote.seq, startOfDay(request.moveDate)],
    (row) => {
      const request = partnerView(partner, row, now());
      return { ...quoteView(row.quote, request), request };
    },
  );
}
