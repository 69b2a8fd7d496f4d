import { listingSchema } from '@moving-quotes/core';
import { inArray } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { requests } from '../../db/schema';
import type { Scope } from '../context';
import { listingView } from './listing';
import { stateColumns, type RequestRecord, type RequestState } from './state';

const CACHE_BYTES = 48e6;
const ENTRY_OVERHEAD_BYTES = 1000;

/** One revision of an open request, masked, checked and encoded once for all who read it. */
export interface CachedListing {
  state: RequestState;
  sortKey: [deadline: number, seq: number];
  /** The listing's JSON at each level of access, without its closing brace. */
  json: Record<'outline' | 'listing', Buffer>;
}

const cache = new LRUCache<string, CachedListing>({
  maxSize: CACHE_BYTES,
  sizeCalculation: ({ json }): number =>
    json.outline.length + json.listing.length + ENTRY_OVERHEAD_BYTES,
});

function render(request: RequestRecord): CachedListing {
  const encode = (level: keyof CachedListing['json']): Buffer =>
    Buffer.from(JSON.stringify(listingSchema.parse(listingView(request, level))).slice(0, -1));
  const names = Object.keys(stateColumns) as (keyof RequestState)[];
  return {
    state: Object.fromEntries(names.map((name) => [name, request[name]])) as RequestState,
    sortKey: [request.quoteDeadline, request.seq],
    json: { outline: encode('outline'), listing: encode('listing') },
  };
}

/** The listings of these revisions, by id. One that has just been edited comes in its new revision. */
export async function listingsOf(
  { db }: Scope,
  wanted: { id: string; revision: number }[],
): Promise<Map<string, CachedListing>> {
  const listings = new Map<string, CachedListing>();
  const missingIds: string[] = [];
  for (const { id, revision } of wanted) {
    const listing = cache.get(id);
    if (listing?.state.revision === revision) listings.set(id, listing);
    else missingIds.push(id);
  }
  if (missingIds.length === 0) return listings;
  for (const request of await db.select().from(requests).where(inArray(requests.id, missingIds))) {
    const listing = render(request);
    cache.set(request.id, listing);
    listings.set(request.id, listing);
  }
  return listings;
}
