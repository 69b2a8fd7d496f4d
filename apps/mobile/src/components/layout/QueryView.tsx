import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView, ErrorView, LoadingCards } from '@/components/ui';
import { useOnline } from '@/contexts/online';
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

type MissingProps = {
  query: QueryState<unknown>;
  /** The outline of the data, shown while it loads. */
  placeholder?: ReactNode;
};

/** What stands in for data that is not there: its outline, or why it is missing. */
export function MissingData({ query, placeholder = <LoadingCards /> }: MissingProps): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  if (!query.error) return placeholder;
  const message = t(`problems.${toApiError(query.error).code}`);
  if (isAccessDenied(query.error)) return <EmptyView icon="lock-closed-outline" title={message} />;
  if (!online) {
    return (
      <EmptyView
        icon="cloud-offline-outline"
        title={t('saved.missing')}
        message={t('saved.missingDetail')}
      />
    );
  }
  return query.isFetching ? placeholder : <ErrorView message={message} onRetry={query.refetch} />;
}

type Props<Data> = {
  query: QueryState<Data>;
  placeholder?: ReactNode;
  children: (data: Data) => ReactNode;
};

export function QueryView<Data>({ query, placeholder, children }: Props<Data>): ReactNode {
  const data = shownData(query);
  if (data === undefined) return <MissingData query={query} placeholder={placeholder} />;
  return children(data);
}
