import { limits, regionFit, type MoveRequest, type Page } from '@moving-quotes/core';
import { and, asc, gt, sql, type Column, type SQL } from 'drizzle-orm';
import { arg, prepared } from '../../db/database';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { quotes, requests } from '../../db/schema';
import type { Caller } from '../accounts/sessions';
import type { Scope } from '../context';
import { requireFeedAccess } from '../verification/standing';
import { listingColumns } from './listing';
import { ownQuote, partnerView, type PartnerRequestRow } from './partner-view';

const BOTH_ENDS = 2;

function isServed(district: Column): SQL {
  const regions = sql.placeholder('regions');
  return sql`(${district} = any(${regions}) or left(${district}, 2) = any(${regions}))`;
}

const selectTier = prepared((db) =>
  db
    .select({ request: listingColumns, quote: quotes })
    .from(requests)
    .leftJoin(quotes, ownQuote(arg('partnerId', quotes.partnerId)))
    .where(
      and(
        sql`${requests.status} = 'open'`,
        gt(requests.quoteDeadline, arg('now', requests.quoteDeadline)),
        sql`(${requests.quoteDeadline}, ${requests.seq}) > (${arg('deadline', requests.quoteDeadline)}, ${arg('seq', requests.seq)})`,
        sql`${requests.quoteCount} < ${limits.quotesPerRequest}`,
        sql`${requests.moveType} = any(${sql.placeholder('moveTypes')})`,
        sql`${isServed(requests.originRegion)}::int + ${isServed(requests.destinationRegion)}::int = ${sql.placeholder('ends')}`,
      ),
    )
    .orderBy(asc(requests.quoteDeadline), asc(requests.seq))
    .limit(PAGE_LIMIT)
    .prepare('feed_tier'),
);

/**
 * A partner's score varies only with how many ends of a move they serve. So the feed is two tiers,
 * both ends and then one, each by soonest deadline.
 */
export async function listFeed(
  { db, now }: Scope,
  caller: Caller,
  cursor?: string,
): Promise<Page<MoveRequest>> {
  const partner = requireFeedAccess(caller.partner);
  const [firstTier = BOTH_ENDS, deadline = 0, seq = 0] = readCursor(cursor, 3) ?? [];
  const { regions, moveTypes } = partner;
  const viewer = { partnerId: caller.id, regions, moveTypes, now: now() };

  const rows: PartnerRequestRow[] = [];
  for (let ends = Math.min(firstTier, BOTH_ENDS); ends > 0 && rows.length < PAGE_LIMIT; ends--) {
    const after = ends === firstTier ? { deadline, seq } : { deadline: 0, seq: 0 };
    rows.push(...(await selectTier(db).execute({ ...viewer, ...after, ends })));
  }
  return toPage(
    rows,
    ({ request }) => [regionFit(regions, request) * BOTH_ENDS, request.quoteDeadline, request.seq],
    (row) => partnerView(partner, row, viewer.now),
  );
}
