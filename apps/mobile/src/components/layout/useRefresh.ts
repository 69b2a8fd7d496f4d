import { useState } from 'react';

export type Refresh = { refreshing: boolean; onRefresh: () => void };

/** Tracks only refreshes that the user asked for; those in the background show no spinner. */
export function useRefresh(refetch: (() => unknown) | undefined): Refresh | undefined {
  const [refreshing, setRefreshing] = useState(false);
  if (!refetch) return undefined;
  return {
    refreshing,
    onRefresh(): void {
      setRefreshing(true);
      void Promise.resolve(refetch()).finally(() => setRefreshing(false));
    },
  };
}
