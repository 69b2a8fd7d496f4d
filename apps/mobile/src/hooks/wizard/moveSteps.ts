import {
  isSameAddress,
  loadProblem,
  moveDateProblem,
  newAddressSchema,
  newItemSchema,
  newRequestSchema,
  typedFloorField,
  withProblemCodes,
  type Instant,
  type NewRequest,
} from '@moving-quotes/core';

import type { MoveDraft, Stop } from './moveDraft';

export const steps = ['type', 'addresses', 'date', 'belongings', 'review'] as const;
export type Step = (typeof steps)[number];

export function pathOfStep(step: Step): '/customer/new' | `/customer/new/${Exclude<Step, 'type'>}` {
  return step === 'type' ? '/customer/new' : `/customer/new/${step}`;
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
} satisfies Record<keyof NewRequest, Step>;

/** The step that asks for a field, given its dotted path. */
export function stepOfField(path: string): Step {
  return STEP_OF_FIELD[path.split('.')[0] ?? ''] ?? 'review';
}

const typedAddressSchema = newAddressSchema.extend({ floor: typedFloorField });

function readStop({ place, ...typed }: Stop): ReturnType<typeof typedAddressSchema.safeParse> {
  return typedAddressSchema.safeParse({ ...place, ...typed }, withProblemCodes);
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

function belongingsProblem({ moveType = 'home', items }: MoveDraft): string | undefined {
  return (
    loadProblem(moveType, items) ?? newItemSchema.array().safeParse(items).error?.issues[0]?.message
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

/** The body to post, once the draft makes a whole one. */
export function requestFrom(draft: MoveDraft): NewRequest | undefined {
  return newRequestSchema.safeParse({
    ...draft,
    origin: readStop(draft.origin).data,
    destination: readStop(draft.destination).data,
  }).data;
}
