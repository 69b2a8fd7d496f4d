import { quoteStatusesWhere, type Day, type Instant, type MoveType } from '@moving-quotes/core';
import { and, between, getTableColumns, not, sql, type Column, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { hiddenArg, listArg, prepared } from '../../db/hot-statements';
import { packedRows } from '../../db/packed';
import { PAGE_LIMIT } from '../../db/paging';
import { provinceIn, quotes, requests } from '../../db/schema';
import { ownQuote, type QuoteRecord } from '../quotes/view';
import { oneOf, servesDistrictIn, takesQuotes } from '../sql-rules';
import { bookedJobsOf } from './partner-view';

/** All that a page reads afresh. The rest of a listing changes only with its revision. */
export interface LivePage {
  rows: { id: string; revision: number; quoteCount: number }[];
  ownQuotes: QuoteRecord[];
  bookings: { moveDate: Day }[];
}

export type FeedArgs = {
  partnerId: string;
  regions: string[];
  provinces: string[];
  districts: string[];
  moveTypes: MoveType[];
  dateFrom: Day;
  dateTo: Day;
  now: Instant;
  /** The page starts after this deadline and `seq`. */
  deadline: Instant;
  seq: number;
};

const { id, revision, quoteCount, originRegion: origin, destinationRegion: destination } = requests;
const partnerId = hiddenArg('partnerId', quotes.partnerId);
const isServed = (end: Column): SQL => servesDistrictIn(listArg('regions', end), end);
// `offset 0` keeps this a probe for each row, and not a read of the partner's whole history.
const isUnquoted = sql`not exists (select from ${quotes} where ${ownQuote(partnerId)} and ${oneOf(
  quotes.status,
  quoteStatusesWhere(({ listed }) => listed),
)} offset 0)`;

const isOnOffer = and(
  takesQuotes(hiddenArg('now', requests.lapsesAt)),
  sql`${requests.moveType} = any(${listArg('moveTypes', requests.moveType)})`,
  between(
    requests.moveDate,
    hiddenArg('dateFrom', requests.moveDate),
    hiddenArg('dateTo', requests.moveDate),
  ),
);
const isAfterCursor = sql`(${requests.quoteDeadline}, ${requests.seq})
  > (${hiddenArg('deadline', requests.quoteDeadline)}, ${hiddenArg('seq', requests.seq)})`;

// The planner reads an index in order and stops early only if it expects many matches. So the limit
// is a subquery and the filters are one `case`, since it can estimate neither.
const soonestFirst = sql.raw(`order by quote_deadline, seq limit (select ${PAGE_LIMIT})`);
const unestimated = (filter: SQL | undefined): SQL => sql`case when ${filter} then true end`;

/** The next page of each served region at one end of the move, read in order from an index. */
function servedAt(end: Column, condition: SQL | undefined): SQL[] {
  const pagesOf = (codes: SQL, region: Column | SQL): SQL => sql`
    select found.* from unnest(${codes}) as code, lateral (
      select id, revision, quote_count, quote_deadline, seq from ${requests}
      where status = 'open' and ${region} = code and ${isAfterCursor}
        and ${unestimated(and(condition, isOnOffer))} ${soonestFirst}
    ) as found`;
  return [
    pagesOf(listArg('districts', end), end),
    pagesOf(listArg('provinces', end), provinceIn(end)),
  ];
}

type Statement = (db: Db) => { execute(args: FeedArgs): Promise<LivePage[]> };

function pageOf(name: string, pages: SQL[]): Statement {
  const page = sql`page as ${requests}`;
  return prepared((db) =>
    db
      .with(db.$with('page', {}).as(sql`${sql.join(pages, sql` union all `)} ${soonestFirst}`))
      .select({
        rows: packedRows({ id, revision, quoteCount }, sql`${page} order by quote_deadline, seq`),
        // As a lateral probe, or the planner may read the partner's whole history.
        ownQuotes: packedRows(
          getTableColumns(quotes),
          sql`${page}, lateral (select * from ${quotes} where ${ownQuote(partnerId)} offset 0) as ${quotes}`,
        ),
        bookings: packedRows({ moveDate: requests.moveDate }, bookedJobsOf(partnerId)),
      })
      .from(sql`(select) as once`)
      .prepare(name),
  );
}

/** The statements for moves with both ends served, and with one. */
function tiers(name: string, condition?: SQL): Statement[] {
  return [
    pageOf(`${name}_both_ends`, servedAt(origin, and(isServed(destination), condition))),
    pageOf(`${name}_one_end`, [
      ...servedAt(origin, and(not(isServed(destination)), condition)),
      ...servedAt(destination, and(not(isServed(origin)), condition)),
    ]),
  ];
}

export const feedTiers = { all: tiers('feed'), unquoted: tiers('unquoted_feed', isUnquoted) };
