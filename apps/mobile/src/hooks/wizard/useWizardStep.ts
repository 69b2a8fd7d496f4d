import { router } from 'expo-router';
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
  /** An earlier step that must be finished first, as when this one was opened by its address. */
  detour?: Step;
  problem?: string;
  /** What the server refused on this step. */
  refusal: MoveDraft['refusal'];
  next: () => void;
  back: () => void;
};

/** Each step is a route of its own, so every way of going back leads to the one before. */
export function useWizardStep(step: Step): WizardStep {
  const store = useMoveDraft();
  const now = useNow();
  const { draft } = store;
  const position = steps.indexOf(step);
  const previous = steps[position - 1];
  // Judged on arrival only: posting empties the draft while the steps are still closing.
  const [unfinished] = useState(() => firstUnfinishedStep(draft, now));

  return {
    ...store,
    step,
    detour: steps.indexOf(unfinished) < position ? unfinished : undefined,
    problem: stepProblem(step, draft, now),
    refusal: stepOfField(draft.refusal?.field ?? '') === step ? draft.refusal : undefined,
    next: () => router.navigate(pathOfStep(steps[position + 1] ?? step)),
    back: () => (previous ? router.dismissTo(pathOfStep(previous)) : router.back()),
  };
}
