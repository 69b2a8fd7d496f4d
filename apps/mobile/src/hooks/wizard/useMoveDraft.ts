import { useMemo } from 'react';

import { useDraft, type DraftKind } from '../forms/useDraft';
import { blankDraft, moveDraftSchema, type MoveDraft } from './moveDraft';

const NEW: DraftKind<MoveDraft> = {
  name: 'move',
  version: 1,
  schema: moveDraftSchema,
  blank: blankDraft,
};

export type MoveDraftStore = {
  /** Its uploads go by this name. */
  name: string;
  /** Blank until something has been entered. */
  draft: MoveDraft;
  isStarted: boolean;
  edit: (changes: Partial<MoveDraft> | ((current: MoveDraft) => Partial<MoveDraft>)) => void;
  replace: (draft: MoveDraft) => void;
  discard: () => void;
};

/** The new move, or the changes to the request `editedId`. Each is saved at every change. */
export function useMoveDraft(editedId?: string): MoveDraftStore {
  const kind = useMemo(
    () => (editedId ? { ...NEW, name: `moveEdit:${editedId}` } : NEW),
    [editedId],
  );
  const { draft, save, discard } = useDraft(kind);
  return {
    name: kind.name,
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
