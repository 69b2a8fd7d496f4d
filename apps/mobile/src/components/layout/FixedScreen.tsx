import type { ReactElement, ReactNode } from 'react';

import { Column } from '@/components/ui';

import { centredColumn, Frame, type FrameProps } from './Frame';
import { useRefresh } from './useRefresh';

type Props = FrameProps & { onRefresh?: () => unknown; children: ReactNode };

/** A screen without margins, for content that does its own scrolling. */
export function FixedScreen({ onRefresh, children, ...frame }: Props): ReactElement {
  return (
    <Frame {...frame} refresh={useRefresh(onRefresh)}>
      <Column grow gap="none" style={centredColumn(frame.wide)}>
        {children}
      </Column>
    </Frame>
  );
}
