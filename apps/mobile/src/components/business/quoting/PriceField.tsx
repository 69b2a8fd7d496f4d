import { groupDigits, priceInWords, readPrice } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormTextField, Tappable, Text } from '@/components/ui';
import { corners, sizes, space, usePalette } from '@/design-system';
import type { QuoteForm } from '@/hooks/quoting/useQuoteValues';
import { useFormat } from '@/i18n/useFormat';

type Props = {
  form: QuoteForm;
  name: 'priceKrw' | `extraCharges.${number}.priceKrw`;
  label: string;
  /** An amount to show while the field is empty. */
  example: number;
  autoFocus?: boolean;
  /** Shown until there is an amount to echo. */
  hint?: string;
};

/** An amount in won, echoed in words. A number pad has no 만, so the field has a key for it. */
export function PriceField({ form, name, example, hint, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const typed = useWatch({ control: form.control, name }) ?? '';
  const price = readPrice(typed);
  return (
    <FormTextField
      {...field}
      control={form.control}
      name={name}
      inputMode="numeric"
      placeholder={t('quotes.example', { amount: groupDigits(example) })}
      hint={
        price
          ? t('quotes.priceEcho', { words: priceInWords(price), price: format.won(price) })
          : hint
      }
      trailing={
        <Tappable
          aria-label={t('quotes.manKey', { name: field.label })}
          disabled={!/^\d{1,4}$/.test(typed)}
          onPress={() => form.setValue(name, `${typed}만`, { shouldValidate: true })}
          style={[styles.key, { backgroundColor: palette.brandTint }]}
        >
          <Text variant="bodyStrong" ink="brand">
            만
          </Text>
        </Tappable>
      }
    />
  );
}

const styles = StyleSheet.create({
  key: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    borderRadius: corners.control,
  },
});
