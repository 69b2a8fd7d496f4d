// Core's rules as SQL, for queries that must filter by them. A test holds each to its original.
import {
  lapsedStatus,
  lapseEvents,
  limits,
  requestStatuses,
  type Instant,
  type RequestStatus,
} from '@moving-quotes/core';
import { gt, sql, type Column, type SQL } from 'drizzle-orm';
import { partners, provinceIn, requests } from '../db/schema';

type Operand = Column | SQL;

/** Core's own words, written out so that the planner can match them to a partial index. */
export function oneOf(column: Operand, words: readonly string[]): SQL {
  return sql`${column} in (${sql.raw(words.map((word) => `'${word}'`).join(', ') || 'null')})`;
}

/** Whether `statusAt` gives one of these statuses. */
export function hasStatus(statuses: readonly RequestStatus[], now: Instant | SQL): SQL {
  const holds = sql`(${requests.onHold} or coalesce(${gt(requests.lapsesAt, now)}, true))`;
  const lapsingInto = requestStatuses.filter((status) => statuses.includes(lapsedStatus(status)));
  const stored = sql`${oneOf(requests.status, statuses)} and ${holds}`;
  return lapsingInto.length === 0
    ? stored
    : sql`(${stored} or ${oneOf(requests.status, lapsingInto)} and not ${holds})`;
}

/** Still open or matched. */
export function isLive(now: Instant): SQL {
  return hasStatus(
    requestStatuses.filter((status) => lapseEvents[status]),
    now,
  );
}

/** Whether `newQuoteProblem` finds none. */
export function takesQuotes(now: Instant | SQL): SQL {
  return sql`${hasStatus(['open'], now)} and ${requests.quoteCount} < ${sql.raw(`${limits.quotesPerRequest}`)}`;
}

/** `servesDistrict`, for a list of region codes. */
export function servesDistrictIn(regions: Operand, district: Column): SQL {
  return sql`${regions} && array[${district}, ${provinceIn(district)}]`;
}

/** `servesMove`, between a row of `partners` and a row of `requests`. */
export const servesRequest = sql`${requests.moveType} = any(${partners.moveTypes})
  and (${servesDistrictIn(partners.regions, requests.originRegion)}
    or ${servesDistrictIn(partners.regions, requests.destinationRegion)})`;

/** The partner may quote on the request: they pass `gateFor`, and serve it. */
export const mayQuote = sql`${partners.verification} = 'approved' and ${partners.deletedAt} is null and ${servesRequest}`;
