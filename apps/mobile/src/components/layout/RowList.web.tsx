import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/** FlashList recycles rows out of document order, which keyboards and screen readers follow here. */
export function RowList<Item>(props: FlatListProps<Item>): ReactElement {
  // Each new page redraws every mounted row, so few are kept, and they are drawn in small batches.
  return <FlatList {...props} initialNumToRender={6} maxToRenderPerBatch={4} windowSize={4} />;
}
