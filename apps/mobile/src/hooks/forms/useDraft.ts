import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { useStoreDispatch, useStoreSelector } from '@/store';
import { draftChanged, type SavedDraft } from '@/store/slices/drafts';
import { showToast } from '@/utils/toast';

import { useUser } from '../account/useUser';
import { salvage, type Salvaged } from './salvage';

/** Declare one at module level. Its schema describes half-filled input, so it checks shape only. */
export type DraftKind<Value> = {
  name: string;
  version: number;
  schema: z.ZodType<Value>;
  /** Stands in for the parts of a stored draft that are absent or no longer fit. */
  blank?: Value;
  /** Brings a draft of an earlier version up to date, where a field has moved or changed form. */
  migrate?: (value: unknown, version: number) => unknown;
};

type Draft<Value> = {
  draft: Value | undefined;
  /** Given a function, it starts from the newest draft, as a late upload must. */
  save: (next: Value | ((current: Value | undefined) => Value)) => void;
  discard: () => void;
};

function open<Value>(kind: DraftKind<Value>, saved: SavedDraft | undefined): Salvaged<Value> {
  if (!saved) return { value: undefined, isWhole: true };
  const { version, schema, blank, migrate } = kind;
  const value =
    migrate && saved.version !== version ? migrate(saved.value, saved.version) : saved.value;
  return salvage(schema, value, blank);
}

/** The signed-in account's draft of one kind, written to the device on every save. */
export function useDraft<Value extends object>(kind: DraftKind<Value>): Draft<Value> {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const ownerId = useUser()?.id;
  const saved = useStoreSelector((state) => state.drafts.byName[kind.name]);
  const { value: draft, isWhole } = useMemo(() => open(kind, saved), [kind, saved]);

  const save = useCallback<Draft<Value>['save']>(
    (next) =>
      dispatch((_, getState) => {
        const { name, version } = kind;
        const value =
          typeof next === 'function'
            ? next(open(kind, getState().drafts.byName[name]).value)
            : next;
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

  useEffect(() => {
    if (isWhole) return;
    showToast({
      tone: 'warning',
      message: t(draft ? 'common.draftPartlyLost' : 'common.draftLost'),
    });
    if (draft) save(draft);
    else discard();
  }, [isWhole, draft, save, discard, t]);

  return { draft, save, discard };
}
