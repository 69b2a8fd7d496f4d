export const roles = ['customer', 'partner', 'operator'] as const;
export type Role = (typeof roles)[number];

export const languages = ['ko', 'en'] as const;
export type Language = (typeof languages)[number];

/** Where the browser lands after a social sign-in, with `?ticket=` or `?error=`. */
export const socialReturnUrls = {
  web: '/social-return',
  phone: 'movingquotes://social-return',
} as const;

/** What a Korean online business shows about itself, in the usual order. */
export const businessDetails = [
  'name',
  'representative',
  'registrationNumber',
  'mailOrderNumber',
  'address',
  'phone',
  'email',
  'privacyOfficer',
] as const;

/** Stands in for the name of a deleted account; replies carry a flag beside it for translation. */
export const FORMER_USER = 'Former user';
