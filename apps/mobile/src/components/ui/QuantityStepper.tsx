import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { corners, space, usePalette } from '@/design-system';

import { IconButton } from './IconButton';
import { Row } from './Stacks';
import { Text } from './Text';

type Props = {
  /** What is counted, which names the two buttons. */
  name: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max: number;
};

export function QuantityStepper({ name, value, onChange, min = 0, max }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Row gap="none" style={[styles.stepper, { backgroundColor: palette.muted }]}>
      <IconButton
        icon="remove"
        ink="brand"
        label={t('common.fewer', { name })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" variant="figure" align="center" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        ink="brand"
        label={t('common.more', { name })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { borderRadius: corners.control },
  value: { minWidth: space.xl },
});
