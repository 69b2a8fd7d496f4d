import {
  koreanDay,
  quoteStatusesWhere,
  sortQuotes,
  statusAt,
  type QuoteSort,
  type ReceivedQuote,
} from '@moving-quotes/core';
import { getTableColumns, sql } from 'drizzle-orm';
import { batched, listArg } from '../../db/hot-statements';
import { packed, packedRows } from '../../db/packed';
import { partners, quotes, requests } from '../../db/schema';
import { requireOwnRequest } from '../access';
import type { Scope } from '../context';
import { summaryColumns, summaryView } from '../partners/summary';
import { oneOf } from '../sql-rules';
import { quoteView } from './view';

const { customerId, status, lapsesAt, onHold, revision, moveDate } = requests;

const findWithOffers = batched((db) =>
  db
    .select({
      key: requests.id,
      request: packed({ customerId, status, lapsesAt, onHold, revision, moveDate }),
      offers: packedRows(
        { quote: getTableColumns(quotes), partner: summaryColumns },
        sql`${quotes} join ${partners} on ${partners.userId} = ${quotes.partnerId}
          where ${quotes.requestId} = ${requests.id}
            and ${oneOf(
              quotes.status,
              quoteStatusesWhere(({ listed }) => listed),
            )}
          order by ${quotes.seq}`,
      ),
    })
    .from(requests)
    .where(sql`${requests.id} = any(${listArg('keys', requests.id)})`)
    .prepare('received_quotes'),
);

export async function listReceivedQuotes(
  { db, now }: Scope,
  customerId: string,
  id: string,
  sort: QuoteSort,
): Promise<ReceivedQuote[]> {
  const [row] = await findWithOffers(db, id);
  const stored = requireOwnRequest(customerId, row?.request);
  const request = { status: statusAt(stored, now()), revision: stored.revision };
  const today = koreanDay(now());
  const received = (row?.offers ?? []).map(({ quote, partner }) =>
    Object.assign(quoteView(quote, request), {
      partner: summaryView(partner, today, stored.moveDate),
    }),
  );
  return sortQuotes(received, sort);
}
