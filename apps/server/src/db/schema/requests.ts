import {
  limits,
  type LossReason,
  type MoveType,
  type NewAddress,
  type NewItem,
  type QuoteStatus,
  type RequestStatus,
  type Service,
  type TimeSlot,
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
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { idColumn, instant, seqColumn } from './columns';
import { partners } from './partners';

export type Ends<End> = Record<'origin' | 'destination', End>;
export type Access = Pick<NewAddress, 'floor' | 'hasElevator'>;
export type Street = Omit<NewAddress, keyof Access>;

/** What is to be moved and how; fixed when the request is posted, and open to partners. */
export interface Move extends Ends<Access> {
  timeSlot: TimeSlot;
  items: NewItem[];
  wants: Service[];
  photoUrls: string[];
}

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
    move: jsonb().$type<Move>().notNull(),
    /** Kept apart so that a partner's listing never reads it. Null once erased. */
    streets: jsonb().$type<Ends<Street>>(),

    status: text().$type<RequestStatus>().notNull().default('open'),
    /** When the stored status ends by itself: an open request expires, a matched one completes. */
    lapsesAt: instant(),
    quoteDeadline: instant().notNull(),
    quoteCount: integer().notNull().default(0),
    chosenQuoteId: uuid(),
    chosenPartnerId: uuid().references(() => partners.userId),
    completedAt: instant(),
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
    index('requests_matched')
      .on(table.chosenPartnerId)
      .where(sql`status = 'matched'`),
    uniqueIndex('requests_idempotency')
      .on(table.customerId, table.idempotencyKey)
      .where(sql`idempotency_key is not null`),
    check('requests_quote_cap', sql.raw(`quote_count between 0 and ${limits.quotesPerRequest}`)),
  ],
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
  ],
);
