/** A whole number as both languages write it: `250,000`. Intl would slow the app's start. */
export function groupDigits(amount: number): string {
  return String(amount).replace(/\B(?=(\d{3})+$)/g, ',');
}
