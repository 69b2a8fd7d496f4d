import type { ReactElement } from 'react';

import type { PinLeft, TableScrollerProps } from './TableScroller';

// React Native's style type lacks `sticky`, which the browser has.
const PIN_LEFT = { position: 'sticky', left: 0 } as unknown as PinLeft;
const PINNED = { position: 'sticky', zIndex: 1 } as const;

/** A browser scrolls one box both ways, and pins things in it by itself. */
export function TableScroller({
  label,
  width,
  fits,
  head,
  foot,
  body,
  onScrollX,
}: TableScrollerProps): ReactElement {
  return (
    <div
      tabIndex={0}
      style={{ flex: '0 1 auto', overflow: 'auto' }}
      onScroll={({ currentTarget }) => onScrollX(currentTarget.scrollLeft)}
    >
      <div role="table" aria-label={label} style={{ width: fits ? '100%' : width }}>
        <div style={{ ...PINNED, top: 0 }}>{head}</div>
        {body(PIN_LEFT)}
        <div style={{ ...PINNED, bottom: 0 }}>{foot}</div>
      </div>
    </div>
  );
}
