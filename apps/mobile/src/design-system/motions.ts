/** CSS animations, which both Reanimated and browsers play. */
export const motions = {
  pulse: {
    keyframes: { from: { opacity: 1 }, to: { opacity: 0.45 } },
    timing: {
      animationDuration: '900ms',
      animationDirection: 'alternate',
      animationIterationCount: 'infinite',
    },
  },
  slideUp: {
    keyframes: {
      from: { transform: [{ translateY: '100%' }] },
      to: { transform: [{ translateY: '0%' }] },
    },
    timing: { animationDuration: '240ms', animationTimingFunction: 'ease-out' },
  },
} as const;

export type Animation = keyof typeof motions;
