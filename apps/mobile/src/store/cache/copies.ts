import type { Job, MoveRequest, Page } from '@moving-quotes/core';

import type { Entry } from './entries';

/** A request as one reply shows it. The same request may be in several. */
export type Copy = { request: MoveRequest; entry: Entry };

type Row = Job | MoveRequest;
type List = { pages: Page<Row>[] };

const LISTS = ['listRequests', 'listJobs'];

const requestIn = (row: Row): MoveRequest => ('request' in row ? row.request : row);

export const isDetail = ({ endpointName }: Entry): boolean => endpointName === 'getRequest';

export function copiesIn(entry: Entry): Copy[] {
  if (isDetail(entry)) return [{ request: entry.data as MoveRequest, entry }];
  if (!LISTS.includes(entry.endpointName)) return [];
  return (entry.data as List).pages.flatMap(({ items }) =>
    items.map((row) => ({ request: requestIn(row), entry })),
  );
}

/** The reply less this copy: a list keeps its other rows, and of a detail nothing is left. */
export function replyWithout({ request, entry }: Copy): unknown {
  if (isDetail(entry)) return undefined;
  const list = entry.data as List;
  const pages = list.pages.map((page) => ({
    ...page,
    items: page.items.filter((row) => requestIn(row) !== request),
  }));
  return { ...list, pages };
}
