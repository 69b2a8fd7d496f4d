import { isProblemCode, type ProblemCode } from '@moving-quotes/core';
import { z } from 'zod';

/** The server's problem codes, and the two ways of getting no answer. */
export type ErrorCode = ProblemCode | 'timeout' | 'unreachable';

export function isErrorCode(text: string): text is ErrorCode {
  return isProblemCode(text) || text === 'timeout' || text === 'unreachable';
}

const apiErrorSchema = z.object({
  code: z.string().transform((code): ErrorCode => (isErrorCode(code) ? code : 'internal_error')),
  status: z.number().optional(),
  /** Problem codes by the dotted path of the faulty field. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ApiError = z.infer<typeof apiErrorSchema>;

/** Reads the `error` of any query or mutation. */
export function toApiError(error: unknown): ApiError {
  return apiErrorSchema.safeParse(error).data ?? { code: 'internal_error' };
}

/** Whether the same call may well succeed if it is simply made again. */
export function isTransient({ code }: ApiError): boolean {
  return code === 'timeout' || code === 'unreachable' || code === 'unavailable';
}

/** Whether the server has said that this account may not see the record, so no copy may show either. */
export function isAccessDenied(error: unknown): boolean {
  const { status } = toApiError(error);
  return status === 403 || status === 404;
}
