import { useEffect, useRef, useState } from 'react';
import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toApiError, isTransient, type ApiError } from '@/utils/apiError';
import { hideToast, showToast } from '@/utils/toast';

import { useLatest } from './useLatest';

type Mutation<Call, Reply> = readonly [(call: Call) => { unwrap: () => Promise<Reply> }, unknown];
type Form<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'getValues' | 'setError'>;

type Options<Call, Reply, Values extends FieldValues> = {
  onDone?: (reply: Reply, call: Call) => void;
  /** Return true if the screen now shows the failure itself, so that no toast is needed. */
  onFailed?: (failure: ApiError) => boolean | void;
  /** Receives the server's field problems. */
  form?: Form<Values>;
};

/** Puts each problem beside the field of that name, and tells whether every one found its field. */
function showBesideFields<Values extends FieldValues>(
  form: Form<Values>,
  { fields = {} }: ApiError,
): boolean {
  const problems = Object.entries(fields);
  const placed = problems.filter(([path]) => get(form.getValues(), path) !== undefined);
  for (const [path, message] of placed) form.setError(path as FieldPath<Values>, { message });
  return placed.length > 0 && placed.length === problems.length;
}

/**
 * Runs a mutation, one call at a time. A failure goes beside its fields or becomes a toast, whose
 * retry button repeats the same call and still ends in `onDone`.
 */
export function useWrite<Call, Reply, Values extends FieldValues>(
  [mutate]: Mutation<Call, Reply>,
  options: Options<NoInfer<Call>, NoInfer<Reply>, Values> = {},
): { run: (call: Call) => void; busy: boolean } {
  const { t } = useTranslation();
  const latest = useLatest(options);
  const [busy, setBusy] = useState(false);
  const running = useRef(false);
  const offersRetry = useRef(false);

  useEffect(
    () => (): void => {
      if (offersRetry.current) hideToast();
    },
    [],
  );

  function report(failure: ApiError, call: Call): void {
    const { form, onFailed } = latest.current;
    const besideFields = form && showBesideFields(form, failure);
    if (onFailed?.(failure) || besideFields || failure.code === 'signed_out') return;
    offersRetry.current = isTransient(failure);
    showToast({
      tone: 'danger',
      message: t(`problems.${failure.code}`),
      action: offersRetry.current
        ? { label: t('common.retry'), onPress: (): void => void run(call) }
        : undefined,
    });
  }

  function run(call: Call): void {
    if (running.current) return;
    if (offersRetry.current) hideToast();
    offersRetry.current = false;
    running.current = true;
    setBusy(true);
    void mutate(call)
      .unwrap()
      .finally(() => {
        running.current = false;
        setBusy(false);
      })
      .then(
        (reply) => latest.current.onDone?.(reply, call),
        (error: unknown) => report(toApiError(error), call),
      );
  }

  return { run, busy };
}
