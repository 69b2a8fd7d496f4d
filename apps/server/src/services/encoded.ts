import type { Page } from '@moving-quotes/core';

/** JSON that is already checked against its schema and encoded, and goes out as it is. */
export type Encoded<Value> = Buffer & { readonly encodes: Value };

const [START, COMMA] = [Buffer.from('{"items":['), Buffer.from(',')];

/** Joins items that are each given as the parts of their JSON. One without parts is left out. */
export function encodePage<Item>({ items, nextCursor }: Page<Buffer[]>): Encoded<Page<Item>> {
  const parts: Buffer[] = [START];
  for (const item of items) {
    if (item.length > 0 && parts.length > 1) parts.push(COMMA);
    parts.push(...item);
  }
  parts.push(Buffer.from(`],"nextCursor":${JSON.stringify(nextCursor)}}`));
  return Buffer.concat(parts) as Encoded<Page<Item>>;
}
