import { limits, noteText, type NewItem } from '@moving-quotes/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption, Column, IconButton, QuantityStepper, Row, TextField } from '@/components/ui';
import { useFormat } from '@/i18n/useFormat';
import { useProblemText } from '@/i18n/useProblemText';

type Props = { item: NewItem; onChange: (item: NewItem) => void };

/** A chosen item, with its quantity and its note. */
export function ItemLine({ item, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const name = useFormat().item(item.catalogId);
  const [hasNoteField, setHasNoteField] = useState(item.note !== '');
  const noteLabel = t('wizard.note', { name });

  return (
    <Column gap="sm">
      <Row>
        <Caption
          variant="bodyStrong"
          title={name}
          detail={item.qty >= limits.itemQuantity ? t('problems.quantity_range') : undefined}
        />
        {!hasNoteField && (
          <IconButton
            icon="create-outline"
            ink="secondary"
            label={noteLabel}
            onPress={() => setHasNoteField(true)}
          />
        )}
        <QuantityStepper
          name={name}
          value={item.qty}
          max={limits.itemQuantity}
          onChange={(qty) => onChange({ ...item, qty })}
        />
      </Row>
      {hasNoteField && (
        <TextField
          autoFocus={item.note === ''}
          label={noteLabel}
          placeholder={t('wizard.noteExample')}
          value={item.note}
          error={problemText(noteText.safeParse(item.note).error?.issues[0]?.message)}
          onChangeText={(note) => onChange({ ...item, note })}
        />
      )}
    </Column>
  );
}
