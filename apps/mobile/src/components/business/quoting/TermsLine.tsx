import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldMessage } from '@/components/ui';
import type { QuoteForm } from '@/hooks/quoting/useQuoteValues';
import { useFormat } from '@/i18n/useFormat';

/** Sums up the remembered answers beside the button that sends them, since they may be out of view. */
export function TermsLine({ form: { control } }: { form: QuoteForm }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [crew, trucks, charges] = useWatch({ control, name: ['crew', 'trucks', 'extraCharges'] });
  const { submitCount } = useFormState({ control });
  const extras =
    charges &&
    (charges.length > 0
      ? t('quotes.extrasCount', { count: charges.length })
      : t('quotes.extrasNone'));
  return (
    <FieldMessage
      error={!charges && submitCount > 0 ? t('quotes.extrasRequired') : undefined}
      hint={[format.crew(crew), format.trucks(trucks), extras].filter(Boolean).join(' · ')}
    />
  );
}
