import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsWide } from '@/components/layout';
import { Column } from '@/components/ui';

type Props = { first: ReactNode; children: ReactNode };

/** Two parts, one above the other, or side by side at a desk, where each would stretch too far to read. */
export function Halves({ first, children }: Props): ReactElement {
  const isWide = useIsWide();
  return (
    <Column gap={isWide ? 'xl' : 'md'} style={isWide && styles.sideBySide}>
      <Column grow={isWide}>{first}</Column>
      <Column grow={isWide}>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row' } });
