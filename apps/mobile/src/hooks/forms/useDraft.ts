import { useCallback, useMemo } from 'react';
import type { z } from 'zod';

import { useStoreDispatch, useStoreSelector } from '@/store';
import { draftChanged, type SavedDraft } from '@/store/slices/drafts';

import { useUser } from '../account/useUser';

/** Declare one at module level. Its schema describes half-filled input, so it checks shape only. */
export type DraftKind<Value> = {
  name: string;
  version: number;
  schema: z.ZodType<Value>;
  /** Brings a draft of an earlier version up to date. Without it, such a draft is dropped. */
  migrate?: (value: unknown, version: number) => unknown;
};

type Draft<Value> = {
  draft: Value | undefined;
  /** Given a function, it starts from the newest draft, as a late upload must. */
  save: (next: Value | ((current: Value | undefined) => Value)) => void;
  discard: () => void;
};

function open<Value>(kind: DraftKind<Value>, saved: SavedDraft | undefined): Value | undefined {
  if (!saved) return undefined;
  const value =
    saved.version === kind.version ? saved.value : kind.migrate?.(saved.value, saved.version);
  return kind.schema.safeParse(value).data;
}

/** The signed-in account's draft of one kind, written to the device on every save. */
export function useDraft<Value extends object>(kind: DraftKind<Value>): Draft<Value> {
  const dispatch = useStoreDispatch();
  const ownerId = useUser()?.id;
  const saved = useStoreSelector((state) => state.drafts.byName[kind.name]);
  const draft = useMemo(() => open(kind, saved), [kind, saved]);

  const save = useCallback<Draft<Value>['save']>(
    (next) =>
      dispatch((_, getState) => {
        const { name, version } = kind;
        const value =
          typeof next === 'function' ? next(open(kind, getState().drafts.byName[name])) : next;
        // The store freezes what it is given, and a form goes on changing its own values.
        dispatch(
          draftChanged({ ownerId, name, draft: { version, value: structuredClone(value) } }),
        );
      }),
    [dispatch, kind, ownerId],
  );
  const discard = useCallback(
    () => void dispatch(draftChanged({ ownerId, name: kind.name })),
    [dispatch, kind, ownerId],
  );

  return { draft, save, discard };
}
