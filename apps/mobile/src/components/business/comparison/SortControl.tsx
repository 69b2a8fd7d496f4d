import { quoteSorts, type QuoteSort } from '@moving-quotes/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, Tappable, Text } from '@/components/ui';
import { space } from '@/design-system';

type Props = { sort: QuoteSort; onChange: (sort: QuoteSort) => void };

/** Light enough to share a line with a heading. */
export function SortControl({ sort, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('comparison.sortBy')} gap="md">
      {quoteSorts.map((value) => {
        const selected = value === sort;
        return (
          <Tappable
            key={value}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(value)}
            style={styles.option}
          >
            {selected && <Icon name="checkmark" size="small" ink="brand" />}
            <Text
              variant={selected ? 'smallStrong' : 'small'}
              ink={selected ? 'brand' : 'secondary'}
            >
              {t(`comparison.sort.${value}`)}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
