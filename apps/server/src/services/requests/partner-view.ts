import { contactClosesAt, type Instant, type MoveRequest } from '@moving-quotes/core';
import { and, asc, eq, gte, sql, type SQL } from 'drizzle-orm';
import { quotes, requestEdits, requests, users } from '../../db/schema';
import { firstOrNotFound, refuse } from '../../errors';
import { partnerAccess, requireFeedAccess } from '../access';
import type { Caller } from '../accounts/sessions';
import type { Scope } from '../context';
import type { Bidder } from '../partners/records';
import { ownQuote, type QuoteRecord } from '../quotes/view';
import { oneOf } from '../sql-rules';
import { iso } from '../wire-time';
import { listingView } from './listing';
import { outcomeView, partnerProgress } from './progress';
import { stateAt, type RequestRecord } from './state';

interface Row {
  request: RequestRecord;
  quote: QuoteRecord | null;
  customer: { displayName: string; phone: string | null; deletedAt: Instant | null };
  bookedThatDay: boolean;
}

/** Selected beside a request and the partner's quote. Needs the customer joined. */
export const customerColumns = {
  displayName: users.displayName,
  phone: users.phone,
  deletedAt: users.deletedAt,
};

/** A partner's matched jobs, as SQL from after `from` on. */
export function bookedJobsOf(partnerId: string | SQL): SQL {
  return sql`${requests} where ${eq(requests.chosenPartnerId, partnerId)} and ${oneOf(requests.status, ['matched'])}`;
}

/** Whether the partner has another job on a request's date. */
export function isBookedThatDay(partnerId: string): SQL<boolean> {
  return sql`exists (select from (select id, move_date from ${bookedJobsOf(partnerId)}) as job
    where job.move_date = ${requests.moveDate} and job.id <> ${requests.id})`;
}

export function partnerView(partner: Bidder, row: Row, now: Instant): MoveRequest {
  const { quote, bookedThatDay } = row;
  const { displayName, phone, deletedAt } = row.customer;
  const request = stateAt(row.request, now);
  const access = partnerAccess(partner, { request, quote, customerLeft: deletedAt !== null }, now);
  if (access === 'none') refuse('not_found');
  return {
    ...listingView(request, access),
    ...partnerProgress(partner, { request, quote, bookedThatDay }, now),
    ...(quote?.id === request.chosenQuoteId && outcomeView(request)),
    ...(access === 'contact' &&
      phone && {
        customer: { displayName, phone },
        contactClosesAt: iso(contactClosesAt(request.moveDate, request.completedAt)),
      }),
  };
}

async function changesSince(
  { db }: Scope,
  quote: QuoteRecord,
): Promise<MoveRequest['changesSinceQuote']> {
  const edits = await db
    .select()
    .from(requestEdits)
    .where(
      and(
        eq(requestEdits.requestId, quote.requestId),
        gte(requestEdits.revision, quote.requestRevision),
      ),
    )
    .orderBy(asc(requestEdits.revision));
  const { moveDate, items } = firstOrNotFound(edits);
  return { fields: [...new Set(edits.flatMap(({ fields }) => fields))], moveDate, items };
}

export async function getPartnerRequest(
  scope: Scope,
  caller: Pick<Caller, 'id' | 'partner'>,
  id: string,
): Promise<MoveRequest> {
  const partner = requireFeedAccess(caller.partner);
  const row = firstOrNotFound(
    await scope.db
      .select({
        request: requests,
        quote: quotes,
        customer: customerColumns,
        bookedThatDay: isBookedThatDay(caller.id),
      })
      .from(requests)
      .innerJoin(users, eq(users.id, requests.customerId))
      .leftJoin(quotes, ownQuote(caller.id))
      .where(eq(requests.id, id)),
  );
  const view = partnerView(partner, row, scope.now());
  if (!row.quote || !view.myQuote?.outdated) return view;
  return { ...view, changesSinceQuote: await changesSince(scope, row.quote) };
}
