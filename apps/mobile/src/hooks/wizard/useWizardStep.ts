import { router, useLocalSearchParams, type Href } from 'expo-router';
import { useState } from 'react';

import { useNow } from '@/contexts/clock';

import type { MoveDraft } from './moveDraft';
import {
  firstUnfinishedStep,
  pathOfStep,
  stepOfField,
  stepProblem,
  steps,
  type Step,
} from './moveSteps';
import { useMoveDraft, type MoveDraftStore } from './useMoveDraft';

export type WizardStep = MoveDraftStore & {
  step: Step;
  /** The step changes an open request, and leads back to that edit's review. */
  isEditing: boolean;
  /** Where to go first, as when this step was opened by its address. */
  detour?: Href;
  problem?: string;
  /** What the server refused on this step. */
  refusal: MoveDraft['refusal'];
  next: () => void;
  back: () => void;
};

/** Each step is a route of its own, so every way of going back leads to the one before. */
export function useWizardStep(step: Step): WizardStep {
  const { edit: editedId } = useLocalSearchParams<{ edit?: string }>();
  const store = useMoveDraft(editedId);
  const now = useNow();
  const { draft } = store;
  const position = steps.indexOf(step);
  const previous = steps[position - 1];
  const review = pathOfStep('review', editedId);

  // Judged on arrival only: sending empties the draft while the steps are still closing.
  const [detour] = useState(() => {
    if (editedId) return store.isStarted && step !== 'review' ? undefined : review;
    const unfinished = firstUnfinishedStep(draft, now);
    return steps.indexOf(unfinished) < position ? pathOfStep(unfinished) : undefined;
  });

  const moves = editedId
    ? { next: (): void => router.dismissTo(review), back: (): void => router.dismissTo(review) }
    : {
        next: (): void => router.navigate(pathOfStep(steps[position + 1] ?? step)),
        back: (): void => (previous ? router.dismissTo(pathOfStep(previous)) : router.back()),
      };

  return {
    ...store,
    ...moves,
    step,
    isEditing: Boolean(editedId),
    detour,
    problem: stepProblem(step, draft, now),
    refusal: stepOfField(draft.refusal?.field ?? '') === step ? draft.refusal : undefined,
  };
}
