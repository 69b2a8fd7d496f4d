import { accountProblems } from './account';
import { addressProblems } from './address';
import { commonProblems } from './common';
import { marketProblems } from './market';
import { supportProblems } from './support';
import { uploadProblems } from './upload';
import { verificationProblems } from './verification';

export {
  accountProblems,
  addressProblems,
  commonProblems,
  marketProblems,
  supportProblems,
  uploadProblems,
  verificationProblems,
};

/** Everything that the server can refuse. */
export const problems = {
  ...commonProblems,
  ...accountProblems,
  ...verificationProblems,
  ...addressProblems,
  ...marketProblems,
  ...supportProblems,
  ...uploadProblems,
};

export type ProblemCode = keyof typeof problems;

/** Problem codes by the dotted path of the faulty field, such as `items.0.qty`. */
export type FieldProblems = Record<string, ProblemCode>;

export function isProblemCode(text: string): text is ProblemCode {
  return Object.hasOwn(problems, text);
}

/** Schemas report a problem code as the message; this keeps that code type-checked. */
export function problem(code: ProblemCode): { error: ProblemCode } {
  return { error: code };
}

/** Parse options that give a problem code to the issues for which a schema names none. */
export const withProblemCodes = {
  error: ({ input }: { input?: unknown }): ProblemCode => (input == null ? 'required' : 'invalid'),
};
