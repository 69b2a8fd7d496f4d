export const sizes = {
  /** Nothing tappable is smaller. */
  target: 44,
  control: 48,
  titleBar: 56,
  tabBar: 60,
  photoTile: 104,
  dialog: 420,
  /** The centred column that phone screens keep in a wide browser. */
  column: 560,
  wideColumn: 1120,
  icon: { small: 16, medium: 20, large: 24, huge: 32 },
} as const;
