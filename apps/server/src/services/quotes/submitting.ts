import {
  newQuoteProblem,
  nextState,
  quoteLifecycle,
  quoteTermNames,
  servesMove,
  type Instant,
  type NewQuote,
  type ProblemCode,
  type Quote,
} from '@moving-quotes/core';
import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { arg, prepared } from '../../db/hot-statements';
import { packed, packedIfJoined } from '../../db/packed';
import { partners, quotes, requests } from '../../db/schema';
import { firstOrNotFound, refuse } from '../../errors';
import type { Transaction } from '../context';
import { insertNotices } from '../notices/notify';
import { bidderColumns, isPartner, requireApproved, type Bidder } from '../partners/records';
import { stateAt, stateColumns, type RequestState } from '../requests/state';
import { mayQuote, takesQuotes } from '../sql-rules';
import { quoteTransition } from './lifecycle';
import { quoteView } from './view';

const [partnerId, requestId] = [
  arg('partnerId', quotes.partnerId),
  arg('requestId', quotes.requestId),
];
const now = sql`${arg('now', quotes.createdAt)}::timestamptz`;
const written = [...quoteTermNames.map(toSnakeCase), 'request_revision', 'updated_at'];
const terms = quoteTermNames.map(
  (name) => sql`${arg(name, quotes[name])}::${sql.raw(quotes[name].getSQLType())}`,
);
const again = quoteTransition('submit', 'partner');

/**
 * One statement takes the two locks in their order, and stores the quote, its count and its notice
 * if the rules allow it. It returns the locked rows, from which a refusal is explained. Quoting
 * again after a withdrawal reuses the quote.
 */
const submit = prepared((db) => {
  const step = (name: string, query: ReturnType<typeof sql>): Parameters<typeof db.with>[0] =>
    db.$with(name, {}).as(query);
  const locked = sql`locked_partner as ${partners} left join locked_request as ${requests} on true`;
  return db
    .with(
      step(
        'locked_partner',
        sql`select * from ${partners} where ${isPartner(partnerId)} for share`,
      ),
      step(
        'locked_request',
        sql`select * from ${requests} where ${requests.id} = ${requestId}
        and exists (select from locked_partner) for no key update`,
      ),
      step(
        'stored',
        sql`insert into ${quotes} (request_id, partner_id, status, created_at, ${sql.raw(written.join(', '))})
        select ${requests.id}, ${partners.userId}, ${nextState(quoteLifecycle, null, 'submit', 'partner')}, ${now},
          ${sql.join(terms, sql`, `)}, ${requests.revision}, ${now}
        from ${locked}
        where ${mayQuote} and ${takesQuotes(now)}
          and ${requests.revision} = coalesce(${sql.placeholder('requestRevision')}::int, ${requests.revision})
        on conflict (request_id, partner_id) do update
          set status = ${again.status}, revision = ${quotes.revision} + 1,
            ${sql.raw(written.map((column) => `${column} = excluded.${column}`).join(', '))}
          where ${again.applies}
        returning *`,
      ),
      step(
        'counted',
        sql`update ${requests} set quote_count = quote_count + 1
        where ${requests.id} = (select request_id from stored)`,
      ),
      step(
        'told',
        insertNotices(sql`select customer_id from locked_request, stored`, {
          kind: 'newQuote',
          requestId,
          createdAt: now,
        }),
      ),
    )
    .select({
      partner: packed(bidderColumns),
      request: packedIfJoined(requests.id, stateColumns),
      quote: packedIfJoined(quotes.id, getTableColumns(quotes)),
    })
    .from(sql`${locked} left join stored as ${quotes} on true`)
    .prepare('submit_quote');
});

function whyRefused(
  partner: Bidder,
  stored: RequestState,
  seenRevision: number | undefined,
  now: Instant,
): ProblemCode {
  const request = stateAt(stored, now);
  if (!servesMove(partner, request)) return 'not_found';
  const isStale = (seenRevision ?? request.revision) !== request.revision;
  return newQuoteProblem(request) ?? (isStale ? 'request_changed' : 'already_quoted');
}

/** It is atomic by itself, and so needs no transaction around it. */
export async function submitQuote(
  tx: Transaction,
  partnerId: string,
  requestId: string,
  offer: NewQuote,
): Promise<Quote> {
  const now = tx.now();
  const { requestRevision } = offer;
  const rows = await submit(tx.db).execute({
    ...offer,
    requestRevision: requestRevision ?? null,
    partnerId,
    requestId,
    now,
  });
  const partner = requireApproved(rows[0]?.partner);
  const { request, quote } = firstOrNotFound(rows);
  if (!request) refuse('not_found');
  if (!quote) refuse(whyRefused(partner, request, requestRevision, now));

  const { customerId } = request;
  tx.raise({
    type: 'quoteSubmitted',
    quoteId: quote.id,
    status: quote.status,
    requestId,
    partnerId,
    customerId,
  });
  tx.raise({ type: 'notified', kind: 'newQuote', userIds: [customerId], requestId });
  return quoteView(quote, request);
}
