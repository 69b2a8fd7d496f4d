import pino, { type Logger } from 'pino';

/** The innermost error; query wrappers quote their parameters in their own message. */
export function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? rootCause(error.cause) : error;
}

/** A message can quote what a user typed, so logs get only an error's kind and its call stack. */
function describeError(error: unknown): object {
  const { name, code, constraint, stack, message } = Object(rootCause(error)) as Partial<
    Record<'name' | 'code' | 'constraint' | 'stack' | 'message', string>
  >;
  const frames = stack?.replace(message ?? '', '').match(/(?<=^\s+at ).*/gm);
  return { name, code, constraint, frames };
}

export function createLogger(level: string): Logger {
  return pino(
    { level, serializers: { err: describeError, req: () => undefined, res: () => undefined } },
    // A write for each line would cost a busy server an eighth of its time. An exit flushes the rest.
    pino.destination({ sync: false, minLength: 4096, periodicFlush: 200 }),
  );
}
