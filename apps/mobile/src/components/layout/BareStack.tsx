import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

/** A stack whose screens draw their own title bars. */
export function BareStack({ children }: { children?: ReactNode }): ReactElement {
  return <Stack screenOptions={{ headerShown: false }}>{children}</Stack>;
}
