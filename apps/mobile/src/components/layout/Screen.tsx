import type { ReactElement, ReactNode, Ref } from 'react';
import { RefreshControl, ScrollView } from 'react-native';

import { Column } from '@/components/ui';

import { centredColumn, Frame, type FrameProps } from './Frame';
import { useRefresh } from './useRefresh';

type Props = FrameProps & {
  /** Turns on pull to refresh, which spins until the returned promise settles. */
  onRefresh?: () => unknown;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
};

export function Screen({ onRefresh, scrollRef, children, ...frame }: Props): ReactElement {
  const refresh = useRefresh(onRefresh);
  return (
    <Frame {...frame} refresh={refresh}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refresh && <RefreshControl {...refresh} />}
      >
        <Column gap="xl" padding="lg" style={centredColumn(frame.wide)}>
          {children}
        </Column>
      </ScrollView>
    </Frame>
  );
}
