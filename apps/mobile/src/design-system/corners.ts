export const corners = { small: 8, control: 12, card: 16, sheet: 20, round: 999 } as const;
