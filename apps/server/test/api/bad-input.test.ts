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

/** The replies to a route's valid call with `bad` in each of its fields in turn, from each role. */
function tryInEveryField(name: EndpointName, { access }: Endpoint, bad: unknown) {
  const roles = typeof access === 'string' ? (['customer'] as const) : access;
  // A URL can carry neither half a surrogate pair nor an object.
  const inUrl = Buffer.from(typeof bad === 'string' ? bad : JSON.stringify(bad)).toString();
  const { id, query, body } = calls[name];
  const attempts: AnyCall[] = [
    ...(id ? [{ id: inUrl, query, body }] : []),
    ...Object.keys(query ?? {}).map((key) => ({ id, query: { ...query!, [key]: inUrl } })),
    ...(body ? spoiled(body, bad).map((change) => ({ id, body: change })) : []),
  ];
  return Promise.all(
    roles.flatMap((role) =>
      attempts.map(async (call) => ({ call, ...(await callers[role].attempt(name, call)) })),
    ),
  );
}

// A browser calls this one, and is sent back to the app whatever it brings.
const apiRoutes = routes.filter(([name]) => name !== 'returnFromProvider');

test.each(apiRoutes)('%s refuses, in every field, values that fit none', async (name, endpoint) => {
  for (const bad of [[null], -1e308, 'a\0b']) {
    for (const { call, status, body } of await tryInEveryField(name, endpoint, bad)) {
      // In a URL everything is text, and only this text is wrong everywhere.
      if (call.query && typeof bad !== 'string') continue;
      expect([status, body], JSON.stringify(call)).toMatchObject([
        expect.toBeOneOf([400, 404]),
        failure,
      ]);
    }
  }
});

test.each(routes)('%s never fails on an odd value in any field', async (name, endpoint) => {
  for (const odd of [...awkward, ...generated]) {
    for (const { call, status, body } of await tryInEveryField(name, endpoint, odd)) {
      expect(status, JSON.stringify(call)).toBeLessThan(500);
      if (status >= 400) expect(body, JSON.stringify(call)).toMatchObject(failure);
    }
  }
});

test.each([
  ['createRequest', customer, 'items', 'too_many_items'],
  ['createRequest', customer, 'photoUrls', 'too_many_photos'],
  ['submitQuote', partner, 'includes', 'invalid'],
  ['submitVerification', partner, 'documents', 'invalid'],
] as const)(
  '%s refuses a huge list for its length alone (%#)',
  async (name, caller, list, code) => {
    const body = { ...calls[name].body!, [list]: Array<object>(33_000).fill({}) };
    const reply = await caller.attempt(name, { ...calls[name], body });
    expect([reply.status, reply.body.fields]).toEqual([400, { [list]: code }]);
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
