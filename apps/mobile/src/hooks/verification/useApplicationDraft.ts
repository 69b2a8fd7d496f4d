import {
  issueTargets,
  type Application,
  type IssueTarget,
  type PartnerProfile,
} from '@moving-quotes/core';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useNow } from '@/contexts/clock';
import {
  applicationFormSchema,
  applicationSteps,
  applicationValuesSchema,
  fieldsOfStep,
  offeringOf,
  valuesOf,
  type ApplicationStep,
  type ApplicationValues,
} from './applicationForm';

import { useDraft } from '../forms/useDraft';
import { useSchemaForm } from '../forms/useSchemaForm';

const APPLICATION_DRAFT = {
  name: 'application',
  version: 1,
  schema: z.object({
    /** The submission that the draft started from. A newer one makes the draft obsolete. */
    basedOn: z.string().optional(),
    step: z.enum(applicationSteps),
    values: applicationValuesSchema,
  }),
};

export type ApplicationDraft = {
  form: UseFormReturn<ApplicationValues, unknown, Application>;
  steps: ApplicationStep[];
  step: ApplicationStep;
  goTo: (step: ApplicationStep) => void;
  /** Opens the first step that holds one of these fields. */
  goToFields: (fields: string[]) => void;
  /** What differs from the newest submission. */
  edited: IssueTarget[];
  discard: () => void;
};

function editedIn(values: Record<string, unknown>, profile: PartnerProfile | null): IssueTarget[] {
  if (!profile) return [];
  const sent = valuesOf(profile);
  return issueTargets.filter((name) => JSON.stringify(values[name]) !== JSON.stringify(sent[name]));
}

/** The application form and its current step, saved on the device at every change. */
export function useApplicationDraft(
  profile: PartnerProfile | null,
  openAt?: string,
): ApplicationDraft {
  const { draft, save, discard } = useDraft(APPLICATION_DRAFT);
  const basedOn = profile?.submissionId;
  const resumed = draft?.basedOn === basedOn ? draft : undefined;

  // An approved partner changes their service elsewhere, without review.
  const isApproved = profile?.verification === 'approved';
  const steps = applicationSteps.filter((step) => !isApproved || step !== 'service');
  const stepOf = (fields: string[]): ApplicationStep | undefined =>
    steps.find((step) => fieldsOfStep[step].some((field) => fields.includes(field)));

  const now = useNow();
  const schema = useMemo(() => applicationFormSchema(now), [now]);
  const form = useSchemaForm(schema, {
    defaultValues: {
      ...(resumed?.values ?? valuesOf(profile)),
      ...(isApproved && offeringOf(profile)),
    },
  });
  const edited = editedIn(useWatch({ control: form.control }), profile);

  const [step, setStep] = useState(() => {
    const faulty = profile?.issues.map(({ target }) => target) ?? [];
    const unfixed = faulty.filter((target) => !edited.includes(target));
    const wanted = openAt ?? stepOf(unfixed) ?? resumed?.step;
    return steps.find((other) => other === wanted) ?? 'business';
  });

  const onEdit = useEffectEvent(() => {
    save({ basedOn, step, values: form.getValues() });
    // An error goes as soon as it is put right, without waiting for its field to be left.
    void form.trigger(fieldsOfStep[step].filter((name) => form.getFieldState(name).invalid));
  });
  useEffect(() => {
    const subscription = form.watch(() => onEdit());
    return (): void => subscription.unsubscribe();
  }, [form]);

  function goTo(next: ApplicationStep): void {
    setStep(next);
    save({ basedOn, step: next, values: form.getValues() });
  }

  return {
    form,
    steps,
    step,
    goTo,
    goToFields: (fields) => goTo(stepOf(fields) ?? step),
    edited,
    discard,
  };
}
