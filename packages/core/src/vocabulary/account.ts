export const roles = ['customer', 'partner', 'operator'] as const;
export type Role = (typeof roles)[number];

export const languages = ['ko', 'en'] as const;
export type Language = (typeof languages)[number];

/** Stands in for the name of a deleted account; replies carry a flag beside it for translation. */
export const FORMER_USER = 'Former user';
