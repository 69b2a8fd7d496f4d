import {
  newAddressSchema,
  newRequestSchema,
  plainTyping,
  typedFloorField,
  withProblemCodes,
  type MoveRequest,
  type NewRequest,
} from '@moving-quotes/core';

import { draftFrom, type MoveDraft, type Stop } from './moveDraft';

const typedAddressSchema = newAddressSchema.extend({ floor: typedFloorField });

/** A district alone is no address, so it reads as none. */
export function readStop({
  place,
  ...typed
}: Stop): ReturnType<typeof typedAddressSchema.safeParse> {
  const address = place?.kind === 'area' ? undefined : place;
  return typedAddressSchema.safeParse({ ...address, ...typed }, withProblemCodes);
}

/** Reads `24` or `24평`. Only a Home move has a size. */
export function readHomeSize({ moveType, homeSize }: MoveDraft): number | undefined {
  const typed = plainTyping(homeSize).replace(/\s*평형?$/, '');
  return moveType === 'home' && typed !== '' ? Number(typed) : undefined;
}

/** The body to send, once the draft makes a whole one. */
export function requestFrom(draft: MoveDraft): NewRequest | undefined {
  return newRequestSchema.safeParse({
    ...draft,
    origin: readStop(draft.origin).data,
    destination: readStop(draft.destination).data,
    note: draft.note.trim() || undefined,
    homeSizePyeong: readHomeSize(draft),
  }).data;
}

/** Equal for two bodies that describe the same move, whatever else they carry. */
export function bodyOf(move: unknown): string {
  return JSON.stringify(newRequestSchema.safeParse(move).data ?? null);
}

export function bodyOfDraft(draft: MoveDraft): string {
  return bodyOf(requestFrom(draft));
}

export function bodyOfRequest(request: MoveRequest): string {
  return bodyOfDraft(draftFrom(request));
}

/** What marks a draft as an edit of this request, at the revision that it now has. */
export function editOf(request: MoveRequest): MoveDraft['editOf'] {
  return { revision: request.revision, body: bodyOfRequest(request) };
}

/** The request that one of the draft's unanswered posts made after all. */
export function findPosted({ sent }: MoveDraft, requests: MoveRequest[]): MoveRequest | undefined {
  if (!sent) return undefined;
  return requests.find(
    (request) =>
      !sent.older.includes(request.id) &&
      (request.status === 'open' || request.status === 'matched') &&
      [sent.body, ...sent.earlier].includes(bodyOfRequest(request)),
  );
}
