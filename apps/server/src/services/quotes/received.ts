import {
  koreanDay,
  sortQuotes,
  statusAt,
  type QuoteSort,
  type ReceivedQuote,
} from '@moving-quotes/core';
import { and, eq, ne } from 'drizzle-orm';
import { arg, prepared } from '../../db/database';
import { partners, quotes, requests } from '../../db/schema';
import { found } from '../../errors';
import type { Scope } from '../context';
import { summaryColumns, summaryView } from '../verification/summary';
import { quoteView } from './view';

const selectReceived = prepared((db) =>
  db
    .select({
      status: requests.status,
      lapsesAt: requests.lapsesAt,
      quote: quotes,
      partner: summaryColumns,
    })
    .from(requests)
    .leftJoin(quotes, and(eq(quotes.requestId, requests.id), ne(quotes.status, 'withdrawn')))
    .leftJoin(partners, eq(partners.userId, quotes.partnerId))
    .where(
      and(
        eq(requests.id, arg('id', requests.id)),
        eq(requests.customerId, arg('customerId', requests.customerId)),
      ),
    )
    .orderBy(quotes.seq)
    .prepare('received_quotes'),
);

export async function listReceivedQuotes(
  { db, now }: Scope,
  customerId: string,
  id: string,
  sort: QuoteSort,
): Promise<ReceivedQuote[]> {
  const rows = await selectReceived(db).execute({ id, customerId });
  const status = statusAt(found(rows), now());
  const today = koreanDay(now());
  const received = rows.flatMap(({ quote, partner }) =>
    quote && partner ? { ...quoteView(quote, status), partner: summaryView(partner, today) } : [],
  );
  return sortQuotes(received, sort);
}
