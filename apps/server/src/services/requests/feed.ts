import { limits, provinceOf, regionFit, type MoveRequest, type Page } from '@moving-quotes/core';
import { and, getTableColumns, not, sql, type Column, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { arg, listArg, packed, packedIfJoined, prepared } from '../../db/hot-statements';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { provinceIn, quotes, requests } from '../../db/schema';
import type { Caller } from '../accounts/sessions';
import type { Scope } from '../context';
import { requireFeedAccess } from '../partners/records';
import { listingColumns } from './listing';
import { ownQuote, partnerView, type PartnerRequestRow } from './partner-view';

const BOTH_ENDS = 2;

const { originRegion: origin, destinationRegion: destination } = requests;
const districts = listArg('districts', origin);
const provinces = listArg('provinces', origin);
// With its limit in a subquery, the planner reads the index in order and stops early.
const soonestFirst = sql.raw(`order by quote_deadline, seq limit (select ${PAGE_LIMIT})`);

const isOnOffer = and(
  sql.raw(`status = 'open' and quote_count < ${limits.quotesPerRequest}`),
  sql`(${requests.quoteDeadline}, ${requests.seq}) > (${arg('deadline', requests.quoteDeadline)}, ${arg('seq', requests.seq)})`,
  sql`${requests.moveType} = any(${listArg('moveTypes', requests.moveType)})`,
);

function isServed(end: Column): SQL {
  return sql`(${end} = any(${districts}) or ${provinceIn(end)} = any(${provinces}))`;
}

/** The next page of each served region at one end of the move, read in order from an index. */
function servedAt(end: Column, otherEnd: SQL): SQL[] {
  const pagesOf = (codes: SQL, region: Column | SQL): SQL => sql`
    select page.* from unnest(${codes}) as code, lateral (
      select * from ${requests} where ${and(sql`${region} = code`, otherEnd, isOnOffer)} ${soonestFirst}
    ) as page`;
  return [pagesOf(districts, end), pagesOf(provinces, provinceIn(end))];
}

function tier(
  name: string,
  pages: SQL[],
): (db: Db) => {
  execute(args: Record<string, unknown>): Promise<PartnerRequestRow[]>;
} {
  return prepared((db) =>
    db
      .select({
        request: packed(listingColumns),
        quote: packedIfJoined(quotes.id, getTableColumns(quotes)),
      })
      .from(sql`(${sql.join(pages, sql` union all `)} ${soonestFirst}) as ${requests}`)
      .leftJoin(quotes, ownQuote(arg('partnerId', quotes.partnerId)))
      .orderBy(requests.quoteDeadline, requests.seq)
      .prepare(name),
  );
}

const bothEndsServed = tier('feed_both_ends', servedAt(origin, isServed(destination)));
const oneEndServed = tier('feed_one_end', [
  ...servedAt(origin, not(isServed(destination))),
  ...servedAt(destination, not(isServed(origin))),
]);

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
  const viewer = {
    partnerId: caller.id,
    provinces: regions.filter((code) => code === provinceOf(code)),
    // A district of a served province would be read twice.
    districts: regions.filter((code) => !regions.includes(provinceOf(code))),
    moveTypes,
  };
  const readAt = now();
  const firstStillOpen = { deadline: readAt + 1, seq: 0 };

  const rows: PartnerRequestRow[] = [];
  for (let ends = Math.min(firstTier, BOTH_ENDS); ends > 0 && rows.length < PAGE_LIMIT; ends--) {
    const after = ends === firstTier && deadline > readAt ? { deadline, seq } : firstStillOpen;
    const select = ends === BOTH_ENDS ? bothEndsServed : oneEndServed;
    rows.push(...(await select(db).execute({ ...viewer, ...after })));
  }
  return toPage(
    rows,
    ({ request }) => [regionFit(regions, request) * BOTH_ENDS, request.quoteDeadline, request.seq],
    (row) => partnerView(partner, row, readAt),
  );
}
