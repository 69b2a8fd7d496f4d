import { z } from 'zod';
import type { ProblemCode } from '../problems';

const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\u3164\ufeff]/g;
const DASHES = /[\u2010-\u2015\u2043\u2212\u2500\u30fc\u3161\ufe58\ufe63]/g;
// Normalising is quadratic in a run of combining marks, so long text goes a piece at a time.
const PIECE = /[^]{1,1024}/gu;

/** Undoes what pasting brings along: full-width forms, other dashes and invisible marks. */
export function plainTyping(typed: string): string {
  return typed
    .replace(INVISIBLE, '')
    .replace(DASHES, '-')
    .replace(PIECE, (piece) => piece.normalize('NFKC'))
    .trim();
}

/** A number as it was typed, without the spaces, dots and dashes that group its digits. */
export function ungrouped(typed: string): string {
  return plainTyping(typed).replace(/[\s.-]/g, '');
}

/** A text field whose value `read` turns into its one stored form, or into nothing. */
export function typedField<Value>(
  read: (typed: string) => Value | undefined,
  unreadable: ProblemCode,
): z.ZodPipe<z.ZodString, z.ZodTransform<Value, string>> {
  return z.string().transform((typed, context) => {
    const value = read(typed);
    if (value !== undefined) return value;
    context.addIssue({ code: 'custom', message: plainTyping(typed) ? unreadable : 'required' });
    return z.NEVER;
  });
}
