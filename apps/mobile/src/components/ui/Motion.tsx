import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { motions, type Animation } from '@/design-system';

export type MotionProps = ViewProps & { animation: Animation };

/** A view that plays one of the design system's animations, unless the user wants less motion. */
export function Motion({ animation, style, ...rest }: MotionProps): ReactElement {
  const { keyframes, timing } = motions[animation];
  const playing = !useReducedMotion() && { animationName: keyframes, ...timing };
  return <Animated.View style={[style, playing]} {...rest} />;
}
