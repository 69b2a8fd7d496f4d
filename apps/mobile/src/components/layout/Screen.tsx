import type { ReactElement, ReactNode, Ref } from 'react';
import { RefreshControl, ScrollView } from 'react-native';

import { Column } from '@/components/ui';
import type { Space } from '@/design-system';

import { centredColumn, Frame, type FrameProps } from './Frame';
import { useRefresh } from './useRefresh';

type Props = FrameProps & {
  /** Turns on pull to refresh, which spins until the returned promise settles. */
  onRefresh?: () => unknown;
  /** Between the screen's parts. */
  gap?: Space;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
};

export function Screen({
  onRefresh,
  gap = 'xl',
  scrollRef,
  children,
  ...frame
}: Props): ReactElement {
  const refresh = useRefresh(onRefresh);
  return (
    <Frame {...frame} refresh={refresh}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refresh && <RefreshControl {...refresh} />}
      >
        <Column gap={gap} padding="lg" style={centredColumn(frame.wide)}>
          {children}
        </Column>
      </ScrollView>
    </Frame>
  );
}
