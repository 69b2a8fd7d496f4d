import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Stacks';
import { Text } from './Text';

type Props = { label: string; value?: string; children?: ReactNode };

/** A label at the left, and its value, or something richer, at the right. */
export function FactRow({ label, value, children }: Props): ReactElement {
  return (
    <Row gap="lg" align="flex-start">
      <Text variant="small" ink="secondary" style={styles.label}>
        {label}
      </Text>
      <Column grow gap="xs" align="flex-end">
        {value ? (
          <Text selectable variant="smallStrong" align="right" style={styles.value}>
            {value}
          </Text>
        ) : null}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { maxWidth: '45%' }, value: { maxWidth: '100%' } });
