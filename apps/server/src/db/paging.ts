import { limits, type Page } from '@moving-quotes/core';
import { asc, desc, gt, lt, type Column, type SQL } from 'drizzle-orm';
import { refuse } from '../errors';

/** One row more than a page, to tell whether another page follows. */
export const PAGE_LIMIT = limits.pageSize + 1;

/** A cursor is the sort key of a page's last row: `length` whole numbers. */
export function readCursor(cursor: string | undefined, length: number): number[] | undefined {
  if (cursor === undefined) return undefined;
  const key = Buffer.from(cursor, 'base64url').toString().split('.');
  const isWellFormed = key.length === length && key.every((part) => /^\d{1,14}$/.test(part));
  return isWellFormed ? key.map(Number) : refuse('malformed_cursor', 'cursor');
}

export function toPage<Row, Item>(
  rows: Row[],
  keyOf: (row: Row) => number[],
  view: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limits.pageSize ? rows[limits.pageSize - 1] : undefined;
  return {
    items: rows.slice(0, limits.pageSize).map(view),
    nextCursor: last ? Buffer.from(keyOf(last).join('.')).toString('base64url') : null,
  };
}

export function wholePage<Item>(items: readonly Item[]): Page<Item> {
  return { items: [...items], nextCursor: null };
}

export interface Sortable<Row> {
  orderBy(order: SQL): { limit(count: number): PromiseLike<Row[]> };
}

/** Pages a query by order of arrival. `select` must apply the condition that it is given. */
export async function pageBySeq<Row extends { seq: number }, Item>(
  { seq, first, cursor }: { seq: Column; first: 'newest' | 'oldest'; cursor?: string },
  select: (afterCursor: SQL | undefined) => Sortable<Row>,
  view: (row: Row) => Item,
): Promise<Page<Item>> {
  const [beyond, direction] = first === 'newest' ? [lt, desc] : [gt, asc];
  const key = readCursor(cursor, 1);
  const rows = await select(key && beyond(seq, key[0]))
    .orderBy(direction(seq))
    .limit(PAGE_LIMIT);
  return toPage(rows, (row) => [row.seq], view);
}
