import { quoteStatuses, type JobGroup, type QuoteStatus } from '../vocabulary';
import type { Lifecycle } from './table';

export type QuoteEvent = 'submit' | 'edit' | 'withdraw' | 'win' | 'lose';

export const quoteLifecycle: Lifecycle<QuoteStatus | null, QuoteEvent, QuoteStatus> = [
  [null, 'submit', 'partner', 'submitted'],
  ['withdrawn', 'submit', 'partner', 'submitted'],
  ['submitted', 'edit', 'partner', 'submitted'],
  ['submitted', 'withdraw', 'partner', 'withdrawn'],
  ['submitted', 'withdraw', 'system', 'withdrawn'], // The partner was suspended or left.
  ['submitted', 'win', 'customer', 'won'],
  ['submitted', 'lose', 'system', 'lost'],
  ['won', 'lose', 'system', 'lost'], // The matched move was cancelled.
];

interface QuoteTraits {
  /** The customer sees it, and it takes one of the request's places. */
  listed: boolean;
  /** Its partner is held to its price. */
  binding: boolean;
  /** Its place in My jobs while its request is live, and after that. */
  groups: [live: JobGroup, ended: JobGroup];
}

/** What each status means to queries, which take their sets of statuses from here. */
export const quoteTraits: Record<QuoteStatus, QuoteTraits> = {
  submitted: { listed: true, binding: true, groups: ['quoted', 'closed'] },
  won: { listed: true, binding: true, groups: ['matched', 'completed'] },
  lost: { listed: true, binding: false, groups: ['closed', 'closed'] },
  withdrawn: { listed: false, binding: false, groups: ['closed', 'closed'] },
};

export function quoteStatusesWhere(test: (traits: QuoteTraits) => boolean): QuoteStatus[] {
  return quoteStatuses.filter((status) => test(quoteTraits[status]));
}
