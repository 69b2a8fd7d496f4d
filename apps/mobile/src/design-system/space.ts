/** A 4-point scale. `lg` is the margin at screen edges. */
export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export type Space = keyof typeof space;
