import type { Address } from '@moving-quotes/core';

/** The street and unit in one line; empty for a masked address. */
export function streetOf({ label, detail }: Pick<Address, 'label' | 'detail'>): string {
  return [label, detail].filter(Boolean).join(' ');
}
