import {
  quoteSorts,
  sortQuotes,
  type MoveRequest,
  type Page,
  type QuoteSort,
  type ReceivedQuote,
} from '@moving-quotes/core';
import { router, useLocalSearchParams } from 'expo-router';

import { shownData, type QueryState } from '@/components/layout';
import { useGetRequestQuery, useListReceivedQuotesQuery } from '@/store';

import { useQuoteChoice, type QuoteChoice } from './useQuoteChoice';

type Comparison = {
  id: string;
  requestQuery: QueryState<MoveRequest>;
  quotesQuery: QueryState<Page<ReceivedQuote>>;
  /** Sorted on the device, so that another order shows at once, also offline. */
  quotes: ReceivedQuote[];
  sort: QuoteSort;
  setSort: (sort: QuoteSort) => void;
  choice: QuoteChoice;
  refetch: () => Promise<unknown>;
};

/** The route's request with its quotes, for both the list and the table. */
export function useComparison(): Comparison {
  const { id, ...params } = useLocalSearchParams<{ id: string; sort?: string }>();
  const requestQuery = useGetRequestQuery({ id });
  const quotesQuery = useListReceivedQuotesQuery({ id });
  const sort = quoteSorts.find((known) => known === params.sort) ?? 'price';
  const quotes = sortQuotes(shownData(quotesQuery)?.items ?? [], sort);

  return {
    id,
    requestQuery,
    quotesQuery,
    quotes,
    sort,
    setSort: (next) => router.setParams({ sort: next }),
    choice: useQuoteChoice(quotes),
    refetch: () => Promise.all([requestQuery.refetch(), quotesQuery.refetch()]),
  };
}
