import { itemCount, type CatalogId, type ItemSize } from '@moving-quotes/core';

type Line = { catalogId: CatalogId; qty: number; size?: ItemSize | null };

export type ItemChange = {
  catalogId: CatalogId;
  was: number;
  now: number;
  /** The sizes that the item has now and did not have before. */
  newSizes: ItemSize[];
};

/** The items that an edit added, removed, recounted or gave another size. */
export function itemChanges(before: Line[], after: Line[]): ItemChange[] {
  const ids = new Set([...after, ...before].map((line) => line.catalogId));
  return [...ids].flatMap((catalogId) => {
    const earlier = before.filter((line) => line.catalogId === catalogId);
    const later = after.filter((line) => line.catalogId === catalogId);
    const newSizes = later.flatMap(({ size }) =>
      size && !earlier.some((line) => line.size === size) ? size : [],
    );
    const change = { catalogId, was: itemCount(earlier), now: itemCount(later), newSizes };
    return change.was !== change.now || newSizes.length > 0 ? change : [];
  });
}
