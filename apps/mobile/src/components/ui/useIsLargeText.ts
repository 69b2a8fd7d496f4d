import { useWindowDimensions } from 'react-native';

const LARGE_SCALE = 1.3;

/** Whether the system's text is so large that things side by side should stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_SCALE;
}
