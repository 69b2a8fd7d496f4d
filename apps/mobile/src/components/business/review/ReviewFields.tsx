import { characterCount, limits, type NewReview } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, FieldMessage, FormTextField } from '@/components/ui';
import { useProblemText } from '@/i18n/useProblemText';

import { StarPicker } from './Stars';

export function ReviewFields({ control }: { control: Control<NewReview> }): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const stars = useController({ control, name: 'stars' });
  const text = useWatch({ control, name: 'text' });
  return (
    <>
      <Column gap="xs">
        <StarPicker stars={stars.field.value} onChange={stars.field.onChange} />
        <FieldMessage error={problemText(stars.fieldState.error?.message)} />
      </Column>
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t('reviews.text')}
        placeholder={t('reviews.textPlaceholder')}
        hint={t('reviews.textHint', {
          typed: characterCount(text),
          fewest: limits.shortestReview,
          most: limits.noteLength,
        })}
      />
    </>
  );
}
