import {
  problems,
  type ErrorBody,
  type FieldProblems,
  type ProblemCode,
} from '@moving-quotes/core';

/** A call that the rules turn down. Throwing one rolls back the transaction around it. */
export class ApiError extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly fields?: FieldProblems,
  ) {
    super(problems[code][1]);
  }

  get status(): number {
    return problems[this.code][0];
  }

  toBody(): ErrorBody {
    const [field] = Object.keys(this.fields ?? {});
    const message = field ? `${field}: ${this.message}` : this.message;
    return { code: this.code, message, fields: this.fields };
  }
}

export function refuse(code: ProblemCode, field?: string): never {
  throw new ApiError(code, field === undefined ? undefined : { [field]: code });
}

/** Refuses when a rule from core has found a problem. */
export function refuseIf(code: ProblemCode | undefined, field?: string): void {
  if (code) refuse(code, field);
}

/** The row that a lookup found. Missing and forbidden records look alike. */
export function firstOrNotFound<Row>(rows: Row[]): Row {
  return rows[0] ?? refuse('not_found');
}

/** Something that the person running the command must put right; printed without a stack. */
export class SetupError extends Error {}
