import {
  isProblemCode,
  withProblemCodes,
  type FieldProblems,
  type ProblemCode,
} from '@moving-quotes/core';
import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { isOutage } from '../db/postgres';
import { ApiError } from '../errors';
import { overlongListError } from './list-lengths';

const MOST_FIELDS_NAMED = 20;

function validationError(issues: z.core.$ZodIssue[]): ApiError {
  const fields: FieldProblems = {};
  for (const { path, message } of issues.slice(0, MOST_FIELDS_NAMED)) {
    fields[path.join('.') || 'body'] ??= isProblemCode(message) ? message : 'invalid';
  }
  return new ApiError(Object.values(fields)[0] ?? 'invalid', fields);
}

export const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input) => {
    const overlong = overlongListError(input);
    if (overlong) return { error: overlong };
    const result = schema.safeParse(input, withProblemCodes);
    return result.success
      ? { value: result.data }
      : { error: validationError(result.error.issues) };
  };

const problemByStatus: Record<number, ProblemCode> = {
  404: 'not_found',
  413: 'body_too_large',
  414: 'not_found',
  415: 'unsupported_media_type',
};

function problemOf(error: FastifyError): ProblemCode {
  const { statusCode = 500 } = error;
  if (statusCode < 500) return problemByStatus[statusCode] ?? 'malformed_request';
  return isOutage(error) ? 'unavailable' : 'internal_error';
}

/** Answers every error as `{code, message, fields?}`, and never with the error's own text. */
export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = error instanceof ApiError ? error : new ApiError(problemOf(error));
  if (apiError !== error && apiError.status >= 500)
    request.log.error({ err: error }, apiError.code);
  reply.status(apiError.status).type('application/json').send(apiError.toBody());
}
