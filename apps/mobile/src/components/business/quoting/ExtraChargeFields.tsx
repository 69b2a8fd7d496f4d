import { extraChargeKinds, type ExtraChargeKind } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckRow, ChoiceChip, Row, Text, TitledGroup } from '@/components/ui';
import type { QuoteValues } from '@/hooks/quoting/quoteForm';
import type { QuoteForm } from '@/hooks/quoting/useQuoteValues';

import { PriceField } from './PriceField';

/** Either the promise of no extra charges, or the ones that may apply. */
export function ExtraChargeFields({ form }: { form: QuoteForm }): ReactElement {
  const { t } = useTranslation();
  const answer = useWatch({ control: form.control, name: 'extraCharges' });
  const charges = answer ?? [];
  const has = (kind: ExtraChargeKind): boolean => charges.some((charge) => charge.kind === kind);

  function change(next: QuoteValues['extraCharges']): void {
    form.clearErrors('extraCharges');
    form.setValue('extraCharges', next);
  }

  function toggle(kind: ExtraChargeKind): void {
    const next = has(kind)
      ? charges.filter((charge) => charge.kind !== kind)
      : [...charges, { kind, priceKrw: '' }];
    // Removing the last charge is not yet a promise that there are none.
    change(next.length > 0 ? next : null);
  }

  return (
    <TitledGroup title={t('quotes.extras')} gap="sm">
      <CheckRow
        label={t('quotes.noExtras')}
        checked={answer?.length === 0}
        onChange={(isPromised) => change(isPromised ? [] : null)}
      />
      <Text variant="small" ink="secondary">
        {t('quotes.someExtras')}
      </Text>
      <Row wrap role="group" aria-label={t('quotes.extras')}>
        {extraChargeKinds.map((kind) => (
          <ChoiceChip
            key={kind}
            label={t(`terms.extraCharge.${kind}`)}
            selected={has(kind)}
            onPress={() => toggle(kind)}
          />
        ))}
      </Row>
      {charges.map(({ kind }, index) => (
        <PriceField
          key={`${index}/${kind}`}
          form={form}
          name={`extraCharges.${index}.priceKrw`}
          label={t('quotes.chargeAmount', { name: t(`terms.extraCharge.${kind}`) })}
          example={20_000}
        />
      ))}
    </TitledGroup>
  );
}
