import { blankDraft, moveDraftSchema, type MoveDraft } from './moveDraft';

import { useDraft, type DraftKind } from '../forms/useDraft';

const MOVE: DraftKind<MoveDraft> = { name: 'move', version: 1, schema: moveDraftSchema, blank: blankDraft };

export type MoveDraftStore = {
  /** Blank until something has been entered. */
  draft: MoveDraft;
  isStarted: boolean;
  edit: (changes: Partial<MoveDraft> | ((current: MoveDraft) => Partial<MoveDraft>)) => void;
  replace: (draft: MoveDraft) => void;
  discard: () => void;
};

/** The move that the customer is preparing, saved on the device at every change. */
export function useMoveDraft(): MoveDraftStore {
  const { draft, save, discard } = useDraft(MOVE);
  return {
    draft: draft ?? blankDraft,
    isStarted: draft !== undefined,
    edit: (changes) =>
      save((current = blankDraft) => ({
        ...current,
        refusal: undefined,
        ...(typeof changes === 'function' ? changes(current) : changes),
      })),
    replace: save,
    discard,
  };
}
