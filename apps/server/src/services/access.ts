// Who may see which record. Anything not granted here is refused as if it did not exist.
import {
  contactClosesAt,
  gateFor,
  newQuoteProblem,
  servesMove,
  type Instant,
  type QuoteStatus,
} from '@moving-quotes/core';
import { and, eq, or, sql } from 'drizzle-orm';
import { quotes, requests, submissions, users } from '../db/schema';
import { refuse } from '../errors';
import type { Caller } from './accounts/sessions';
import type { Scope } from './context';
import type { Bidder } from './partners/records';
import { ownQuote } from './quotes/view';
import { stateAt, stateColumns, type RequestState } from './requests/state';

/**
 * Each level adds to the one before: districts, floors, items and date; then photos and masked
 * notes; then the customer's name, phone, streets and whole notes.
 */
export type PartnerAccess = 'none' | 'outline' | 'listing' | 'contact';

export function partnerAccess(
  partner: Bidder,
  {
    request,
    quote,
    customerLeft,
  }: { request: RequestState; quote: { status: QuoteStatus } | null; customerLeft: boolean },
  now: Instant,
): PartnerAccess {
  const gate = gateFor(partner.verification);
  const isInFeed = gate.seesRequests && !newQuoteProblem(request) && servesMove(partner, request);
  if (!quote && !isInFeed) return 'none';
  if (!gate.seesPhotosAndNotes || customerLeft) return 'outline';
  if (request.status === 'open') return 'listing';
  const isContactOpen =
    quote?.status === 'won' && now < contactClosesAt(request.moveDate, request.completedAt);
  return isContactOpen ? 'contact' : 'outline';
}

export function showsPhotosAndNotes(access: PartnerAccess): boolean {
  return access === 'listing' || access === 'contact';
}

/** A partner who may see requests; anyone else is told why not. */
export function requireFeedAccess(partner: Bidder | null): Bidder {
  const { seesRequests, quoteProblem = 'wrong_role' } = gateFor(partner?.verification);
  return partner && seesRequests ? partner : refuse(quoteProblem);
}

export function requireOwnRequest<Request extends { customerId: string }>(
  customerId: string,
  request: Request | undefined,
): Request {
  return request?.customerId === customerId ? request : refuse('not_found');
}

export function requireOwnJob(partnerId: string, request: RequestState): RequestState {
  return request.chosenPartnerId === partnerId ? request : refuse('not_found');
}

export function requireOwnQuote<Quote extends { partnerId: string }>(
  partnerId: string,
  quote: Quote,
): Quote {
  return quote.partnerId === partnerId ? quote : refuse('not_found');
}

/** Whether a user posted a request, or was chosen for it. */
export async function isPartyTo(
  { db }: Scope,
  userId: string,
  requestId: string,
): Promise<boolean> {
  const isParty = or(eq(requests.customerId, userId), eq(requests.chosenPartnerId, userId));
  return (await db.$count(requests, and(eq(requests.id, requestId), isParty))) > 0;
}

/** An upload is open to its owner, and to those who may see a record that it is attached to. */
export async function mayReadUpload(
  { db, now }: Scope,
  caller: Caller,
  { ownerId, url }: { ownerId: string; url: string },
): Promise<boolean> {
  if (caller.id === ownerId) return true;
  if (caller.role === 'operator') {
    const holdsIt = sql`${submissions.application} @> ${JSON.stringify({ documents: [{ url }] })}::jsonb`;
    return (await db.$count(submissions, and(eq(submissions.partnerId, ownerId), holdsIt))) > 0;
  }
  const { partner } = caller;
  if (!partner) return false;
  const rows = await db
    .select({ request: stateColumns, quote: { status: quotes.status }, deletedAt: users.deletedAt })
    .from(requests)
    .innerJoin(users, eq(users.id, requests.customerId))
    .leftJoin(quotes, ownQuote(caller.id))
    .where(and(eq(requests.customerId, ownerId), sql`${requests.move} -> 'photoUrls' ? ${url}`));
  return rows.some(({ request, quote, deletedAt }) =>
    showsPhotosAndNotes(
      partnerAccess(
        partner,
        { request: stateAt(request, now()), quote, customerLeft: deletedAt !== null },
        now(),
      ),
    ),
  );
}
