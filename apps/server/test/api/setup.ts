import { afterAll, expect } from 'vitest';
import type { Outcome } from '../support/api';
import { startClockedServer } from '../support/clocked-server';

/** One server for the tests of a file. */
export async function serverForFile() {
  const server = await startClockedServer();
  afterAll(server.close);
  return server;
}

/** `expected` is `ok`, or a refusal's status and code, such as `409 request_full`. */
export async function expectVerdict(attempt: Promise<Outcome<unknown>>, expected: string) {
  const { ok, status, body } = await attempt;
  expect(ok ? 'ok' : `${status} ${body.code}`).toBe(expected);
}
