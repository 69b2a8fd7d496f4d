import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, ErrorView, LoadingCards } from '@/components/ui';
import { toApiError, isAccessDenied } from '@/utils/apiError';

export type QueryState<Data> = {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
};

/** Cached data beats an error, unless the error is that this account may no longer see it. */
export function shownData<Data>({ currentData, error }: QueryState<Data>): Data | undefined {
  return isAccessDenied(error) ? undefined : currentData;
}

/** What stands in for data that is not there: its outline, or why it is missing. */
export function MissingData({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  if (!query.error) return <LoadingCards />;
  const message = t(`problems.${toApiError(query.error).code}`);
  if (isAccessDenied(query.error)) return <EmptyView icon="lock-closed-outline" title={message} />;
  return query.isFetching ? (
    <LoadingCards />
  ) : (
    <ErrorView message={message} onRetry={query.refetch} />
  );
}

type Props<Data> = { query: QueryState<Data>; children: (data: Data) => ReactNode };

export function QueryView<Data>({ query, children }: Props<Data>): ReactNode {
  const data = shownData(query);
  return data === undefined ? <MissingData query={query} /> : children(data);
}
