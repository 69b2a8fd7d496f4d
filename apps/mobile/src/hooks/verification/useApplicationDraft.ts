import {
  offeringFields,
  type Application,
  type DocumentKind,
  type IssueTarget,
  type PartnerProfile,
} from '@moving-quotes/core';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { useNow } from '@/contexts/clock';

import { useSchemaForm } from '../forms/useSchemaForm';
import {
  applicationFormSchema,
  applicationSteps,
  fieldsOfStep,
  valuesOf,
  type ApplicationStep,
  type ApplicationValues,
} from './applicationForm';
import { touchedFields } from './edits';
import { useEdits, type Edits } from './useEdits';
import { useSavedApplication } from './useSavedApplication';

type Form = UseFormReturn<ApplicationValues, unknown, Application>;

export type ApplicationDraft = Edits & {
  form: Form;
  steps: ApplicationStep[];
  step: ApplicationStep;
  goTo: (step: ApplicationStep) => void;
  /** Opens the first step that holds one of these fields. */
  goToFields: (fields: string[]) => void;
  /** What the operator asked to have fixed, and has not been. */
  unfixed: IssueTarget[];
  /** Works after the screen has closed too, as a slow upload needs. */
  setDocument: (kind: DocumentKind, url: string) => void;
  discard: () => void;
};

/** Takes into the open form whatever changes on the server, and leaves the other edits alone. */
function useServerChanges(form: Form, profile: PartnerProfile | null): void {
  const base = useRef(valuesOf(profile));
  useEffect(() => {
    const latest = valuesOf(profile);
    for (const name of touchedFields(base.current, latest)) form.setValue(name, latest[name]);
    base.current = latest;
  }, [form, profile]);
}

/** The application form and its current step, saved on the device at every change. */
export function useApplicationDraft(
  profile: PartnerProfile | null,
  openAt?: string,
): ApplicationDraft {
  const { unsent, save, discard } = useSavedApplication(profile);
  const now = useNow();
  const schema = useMemo(() => applicationFormSchema(now), [now]);
  const form = useSchemaForm(schema, { defaultValues: unsent?.values ?? valuesOf(profile) });
  useServerChanges(form, profile);

  const edits = useEdits(profile, useWatch({ control: form.control, compute: (values) => values }));
  const faulty = profile?.issues.map(({ target }) => target) ?? [];
  const unfixed = faulty.filter((target) => !edits.edited.includes(target));

  // An approved partner changes their service elsewhere, unless they had begun to change it here.
  const [steps] = useState(() => {
    const hasService =
      profile?.verification !== 'approved' ||
      offeringFields.some((field) => edits.edited.includes(field) || faulty.includes(field));
    return applicationSteps.filter((step) => hasService || step !== 'service');
  });
  const stepOf = (fields: string[]): ApplicationStep | undefined =>
    steps.find((step) => fieldsOfStep[step].some((field) => fields.includes(field)));
  const [step, setStep] = useState(() => {
    const wanted = openAt ?? stepOf(unfixed) ?? unsent?.step;
    return steps.find((other) => other === wanted) ?? 'business';
  });

  const onEdit = useEffectEvent(() => {
    save({ step, values: form.getValues() });
    // An error goes as soon as it is put right, without waiting for its field to be left.
    void form.trigger(fieldsOfStep[step].filter((name) => form.getFieldState(name).invalid));
  });
  useEffect(() => {
    const subscription = form.watch(() => onEdit());
    return (): void => subscription.unsubscribe();
  }, [form]);

  function goTo(next: ApplicationStep): void {
    setStep(next);
    save({ step: next, values: form.getValues() });
  }

  function setDocument(kind: DocumentKind, url: string): void {
    form.setValue(`${kind}.url`, url);
    save({ step, values: form.getValues() });
  }

  return {
    ...edits,
    form,
    steps,
    step,
    goTo,
    goToFields: (fields) => goTo(stepOf(fields) ?? step),
    unfixed,
    setDocument,
    discard,
  };
}
