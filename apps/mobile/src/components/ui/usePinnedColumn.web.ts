import type { PinnedColumn } from './usePinnedColumn';

// React Native's style type lacks `sticky`, which the browser has.
const STICKY = { position: 'sticky', left: 0 } as unknown as PinnedColumn['pin'];

export function usePinnedColumn(): PinnedColumn {
  return { pin: STICKY };
}
