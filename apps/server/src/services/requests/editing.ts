import { isDeepStrictEqual } from 'node:util';
import {
  moveDateProblem,
  quoteDeadline,
  quoteStatusesWhere,
  requestEventProblem,
  requestFieldSchema,
  type MoveRequest,
  type RequestEdit,
  type RequestField,
} from '@moving-quotes/core';
import { and, eq } from 'drizzle-orm';
import { quotes, requestEdits, requests } from '../../db/schema';
import { refuse, refuseIf } from '../../errors';
import { requireOwnRequest } from '../access';
import { lockUser } from '../accounts/users';
import type { Context, Transaction } from '../context';
import { countTowardsDailyLimit } from '../daily-limits';
import { notify } from '../notices/notify';
import { oneOf } from '../sql-rules';
import { attachUploads } from '../uploads/storage';
import { getCustomerRequest } from './customer-view';
import { detailsOf, type RequestDetails } from './details';
import { listingView } from './listing';
import { lockRequest, type RequestRecord } from './state';

/** Compares what the customer would read, so that an absent, null or empty value is the same. */
function changedFields(request: RequestRecord, details: RequestDetails): RequestField[] {
  const [before, after] = [request, { ...request, ...details }].map((record) => {
    const listing = listingView(record, 'contact');
    return {
      ...listing,
      wants: listing.wants.toSorted(),
      items: listing.items.toSorted((a, b) => a.catalogId.localeCompare(b.catalogId)),
    };
  });
  return requestFieldSchema.options.filter(
    (field) => !isDeepStrictEqual(before?.[field], after?.[field]),
  );
}

async function tellBidders(
  tx: Transaction,
  { id, status, customerId }: RequestRecord,
): Promise<void> {
  const bidders = await tx.db
    .select({ id: quotes.partnerId })
    .from(quotes)
    .where(
      and(
        eq(quotes.requestId, id),
        oneOf(
          quotes.status,
          quoteStatusesWhere(({ binding }) => binding),
        ),
      ),
    );
  const bidderIds = bidders.map((bidder) => bidder.id);
  tx.raise({ type: 'requestChanged', requestId: id, status, userIds: [customerId, ...bidderIds] });
  await notify(tx, 'requestEdited', bidderIds, id);
}

/** Raises the request's revision, which makes every quote on it outdated. */
export async function editRequest(
  context: Context,
  customerId: string,
  id: string,
  { revision: seenRevision, ...edited }: RequestEdit,
): Promise<MoveRequest> {
  const details = await detailsOf(context, edited);

  return context.transaction(async (tx) => {
    await lockUser(tx, customerId);
    const request = requireOwnRequest(customerId, await lockRequest(tx, id));
    refuseIf(requestEventProblem(request, 'edit', 'customer', tx.now()));
    const fields = changedFields(request, details);
    if (fields.length === 0) return getCustomerRequest(tx, customerId, id);

    const { revision, moveDate, move } = request;
    if ((seenRevision ?? revision) !== revision) refuse('request_changed');
    refuseIf(moveDateProblem(edited.moveDate, tx.now()), 'moveDate');
    await countTowardsDailyLimit(tx, customerId, 'edit');
    await attachUploads(tx, customerId, edited.photoUrls, (index) => `photoUrls.${index}`);

    const deadline = quoteDeadline(edited.moveDate, request.createdAt);
    await tx.db
      .update(requests)
      .set({ ...details, revision: revision + 1, quoteDeadline: deadline, lapsesAt: deadline })
      .where(eq(requests.id, id));
    const items = move.items.map(({ note, ...item }) => item);
    await tx.db.insert(requestEdits).values({ requestId: id, revision, fields, moveDate, items });
    await tellBidders(tx, request);
    return getCustomerRequest(tx, customerId, id);
  });
}
