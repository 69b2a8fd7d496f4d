import { createSelector } from '@reduxjs/toolkit';

import type { StoreState, Thunk } from '../createStore';
import { entriesOf, refetched } from './entries';

/** How the replies in hand stand with the server. */
export const selectFreshness = createSelector(
  [(state: StoreState): StoreState['server']['queries'] => state.server.queries],
  (queries): 'current' | 'refreshing' | 'failed' => {
    const entries = entriesOf(queries);
    if (entries.some(({ error }) => error)) return 'failed';
    return entries.some(({ isRefreshing }) => isRefreshing) ? 'refreshing' : 'current';
  },
);

export function retryFailedRefreshes(): Thunk<void> {
  return (dispatch, getState) => {
    for (const entry of entriesOf(getState().server.queries)) {
      if (entry.error) dispatch(refetched(entry));
    }
  };
}
