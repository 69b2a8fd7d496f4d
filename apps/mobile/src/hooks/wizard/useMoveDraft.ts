import { useDraft, type DraftKind } from '../forms/useDraft';
import { blankDraft, moveDraftSchema, type MoveDraft } from './moveDraft';

const NEW: DraftKind<MoveDraft> = {
  name: 'move',
  version: 1,
  schema: moveDraftSchema,
  blank: blankDraft,
};
const KINDS = { new: NEW, edit: { ...NEW, name: 'moveEdit' } };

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

/** A new move, or the changes to an open one. Each is saved on the device at every change. */
export function useMoveDraft(kind: keyof typeof KINDS = 'new'): MoveDraftStore {
  const { draft, save, discard } = useDraft(KINDS[kind]);
  return {
    name: KINDS[kind].name,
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
