import type { ProblemCode } from '@moving-quotes/core';
import { ApiError } from '../errors';

/** Above the longest list that any body has a use for, which is every region. */
const MAX_LIST_LENGTH = 300;

const problemByList = new Map<string, ProblemCode>([
  ['items', 'too_many_items'],
  ['photoUrls', 'too_many_photos'],
]);

/** A schema checks every element before a list's length, so a huge list is caught ahead of it. */
export function overlongListError(body: unknown): ApiError | undefined {
  // A queue, since a body may be nested deeper than the call stack goes.
  const queue: [path: string, value: unknown][] = [['', body]];
  for (const [path, value] of queue) {
    if (typeof value !== 'object' || value === null) continue;
    if (Array.isArray(value) && value.length > MAX_LIST_LENGTH) {
      const code = problemByList.get(path) ?? 'invalid';
      return new ApiError(code, { [path || 'body']: code });
    }
    for (const [key, child] of Object.entries(value))
      queue.push([path ? `${path}.${key}` : key, child]);
  }
  return undefined;
}
