import type { Instant, Job, JobGroup, Page } from '@moving-quotes/core';
import { and, eq, gt, inArray, not, or, sql, type SQL } from 'drizzle-orm';
import { pageBySeq, wholePage } from '../../db/paging';
import { quotes, requests, users } from '../../db/schema';
import type { Caller } from '../accounts/sessions';
import type { Scope } from '../context';
import { listingColumns } from '../requests/listing';
import { contactColumns, partnerView } from '../requests/partner-view';
import { quoteView } from './view';

function inGroup(group: JobGroup, now: Instant): SQL | undefined {
  const isLive = sql`coalesce(${gt(requests.lapsesAt, now)}, false)`;
  const [submitted, won] = [eq(quotes.status, 'submitted'), eq(quotes.status, 'won')];
  return {
    quoted: and(submitted, isLive),
    matched: and(won, isLive),
    completed: and(won, not(isLive)),
    closed: or(inArray(quotes.status, ['withdrawn', 'lost']), and(submitted, not(isLive))),
  }[group];
}

export async function listJobs(
  { db, now }: Scope,
  { id, partner }: Caller,
  { group, cursor }: { group?: JobGroup; cursor?: string },
): Promise<Page<Job>> {
  if (!partner) return wholePage([]);
  return pageBySeq(
    { seq: quotes.seq, first: 'newest', cursor },
    (afterCursor) =>
      db
        .select({
          seq: quotes.seq,
          quote: quotes,
          request: listingColumns,
          contact: contactColumns,
        })
        .from(quotes)
        .innerJoin(requests, eq(requests.id, quotes.requestId))
        .innerJoin(users, eq(users.id, requests.customerId))
        .where(and(eq(quotes.partnerId, id), group && inGroup(group, now()), afterCursor)),
    (row) => {
      const request = partnerView(partner, row, now());
      return { ...quoteView(row.quote, request.status), request };
    },
  );
}
