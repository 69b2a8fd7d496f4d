import { isProblemCode, type ProblemCode } from '@moving-quotes/core';
import { z } from 'zod';

/** The server's problem codes, and the two ways of getting no answer. */
export type FailureCode = ProblemCode | 'timeout' | 'unreachable';

export function isFailureCode(text: string): text is FailureCode {
  return isProblemCode(text) || text === 'timeout' || text === 'unreachable';
}

const callFailureSchema = z.object({
  code: z
    .string()
    .transform((code): FailureCode => (isFailureCode(code) ? code : 'internal_error')),
  status: z.number().optional(),
  /** Problem codes by the dotted path of the faulty field. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type CallFailure = z.infer<typeof callFailureSchema>;

/** Reads the `error` of any query or mutation. */
export function failureOf(error: unknown): CallFailure {
  return callFailureSchema.safeParse(error).data ?? { code: 'internal_error' };
}

/** Whether the same call may well succeed if it is simply made again. */
export function isPassing({ code }: CallFailure): boolean {
  return code === 'timeout' || code === 'unreachable' || code === 'unavailable';
}

/** Whether the server has said that this account may not see the record, so no copy may show either. */
export function isWithheld(error: unknown): boolean {
  const { status } = failureOf(error);
  return status === 403 || status === 404;
}
