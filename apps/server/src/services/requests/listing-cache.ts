import { listingSchema } from '@moving-quotes/core';
import { inArray } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { requests } from '../../db/schema';
import { refuse } from '../../errors';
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

/** Gives a lookup by id. One that has just been edited comes in its new revision. */
export async function loadListings(
  { db }: Scope,
  wanted: { id: string; revision: number }[],
): Promise<(id: string) => CachedListing> {
  const listings = new Map<string, CachedListing>();
  const missingIds: string[] = [];
  for (const { id, revision } of wanted) {
    const listing = cache.get(id);
    if (listing?.state.revision === revision) listings.set(id, listing);
    else missingIds.push(id);
  }
  const missing =
    missingIds.length > 0
      ? await db.select().from(requests).where(inArray(requests.id, missingIds))
      : [];
  for (const request of missing) {
    const listing = render(request);
    cache.set(request.id, listing);
    listings.set(request.id, listing);
  }
  return (id) => listings.get(id) ?? refuse('not_found');
}
