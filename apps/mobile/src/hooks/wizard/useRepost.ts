import { skipToken } from '@reduxjs/toolkit/query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useNow } from '@/contexts/clock';
import { useGetRequestQuery } from '@/store';

import { repostDraftFrom } from './moveDraft';
import { firstUnfinishedStep, pathOfStep } from './moveSteps';
import type { MoveDraftStore } from './useMoveDraft';

type Repost = {
  /** Given while the earlier request is loading, or if it could not be loaded. */
  awaited?: { error?: unknown; isFetching: boolean; refetch: () => unknown };
  /** Given while the customer must say whether it replaces another draft. */
  question?: { onDiscard: () => void; onKeep: () => void };
};

/** Fills the draft in from the request that `?from=` names, and skips the steps that it answers. */
export function useRepost({ draft, isStarted, replace, discard }: MoveDraftStore): Repost {
  const { from } = useLocalSearchParams<{ from?: string }>();
  const now = useNow();
  const isWanted = Boolean(from) && draft.repostOf !== from;
  const query = useGetRequestQuery(from && isWanted ? { id: from } : skipToken);
  const earlier = isWanted ? query.currentData : undefined;

  function fillIn(): void {
    const filled = earlier ? repostDraftFrom(earlier, now) : draft;
    if (earlier) discard();
    replace(filled);
    router.replace(pathOfStep(firstUnfinishedStep(filled, now)));
  }

  const fillInUnasked = useEffectEvent(fillIn);
  // A draft that came from this same request is carried on, edits and all.
  const needsNoQuestion = isWanted ? earlier !== undefined && !isStarted : Boolean(from);
  useEffect(() => {
    if (needsNoQuestion) fillInUnasked();
  }, [needsNoQuestion]);

  return {
    awaited: isWanted && !earlier ? query : undefined,
    question:
      earlier && isStarted
        ? { onDiscard: fillIn, onKeep: () => router.setParams({ from: undefined }) }
        : undefined,
  };
}
