export const opacity = { pressed: 0.6, disabled: 0.4 } as const;
