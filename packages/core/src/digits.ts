/** `250000` as `250,000`, which is how both languages write it. */
export function groupDigits(amount: number): string {
  return amount.toLocaleString('en-US');
}
