/** The HTTP status and the English message of each code. */
export type ProblemTable = Record<string, readonly [status: number, message: string]>;
