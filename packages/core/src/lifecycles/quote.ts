import type { QuoteStatus } from '../vocabulary';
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
