import {
  gateFor,
  isContactOpen,
  limits,
  maskPhoneNumbers,
  matchScore,
  regionFit,
  statusAt,
  type Instant,
  type MoveRequest,
  type RequestAction,
  type RequestStatus,
} from '@moving-quotes/core';
import { and, eq, type SQL } from 'drizzle-orm';
import { quotes, requests, users, type Ends, type Street } from '../../db/schema';
import { firstOrNotFound, refuse } from '../../errors';
import type { Caller } from '../accounts/sessions';
import type { Scope } from '../context';
import { quoteView, type QuoteRecord } from '../quotes/view';
import { requireFeedAccess, serves, type Bidder } from '../partners/records';
import { listingColumns, listingView, type Listing } from './listing';

/** Selected beside a listing wherever the partner may have won it. Needs `users` joined. */
export const contactColumns = {
  displayName: users.displayName,
  phone: users.phone,
  streets: requests.streets,
  completedAt: requests.completedAt,
};

interface Contact {
  displayName: string;
  phone: string | null;
  streets: Ends<Street> | null;
  completedAt: Instant | null;
}

export interface PartnerRequestRow {
  request: Listing;
  quote: QuoteRecord | null;
  contact?: Contact;
}

/** Joins a request to one partner's quote on it. */
export function ownQuote(partnerId: string | SQL): SQL | undefined {
  return and(eq(quotes.requestId, requests.id), eq(quotes.partnerId, partnerId));
}

function takesQuoteFrom(partner: Bidder, request: Listing, status: RequestStatus): boolean {
  return (
    status === 'open' && request.quoteCount < limits.quotesPerRequest && serves(partner, request)
  );
}

/** A partner opens what is in their feed, and whatever they have quoted on. */
export function mayOpen(
  partner: Bidder,
  request: Listing,
  hasQuoted: boolean,
  now: Instant,
): boolean {
  return hasQuoted || takesQuoteFrom(partner, request, statusAt(request, now));
}

function actionsFor(
  partner: Bidder,
  { request, quote }: PartnerRequestRow,
  status: RequestStatus,
): RequestAction[] {
  if (gateFor(partner.verification).quoteProblem) return [];
  if (status === 'matched' && quote?.status === 'won') return ['complete'];
  if (status === 'open' && quote?.status === 'submitted') return ['editQuote', 'withdrawQuote'];
  return takesQuoteFrom(partner, request, status) ? ['quote'] : [];
}

/** The one place that lets a customer's name, phone and street through to a partner. */
function revealedContact(
  partner: Bidder,
  { request, quote, contact }: PartnerRequestRow,
  now: Instant,
): (Contact & { phone: string }) | undefined {
  if (quote?.status !== 'won' || partner.verification !== 'approved' || !contact?.phone)
    return undefined;
  const status = statusAt(request, now);
  const completedAt = status === 'completed' ? (contact.completedAt ?? request.lapsesAt) : null;
  return isContactOpen({ status, completedAt }, now)
    ? { ...contact, phone: contact.phone }
    : undefined;
}

export function partnerView(partner: Bidder, row: PartnerRequestRow, now: Instant): MoveRequest {
  const { request, quote } = row;
  const status = statusAt(request, now);
  const contact = revealedContact(partner, row, now);
  const { seesPhotosAndNotes } = gateFor(partner.verification);
  const showNote = (note: string): string => {
    if (!note || !seesPhotosAndNotes) return '';
    return contact ? note : maskPhoneNumbers(note);
  };
  const fit = regionFit(partner.regions, request);
  const disclosure = { streets: contact?.streets, showsPhotos: seesPhotosAndNotes, showNote };
  // A spread would cost more than all the rest of this function.
  return Object.assign(listingView(request, status, disclosure), {
    actions: actionsFor(partner, row, status),
    matchScore: matchScore(partner, fit),
    regionFit: fit,
    myQuote: quote ? quoteView(quote, status) : undefined,
    customer: contact && { displayName: contact.displayName, phone: contact.phone },
  });
}

export async function getPartnerRequest(
  { db, now }: Scope,
  caller: Pick<Caller, 'id' | 'partner'>,
  id: string,
): Promise<MoveRequest> {
  const partner = requireFeedAccess(caller.partner);
  const row = firstOrNotFound(
    await db
      .select({ request: listingColumns, quote: quotes, contact: contactColumns })
      .from(requests)
      .innerJoin(users, eq(users.id, requests.customerId))
      .leftJoin(quotes, ownQuote(caller.id))
      .where(eq(requests.id, id)),
  );
  if (!mayOpen(partner, row.request, row.quote !== null, now())) refuse('not_found');
  return partnerView(partner, row, now());
}
