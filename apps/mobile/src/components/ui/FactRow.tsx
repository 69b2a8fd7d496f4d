import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Stacks';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

type Props = { label: string; value?: string; children?: ReactNode };

/** A label at the left, and its value, or something richer, at the right. Large text stacks them. */
export function FactRow({ label, value, children }: Props): ReactElement {
  const isStacked = useIsLargeText();
  const Line = isStacked ? Column : Row;
  return (
    <Line gap={isStacked ? 'none' : 'lg'} align={isStacked ? 'stretch' : 'flex-start'}>
      <Text variant="small" ink="secondary" style={!isStacked && styles.label}>
        {label}
      </Text>
      <Column grow={!isStacked} gap="xs" align={isStacked ? 'flex-start' : 'flex-end'}>
        {value ? (
          <Text selectable variant="smallStrong" align={isStacked ? 'left' : 'right'}>
            {value}
          </Text>
        ) : null}
        {children}
      </Column>
    </Line>
  );
}

const styles = StyleSheet.create({ label: { maxWidth: '45%' } });
