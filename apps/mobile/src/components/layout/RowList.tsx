import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

export function RowList<Item>(props: FlashListProps<Item>): ReactElement {
  // A new first row should come into view, not slip in above it.
  return <FlashList {...props} maintainVisibleContentPosition={{ disabled: true }} />;
}
