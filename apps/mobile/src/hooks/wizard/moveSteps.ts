import {
  isSameAddress,
  loadProblem,
  moveDateProblem,
  newRequestSchema,
  type Instant,
  type NewRequest,
} from '@moving-quotes/core';
import type { Href } from 'expo-router';

import { readHomeSize, readStop } from './moveBody';
import type { MoveDraft, Stop } from './moveDraft';

export const steps = ['type', 'addresses', 'date', 'belongings', 'review'] as const;
export type Step = (typeof steps)[number];

/** An open request is edited in the wizard's own steps, around a review of its own. */
export function pathOfStep(step: Step, editedId?: string): Href {
  if (step === 'review' && editedId) return `/customer/requests/${editedId}/edit`;
  const path = step === 'type' ? '/customer/new' : (`/customer/new/${step}` as const);
  return editedId ? `${path}?edit=${editedId}` : path;
}

const STEP_OF_FIELD: Partial<Record<string, Step>> = {
  moveType: 'type',
  origin: 'addresses',
  destination: 'addresses',
  moveDate: 'date',
  timeSlot: 'date',
  items: 'belongings',
  wants: 'belongings',
  photoUrls: 'belongings',
  note: 'belongings',
  homeSizePyeong: 'belongings',
} satisfies Record<keyof NewRequest, Step>;

/** The step that asks for a field, given its dotted path. */
export function stepOfField(path: string): Step {
  return STEP_OF_FIELD[path.split('.')[0] ?? ''] ?? 'review';
}

export type StopProblems = Partial<Record<'label' | 'detail' | 'floor' | 'hasElevator', string>>;

export function stopProblems(stop: Stop): StopProblems {
  const issues = readStop(stop).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path[0], message]));
}

function addressesProblem(draft: MoveDraft): string | undefined {
  const origin = readStop(draft.origin).data;
  const destination = readStop(draft.destination).data;
  if (!origin || !destination) return 'required';
  return isSameAddress(origin, destination) ? 'same_address' : undefined;
}

export function fieldProblem(field: keyof NewRequest, value: unknown): string | undefined {
  return newRequestSchema.shape[field].safeParse(value).error?.issues[0]?.message;
}

function belongingsProblem(draft: MoveDraft): string | undefined {
  return (
    loadProblem(draft.moveType ?? 'home', draft.items) ??
    fieldProblem('items', draft.items) ??
    fieldProblem('homeSizePyeong', readHomeSize(draft)) ??
    fieldProblem('note', draft.note)
  );
}

/** The problem code that keeps the customer on a step, if any. */
export function stepProblem(step: Step, draft: MoveDraft, now: Instant): string | undefined {
  switch (step) {
    case 'type':
      return draft.moveType ? undefined : 'required';
    case 'addresses':
      return addressesProblem(draft);
    case 'date':
      return draft.moveDate ? moveDateProblem(draft.moveDate, now) : 'required';
    case 'belongings':
      return belongingsProblem(draft);
    case 'review':
      return undefined;
  }
}

export function firstUnfinishedStep(draft: MoveDraft, now: Instant): Step {
  return steps.find((step) => stepProblem(step, draft, now)) ?? 'review';
}
