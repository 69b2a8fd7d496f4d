import {
  koreanDay,
  sortQuotes,
  statusAt,
  type QuoteSort,
  type ReceivedQuote,
} from '@moving-quotes/core';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { batched, listArg, packed } from '../../db/hot-statements';
import { partners, quotes, requests } from '../../db/schema';
import { refuse } from '../../errors';
import type { Scope } from '../context';
import { summaryColumns, summaryView } from '../partners/summary';
import { quoteView } from './view';

const findWithOffers = batched((db) => {
  const offer = { quote: packed(getTableColumns(quotes)), partner: packed(summaryColumns) };
  type Offer = { [Part in keyof typeof offer]: (typeof offer)[Part]['_']['type'] };
  const offers = db
    .select({
      list: sql<Offer[] | null>`json_agg(
        json_build_object('quote', ${offer.quote}, 'partner', ${offer.partner}) order by ${quotes.seq})`.as(
        'list',
      ),
    })
    .from(quotes)
    .innerJoin(partners, eq(partners.userId, quotes.partnerId))
    .where(and(eq(quotes.requestId, requests.id), sql`${quotes.status} <> 'withdrawn'`))
    .as('offers');
  return db
    .select({
      key: requests.id,
      customerId: requests.customerId,
      status: requests.status,
      lapsesAt: requests.lapsesAt,
      offers: offers.list,
    })
    .from(requests)
    .crossJoinLateral(offers)
    .where(sql`${requests.id} = any(${listArg('keys', requests.id)})`)
    .prepare('received_quotes');
});

export async function listReceivedQuotes(
  { db, now }: Scope,
  customerId: string,
  id: string,
  sort: QuoteSort,
): Promise<ReceivedQuote[]> {
  const [request] = await findWithOffers(db, id);
  if (request?.customerId !== customerId) refuse('not_found');
  const status = statusAt(request, now());
  const today = koreanDay(now());
  const received = (request.offers ?? []).map(({ quote, partner }) =>
    Object.assign(quoteView(quote, status), { partner: summaryView(partner, today) }),
  );
  return sortQuotes(received, sort);
}
