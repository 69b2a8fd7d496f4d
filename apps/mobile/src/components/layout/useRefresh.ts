import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

export type Refresh = { refreshing: boolean; onRefresh: () => void };

/** A tab, or a screen under another, stays mounted, so coming back to it would fetch nothing. */
function useRefetchOnReturn(refetch: (() => unknown) | undefined): void {
  const isFocused = useIsFocused();
  const wasFocused = useRef(true);
  const onReturn = useEffectEvent(() => void refetch?.());
  useEffect(() => {
    if (isFocused && !wasFocused.current) onReturn();
    wasFocused.current = isFocused;
  }, [isFocused]);
}

/** Tracks only refreshes that the user asked for; those in the background show no spinner. */
export function useRefresh(refetch: (() => unknown) | undefined): Refresh | undefined {
  const [refreshing, setRefreshing] = useState(false);
  useRefetchOnReturn(refetch);
  if (!refetch) return undefined;
  return {
    refreshing,
    onRefresh(): void {
      setRefreshing(true);
      void Promise.resolve(refetch()).finally(() => setRefreshing(false));
    },
  };
}
