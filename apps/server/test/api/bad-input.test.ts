import { endpoints, type Endpoint, type EndpointName } from '@moving-quotes/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { AnyCall } from '../support/api';
import { expectVerdict, serverForFile } from './setup';
import { arrangeCalls } from './valid-calls';

const { make, url } = await serverForFile();
const { customer, partner, calls } = await arrangeCalls(make);
const callers = { customer, partner, operator: await make.operator() };

const failure = { code: expect.any(String), message: expect.any(String) };
const cursorOf = (key: string) => Buffer.from(key).toString('base64url');
const awkward = [
  null,
  '',
  ' ',
  'a\0b',
  '\ud800',
  "'; --",
  '%',
  '9'.repeat(300),
  0,
  -1,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  true,
  [],
  [null],
  {},
  { length: 9 },
  '0000-00-00',
  '9999-12-31',
  'NaN,Infinity',
  'constructor',
  cursorOf('9'.repeat(14)),
  cursorOf(`2.${'9'.repeat(14)}.1`),
];
const generated = fc.sample(
  fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' })),
  { seed: 1, numRuns: 5 },
);

/** Copies of `value` with it, or one of its parts at any depth, replaced by `bad`. */
function spoiled(value: unknown, bad: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return [bad];
  const parts = Object.entries(value).flatMap(([key, part]) =>
    spoiled(part, bad).map((change) => Object.assign(structuredClone(value), { [key]: change })),
  );
  return [bad, ...parts];
}

const routes = Object.entries<Endpoint>(endpoints).filter(
  ([, { path, query, body }]) => query ?? body ?? path.includes(':id'),
) as [EndpointName, Endpoint][];

test.each(routes)(
  '%s answers bad values in every field with a clear refusal',
  async (name, { access }) => {
    const roles = typeof access === 'string' ? (['customer'] as const) : access;
    for (const bad of [...awkward, ...generated]) {
      // A URL can carry neither half a surrogate pair nor an object.
      const inUrl = Buffer.from(typeof bad === 'string' ? bad : JSON.stringify(bad)).toString();
      const { id, query, body } = calls[name];
      const attempts: AnyCall[] = [
        ...(id ? [{ id: inUrl, query, body }] : []),
        ...Object.keys(query ?? {}).map((key) => ({ id, query: { ...query!, [key]: inUrl } })),
        ...(body ? spoiled(body, bad).map((change) => ({ id, body: change })) : []),
      ];
      await Promise.all(
        roles.flatMap((role) =>
          attempts.map(async (call) => {
            const reply = await callers[role].attempt(name, call);
            expect(reply.status, JSON.stringify(call)).toBeLessThan(500);
            if (!reply.ok) expect(reply.body, JSON.stringify(call)).toMatchObject(failure);
          }),
        ),
      );
    }
  },
);

const JSON_TYPE = 'application/json';
const FORM_TYPE = 'multipart/form-data; boundary=b';
const FILE_PART = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';

test.each([
  ['/requests', JSON_TYPE, '{"a":', 400],
  ['/requests', JSON_TYPE, '', 400],
  ['/requests', JSON_TYPE, '{"__proto__":{"a":1}}', 400],
  ['/requests', JSON_TYPE, '['.repeat(40_000) + ']'.repeat(40_000), 400],
  ['/requests', 'text/plain', '{}', 415],
  ['/requests', FORM_TYPE, '--b--\r\n', 400],
  ['/requests/%E0%A4%A/cancel', JSON_TYPE, '{}', 400],
  ['/requests/%00/cancel', JSON_TYPE, '{}', 404],
  ['/nowhere', JSON_TYPE, '{}', 404],
  ['/uploads', JSON_TYPE, '{}', 415],
  ['/uploads', 'multipart/form-data', 'x', 400],
  ['/uploads', FORM_TYPE, 'x', 400],
  ['/uploads', FORM_TYPE, '--b--\r\n', 400],
  ['/uploads', FORM_TYPE, `${FILE_PART}cut short`, 400],
  ['/uploads', FORM_TYPE, `${FILE_PART}\r\n--b--\r\n`, 415],
  ['/uploads', FORM_TYPE, `${FILE_PART}a\r\n${FILE_PART}b\r\n--b--\r\n`, 400],
])('malformed call %# to %s as %s is refused', async (path, type, body, status) => {
  const headers = { authorization: `Bearer ${customer.token}`, 'content-type': type };
  const reply = await fetch(url + path, {
    method: 'POST',
    headers,
    body,
    signal: AbortSignal.timeout(20_000),
  });
  expect([reply.status, await reply.json()]).toMatchObject([status, failure]);
});

test.each(['', 'x', cursorOf('-1'), cursorOf('1.2')])(
  'the cursor %j is refused',
  async (cursor) => {
    for (const caller of [customer, partner])
      await expectVerdict(
        caller.attempt('listRequests', { query: { cursor } }),
        '400 malformed_cursor',
      );
  },
);

test('a body over the limit is told the limit', async () => {
  const reply = await customer.attempt('createInquiry', { body: { body: 'a'.repeat(103_000) } });
  expect([reply.status, reply.body.message]).toEqual([413, expect.stringContaining('100 KB')]);
});
