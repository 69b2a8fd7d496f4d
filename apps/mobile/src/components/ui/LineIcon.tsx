import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { typeScale } from '@/design-system';

import { Icon } from './Icon';

/** An icon that stays level with the first line of the small text beside it, at any text size. */
export function LineIcon(icon: ComponentProps<typeof Icon>): ReactElement {
  const minHeight = typeScale.small.lineHeight * useWindowDimensions().fontScale;
  return (
    <View style={{ minHeight, justifyContent: 'center' }}>
      <Icon {...icon} />
    </View>
  );
}
