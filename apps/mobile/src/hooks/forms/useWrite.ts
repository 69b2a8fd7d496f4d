import { useCallback, useEffect, useRef, useState } from 'react';
import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { WriteControl, WriteStatus } from '@/components/ui';
import { toApiError, isTransient, type ApiError, type ErrorCode } from '@/utils/apiError';
import { showToast } from '@/utils/toast';

import { useLatest } from './useLatest';

type Mutation<Call, Reply> = readonly [(call: Call) => { unwrap: () => Promise<Reply> }, unknown];
type Form<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'getValues' | 'setError'>;

/** How to tell that a call which got no answer was carried out after all. */
type LostReply<Call> = {
  /** Asked at every render, so it can read the screen's queries, which a failure refetches. */
  isDone?: (call: Call) => boolean;
  /** Refusals of a retry that mean the same, such as `already_reviewed`. */
  provenBy?: ErrorCode[];
  onDone?: (call: Call) => void;
};

type Options<Call, Reply, Values extends FieldValues> = {
  onDone?: (reply: Reply, call: Call) => void;
  /** Return true if the screen now shows the failure itself, so that nothing else need say it. */
  onFailed?: (failure: ApiError) => boolean | void;
  lostReply?: LostReply<Call>;
  /** Receives the server's field problems. */
  form?: Form<Values>;
};

export type Write<Call> = WriteStatus & { run: (call: Call) => void };

type Progress = Pick<WriteStatus, 'busy' | 'failed' | 'error'>;

/** `isDone` proves nothing about a call if it held before the call was sent. */
type Attempt<Call> = { call: Call; lookedDone: boolean };

const IDLE: Progress = { busy: false, failed: false };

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
 * Runs a mutation, one call at a time. A failure goes beside its fields, into the write's dialog or
 * else into a toast. No call is ever replayed: Retry presses the write's button again, which sends
 * what the form holds by then.
 */
export function useWrite<Call, Reply, Values extends FieldValues>(
  [mutate]: Mutation<Call, Reply>,
  options: Options<NoInfer<Call>, NoInfer<Reply>, Values> = {},
): Write<Call> {
  const { t } = useTranslation();
  const latest = useLatest(options);
  const [progress, setProgress] = useState(IDLE);
  const running = useRef(false);
  const unanswered = useRef<Attempt<Call>[]>([]);
  const control = useRef<WriteControl>(null);
  const hideFailure = useRef<() => void>(undefined);

  const attach = useCallback<WriteStatus['attach']>((next) => void (control.current = next), []);

  function dismiss(): void {
    hideFailure.current?.();
    setProgress(IDLE);
  }

  function finish(onDone: () => void): void {
    unanswered.current = [];
    dismiss();
    onDone();
  }

  function report(failure: ApiError): void {
    const { form, onFailed } = latest.current;
    const besideFields = form && showBesideFields(form, failure);
    const isShown = onFailed?.(failure) || besideFields || failure.code === 'signed_out';
    const error = { message: t(`problems.${failure.code}`), canRetry: isTransient(failure) };
    const { showsError, retry } = control.current ?? {};
    setProgress({ busy: false, failed: true, error: !isShown && showsError ? error : undefined });
    if (isShown || showsError) return;

    const action = { label: t('common.retry'), onPress: (): void => control.current?.retry?.() };
    hideFailure.current = showToast({
      tone: 'danger',
      message: error.message,
      action: error.canRetry && retry ? action : undefined,
    });
  }

  function fail(failure: ApiError, attempt: Attempt<Call>): void {
    const { lostReply } = latest.current;
    const [earlier] = unanswered.current;
    if (earlier && lostReply?.provenBy?.includes(failure.code))
      return finish(() => lostReply.onDone?.(earlier.call));
    if (isTransient(failure)) unanswered.current.push(attempt);
    report(failure);
  }

  function run(call: Call): void {
    if (running.current) return;
    running.current = true;
    hideFailure.current?.();
    setProgress({ busy: true, failed: false });
    const lookedDone = Boolean(latest.current.lostReply?.isDone?.(call));
    void mutate(call)
      .unwrap()
      .finally(() => (running.current = false))
      .then(
        (reply) => finish(() => latest.current.onDone?.(reply, call)),
        (error: unknown) => fail(toApiError(error), { call, lookedDone }),
      );
  }

  useEffect(() => {
    const { isDone, onDone } = options.lostReply ?? {};
    const carriedOut = unanswered.current.find(
      ({ call, lookedDone }) => !lookedDone && isDone?.(call),
    );
    if (carriedOut && !running.current) finish(() => onDone?.(carriedOut.call));
  });

  useEffect(() => (): void => hideFailure.current?.(), []);

  return { ...progress, run, dismiss, attach };
}
