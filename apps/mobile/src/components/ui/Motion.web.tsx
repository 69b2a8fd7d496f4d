import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { motions, type Animation } from '@/design-system';

import type { MotionProps } from './Motion';

/** The browser plays these itself, which spares the page Reanimated's script. */
export function Motion({ animation, style, ...rest }: MotionProps): ReactElement {
  const playing = !matchMedia('(prefers-reduced-motion)').matches && styles[animation];
  return <View style={[style, playing]} {...rest} />;
}

function css(animation: Animation): ViewStyle {
  const { keyframes, timing } = motions[animation];
  // React Native's style type lacks the animation properties of react-native-web.
  return { animationKeyframes: [keyframes], ...timing } as unknown as ViewStyle;
}

const styles = StyleSheet.create({ pulse: css('pulse'), slideUp: css('slideUp') });
