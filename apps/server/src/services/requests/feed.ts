import {
  provinceOf,
  requestProgressSchema,
  type FeedFilters,
  type Instant,
  type MoveRequest,
  type Page,
} from '@moving-quotes/core';
import { z } from 'zod';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { firstOrNotFound } from '../../errors';
import { partnerAccess, requireFeedAccess } from '../access';
import type { Caller } from '../accounts/sessions';
import type { Scope } from '../context';
import { encodePage, type Encoded } from '../encoded';
import type { Bidder } from '../partners/records';
import { feedTiers, type LivePage } from './feed-query';
import { loadListings, type CachedListing } from './listing-cache';
import { partnerProgress } from './progress';

const BOTH_ENDS = 2;
const progressSchema = z.compile(requestProgressSchema);

/** A request in the feed, with the page that it was read in. */
interface Entry {
  row: LivePage['rows'][number];
  page: LivePage;
  ends: number;
}

/** Encodes one page's requests, each as the parts of its JSON. Access is decided afresh for each. */
function requestEncoder(
  partner: Bidder,
  now: Instant,
): (entry: Entry, listing: CachedListing) => Buffer[] {
  const encodedProgress = new Map<string, Buffer>();
  return ({ row, page, ends }, listing) => {
    const request = { ...listing.state, quoteCount: row.quoteCount };
    const quote = page.ownQuotes.find(({ requestId }) => requestId === row.id) ?? null;
    const bookedThatDay = page.bookings.some(({ moveDate }) => moveDate === request.moveDate);
    const access = partnerAccess(partner, { request, quote, customerLeft: false }, now);
    if (access !== 'outline' && access !== 'listing') return [];

    // Open requests that the partner has not quoted on differ in their progress only by these.
    const key = quote?.id ?? `${row.quoteCount} ${ends} ${bookedThatDay}`;
    let progress = encodedProgress.get(key);
    if (!progress) {
      const checked = progressSchema.parse(
        partnerProgress(partner, { request, quote, bookedThatDay }, now),
      );
      progress = Buffer.from(`,${JSON.stringify(checked).slice(1)}`);
      encodedProgress.set(key, progress);
    }
    return [listing.json[access], progress];
  };
}

/**
 * A partner's score varies only with how many ends of a move they serve. So the feed is two tiers,
 * both ends and then one, each by soonest deadline.
 */
export async function listFeed(
  scope: Scope,
  caller: Caller,
  {
    cursor,
    moveType,
    dateFrom = '-infinity',
    dateTo = 'infinity',
    hideQuoted,
  }: FeedFilters & { cursor?: string },
): Promise<Encoded<Page<MoveRequest>>> {
  const partner = requireFeedAccess(caller.partner);
  const [firstTier = BOTH_ENDS, deadline = 0, seq = 0] = readCursor(cursor, 3) ?? [];
  const { regions } = partner;
  const now = scope.now();
  const args = {
    partnerId: caller.id,
    regions,
    provinces: regions.filter((code) => code === provinceOf(code)),
    // A district of a served province would be read twice.
    districts: regions.filter((code) => !regions.includes(provinceOf(code))),
    moveTypes: partner.moveTypes.filter((type) => type === (moveType ?? type)),
    dateFrom,
    dateTo,
    now,
  };

  const entries: Entry[] = [];
  for (const [index, select] of feedTiers[hideQuoted ? 'unquoted' : 'all'].entries()) {
    const ends = BOTH_ENDS - index;
    if (ends > firstTier || entries.length >= PAGE_LIMIT) continue;
    const after =
      ends === firstTier && deadline > now ? { deadline, seq } : { deadline: now, seq: 0 };
    const page = firstOrNotFound(await select(scope.db).execute({ ...args, ...after }));
    for (const row of page.rows.slice(0, PAGE_LIMIT - entries.length))
      entries.push({ row, page, ends });
  }

  const listingOf = await loadListings(
    scope,
    entries.map(({ row }) => row),
  );
  const encode = requestEncoder(partner, now);
  return encodePage(
    toPage(
      entries,
      ({ row, ends }) => [ends, ...listingOf(row.id).sortKey],
      (entry) => encode(entry, listingOf(entry.row.id)),
    ),
  );
}
