import {
  limits,
  type Address,
  type CancelReason,
  type ExtraCharge,
  type LossReason,
  type MoveType,
  type NewItem,
  type NewRequest,
  type PrivateAddress,
  type PublicAddress,
  type QuoteStatus,
  type RequestField,
  type RequestStatus,
  type Service,
  type Trucks,
} from '@moving-quotes/core';
import { sql, type Column, type SQL } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { idColumn, instant, seqColumn } from './columns';
import { partners } from './partners';

export type Ends<End> = Record<'origin' | 'destination', End>;

/** A district's name is kept as the customer knows it, which may be newer than the boundaries. */
type ListedAddress = PublicAddress & Partial<Pick<Address, 'regionName' | 'regionNameEn'>>;

/** What is to be moved and how, which is open to partners. An absent key is "not stated". */
export interface Move
  extends
    Ends<ListedAddress>,
    Pick<NewRequest, 'timeSlot' | 'items' | 'wants' | 'photoUrls' | 'note' | 'homeSizePyeong'> {}

export function provinceIn(district: Column): SQL {
  return sql`left(${district}, 2)`;
}

export const requests = pgTable(
  'requests',
  {
    ...idColumn,
    ...seqColumn,
    customerId: uuid()
      .notNull()
      .references(() => users.id),
    moveType: text().$type<MoveType>().notNull(),
    moveDate: date().notNull(),
    originRegion: text().notNull(),
    destinationRegion: text().notNull(),
    distanceKm: doublePrecision().notNull(),
    approx: boolean().notNull(),
    distanceRangeKm: jsonb().$type<[low: number, high: number]>(),
    crossesSea: boolean().notNull().default(false),
    move: jsonb().$type<Move>().notNull(),
    /** Only for the customer and the chosen partner. Null once erased. */
    streets: jsonb().$type<Ends<PrivateAddress>>(),

    status: text().$type<RequestStatus>().notNull().default('open'),
    /** When the stored status ends by itself: an open request expires, a matched one completes. */
    lapsesAt: instant(),
    onHold: boolean().notNull().default(false),
    revision: integer().notNull().default(1),
    quoteDeadline: instant().notNull(),
    quoteCount: integer().notNull().default(0),
    chosenQuoteId: uuid(),
    chosenPartnerId: uuid().references(() => partners.userId),
    completedAt: instant(),
    completedEarly: boolean().notNull().default(false),
    cancelReason: text().$type<CancelReason>(),
    cancelNote: text(),
    createdAt: instant().notNull(),

    idempotencyKey: text(),
    bodyHash: text(),
  },
  (table) => [
    index('requests_customer').on(table.customerId, table.seq),
    ...Object.entries({
      origin: table.originRegion,
      destination: table.destinationRegion,
      origin_province: provinceIn(table.originRegion),
      destination_province: provinceIn(table.destinationRegion),
    }).map(([name, region]) =>
      index(`requests_feed_${name}`)
        .on(region, table.quoteDeadline, table.seq)
        .where(sql`status = 'open'`),
    ),
    index('requests_lapsing')
      .on(table.lapsesAt)
      .where(sql`lapses_at is not null`),
    index('requests_booked')
      .on(table.chosenPartnerId, table.moveDate)
      .where(sql`status = 'matched'`),
    index('requests_irregular')
      .on(table.chosenPartnerId)
      .where(
        sql`completed_early or cancel_note is not null or cancel_reason = 'partner_backed_out'`,
      ),
    uniqueIndex('requests_idempotency')
      .on(table.customerId, table.idempotencyKey)
      .where(sql`idempotency_key is not null`),
    check('requests_quote_cap', sql.raw(`quote_count between 0 and ${limits.quotesPerRequest}`)),
  ],
);

/** What each edit changed, so that a partner can be told what is new since their quote. */
export const requestEdits = pgTable(
  'request_edits',
  {
    requestId: uuid()
      .notNull()
      .references(() => requests.id),
    /** The revision that the edit replaced, whose date and items these are. */
    revision: integer().notNull(),
    fields: jsonb().$type<RequestField[]>().notNull(),
    moveDate: date().notNull(),
    items: jsonb().$type<Omit<NewItem, 'note'>[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.requestId, table.revision] })],
);

export const quotes = pgTable(
  'quotes',
  {
    ...idColumn,
    ...seqColumn,
    requestId: uuid()
      .notNull()
      .references(() => requests.id),
    partnerId: uuid()
      .notNull()
      .references(() => partners.userId),
    priceKrw: integer().notNull(),
    includes: jsonb().$type<Service[]>().notNull(),
    note: text().notNull(),
    crew: integer(),
    trucks: jsonb().$type<Trucks>(),
    extraCharges: jsonb().$type<ExtraCharge[]>(),
    /** The revision of the request that these terms are for. */
    requestRevision: integer().notNull().default(1),
    status: text().$type<QuoteStatus>().notNull().default('submitted'),
    lossReason: text().$type<LossReason>(),
    revision: integer().notNull().default(1),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('quotes_one_per_partner').on(table.requestId, table.partnerId),
    uniqueIndex('quotes_one_winner')
      .on(table.requestId)
      .where(sql`status = 'won'`),
    index('quotes_partner').on(table.partnerId, table.seq),
    index('quotes_live')
      .on(table.partnerId)
      .where(sql`status = 'submitted'`),
  ],
);
