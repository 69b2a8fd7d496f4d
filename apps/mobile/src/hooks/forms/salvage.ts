import { get } from 'react-hook-form';
import type { z } from 'zod';

export type Salvaged<Value> = { value: Value | undefined; isWhole: boolean };

/**
 * Keeps as much of a stored value as fits its schema. A part that does not fit becomes its
 * counterpart in `blank`, or else is left out. Filling in a part that was absent loses nothing.
 */
export function salvage<Value>(
  schema: z.ZodType<Value>,
  stored: unknown,
  blank?: Value,
): Salvaged<Value> {
  const root = { value: structuredClone(stored) };
  const blanked = new Set<string>();
  let isWhole = true;

  /** Mends the part at this path, or else what holds it. False when nothing is left to try. */
  function mend(path: string[]): boolean {
    const key = path.at(-1);
    if (key === undefined) return false;
    const name = path.join('.');
    const above = path.slice(0, -1);
    const parent = (above.length > 0 ? get(root, above.join('.')) : root) as Record<
      string,
      unknown
    >;
    const isPresent = parent[key] !== undefined;
    const fallback = blanked.has(name) ? undefined : get({ value: blank }, name);

    if (Array.isArray(parent) && Number(key) < parent.length) parent.splice(Number(key), 1);
    else if (isPresent || fallback !== undefined) parent[key] = structuredClone(fallback);
    else return mend(above);
    blanked.add(name);
    isWhole &&= !isPresent;
    return true;
  }

  for (;;) {
    const { data, error } = schema.safeParse(root.value);
    const [issue] = error?.issues ?? [];
    if (!issue) return { value: data, isWhole };
    if (!mend(['value', ...issue.path.map(String)])) return { value: undefined, isWhole: false };
  }
}
