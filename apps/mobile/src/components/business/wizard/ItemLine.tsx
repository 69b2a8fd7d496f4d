import { catalog, limits } from '@moving-quotes/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChoiceChip, Column, IconButton, QuantityStepper, Row, Text } from '@/components/ui';
import type { Line } from '@/hooks/wizard/moveDraft';
import { useFormat } from '@/i18n/useFormat';

import { NoteField } from './NoteField';

type Props = { item: Line; onChange: (item: Line) => void };

/** A chosen item, with its quantity, its size and its note. */
export function ItemLine({ item, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const name = format.item(item.catalogId);
  const { sizes } = catalog[item.catalogId];
  const [hasNoteField, setHasNoteField] = useState(item.note !== '');
  const noteLabel = t('wizard.note', { name });

  return (
    <Column gap="sm">
      <Row wrap>
        <Text variant="bodyStrong">{name}</Text>
        <Row style={styles.controls}>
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
      </Row>
      {item.qty >= limits.itemQuantity && (
        <Text variant="small" ink="secondary">
          {t('problems.quantity_range')}
        </Text>
      )}
      {sizes && (
        <>
          <Text variant="small" ink="secondary">
            {t(item.qty > 1 ? 'wizard.largestSize' : 'wizard.sizeHint')}
          </Text>
          <Row wrap role="radiogroup" aria-label={t('wizard.size', { name })}>
            {sizes.map((size) => (
              <ChoiceChip
                key={size}
                role="radio"
                label={format.size(size)}
                selected={item.size === size}
                onPress={() => onChange({ ...item, size: item.size === size ? undefined : size })}
              />
            ))}
          </Row>
        </>
      )}
      {hasNoteField && (
        <NoteField
          autoFocus={item.note === ''}
          label={noteLabel}
          placeholder={t('wizard.noteExample')}
          value={item.note}
          onChangeText={(note) => onChange({ ...item, note })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ controls: { marginLeft: 'auto' } });
