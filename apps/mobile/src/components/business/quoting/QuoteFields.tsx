import {
  missingServices,
  priceInWords,
  quoteTermsSchema,
  readPrice,
  services,
  typedPriceField,
  type QuoteTerms,
  type Service,
} from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { CheckRow, FormTextField, Notice, TitledGroup } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';

export const quoteFormSchema = quoteTermsSchema.extend({ priceKrw: typedPriceField });

type Props = {
  control: Control<z.input<typeof quoteFormSchema>, unknown, QuoteTerms>;
  wants: Service[];
};

export function QuoteFields({ control, wants }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const price = readPrice(useWatch({ control, name: 'priceKrw' }));
  const { value: includes = [], onChange } = useController({ control, name: 'includes' }).field;
  const leftOut = missingServices(wants, includes).map((service) => t(`terms.service.${service}`));

  const toggle = (service: Service, isOn: boolean): void =>
    onChange(services.filter((other) => (other === service ? isOn : includes.includes(other))));

  return (
    <>
      <FormTextField
        control={control}
        name="priceKrw"
        label={t('quotes.price')}
        placeholder="250,000"
        inputMode="numeric"
        hint={
          price
            ? t('quotes.priceEcho', { words: priceInWords(price), price: format.won(price) })
            : t('quotes.priceHint')
        }
      />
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
        <Notice tone="warning" message={t('quotes.leftOut', { services: leftOut.join(', ') })} />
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
