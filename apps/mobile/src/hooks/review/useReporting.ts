import { reasonSchema } from '@moving-quotes/core';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { WriteStatus } from '@/components/ui';
import { useReportReviewMutation } from '@/store';
import { showToast } from '@/utils/toast';

import { useSchemaForm } from '../forms/useSchemaForm';
import { useWrite } from '../forms/useWrite';

export type Reporting = {
  isOpen: boolean;
  write: WriteStatus;
  control: Control<{ reason: string }>;
  open: (reviewId: string) => void;
  send: () => void;
  close: () => void;
};

/** Reporting a review. A reason typed before the dialog was closed is there when it opens again. */
export function useReporting(): Reporting {
  const { t } = useTranslation();
  const [{ id, isOpen }, setTarget] = useState({ id: '', isOpen: false });
  const form = useSchemaForm(reasonSchema, { mode: 'onSubmit', defaultValues: { reason: '' } });
  const close = (): void => setTarget({ id, isOpen: false });

  function thank(): void {
    close();
    form.reset();
    showToast({ tone: 'success', message: t('reviews.reported') });
  }

  const write = useWrite(useReportReviewMutation(), {
    form,
    onDone: thank,
    lostReply: { provenBy: ['already_reported'], onDone: thank },
  });

  function open(reviewId: string): void {
    if (reviewId !== id) form.reset();
    setTarget({ id: reviewId, isOpen: true });
  }

  const send = form.handleSubmit((body) => write.run({ id, body }));
  return { isOpen, write, control: form.control, open, send, close };
}
