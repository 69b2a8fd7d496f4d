import { missingServices, services, type Service } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckRow, FormTextField, Notice, TitledGroup } from '@/components/ui';
import type { QuoteForm } from '@/hooks/quoting/useQuoteValues';
import { useFormat } from '@/i18n/useFormat';

import { CrewFields } from './CrewFields';
import { ExtraChargeFields } from './ExtraChargeFields';
import { PriceField } from './PriceField';

type Props = { form: QuoteForm; wants: Service[]; focusesPrice: boolean };

export function QuoteFields({ form, wants, focusesPrice }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { control } = form;
  const { value: includes, onChange } = useController({ control, name: 'includes' }).field;
  const leftOut = missingServices(wants, includes);

  const toggle = (service: Service, isOn: boolean): void =>
    onChange(services.filter((other) => (other === service ? isOn : includes.includes(other))));

  return (
    <>
      <PriceField
        form={form}
        name="priceKrw"
        label={t('quotes.price')}
        example={250_000}
        autoFocus={focusesPrice}
        hint={t('quotes.priceHint')}
      />
      <ExtraChargeFields form={form} />
      <CrewFields form={form} />
      <TitledGroup title={t('quotes.includes')} gap="none">
        {services.map((service) => (
          <CheckRow
            key={service}
            label={t(`terms.service.${service}`)}
            detail={wants.includes(service) ? t('quotes.wanted') : undefined}
            checked={includes.includes(service)}
            onChange={(isOn) => toggle(service, isOn)}
          />
        ))}
      </TitledGroup>
      {leftOut.length > 0 && (
        <Notice
          tone="warning"
          message={t('quotes.leftOut', { services: format.services(leftOut) })}
        />
      )}
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('quotes.note')}
        hint={t('quotes.noteHint')}
      />
    </>
  );
}
