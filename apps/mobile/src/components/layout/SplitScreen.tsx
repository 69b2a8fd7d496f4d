import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column, Row } from '@/components/ui';
import { sizes, usePalette } from '@/design-system';

import { centredColumn, Frame, type FrameProps } from './Frame';

const SIDE_WIDTH = 440;

/** Whether the window has room for two panes. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.column + SIDE_WIDTH;
}

type Props = FrameProps & { side: ReactNode; children: ReactNode };

/** Two panes that scroll apart, so that one can be read against the other. */
export function SplitScreen({ side, children, ...frame }: Props): ReactElement {
  const borderColor = usePalette().line;
  const pane = (content: ReactNode): ReactElement => (
    <ScrollView tabIndex={0}>
      <Column gap="xl" padding="lg">
        {content}
      </Column>
    </ScrollView>
  );
  return (
    <Frame wide {...frame}>
      <Row grow gap="none" align="stretch" style={centredColumn(true)}>
        <Column grow>{pane(children)}</Column>
        <View style={[styles.side, { borderColor }]}>{pane(side)}</View>
      </Row>
    </Frame>
  );
}

const styles = StyleSheet.create({
  side: { width: SIDE_WIDTH, borderLeftWidth: StyleSheet.hairlineWidth },
});
