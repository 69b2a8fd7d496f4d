import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

export interface ReceivedPush {
  to: string;
  body: string;
  data: { opens: string; requestId?: string };
  priority?: string;
  /** The `performance.now()` of its arrival. */
  at: number;
}

export type ExpoStandIn = Awaited<ReturnType<typeof startExpo>>;

export const pushToken = (name: string) => `ExponentPushToken[${name}]`;

/** A token named `ticket-CODE` or `receipt-CODE` gets that error there. */
function answerFor(token: string, stage: 'ticket' | 'receipt') {
  const error = new RegExp(`${stage}-(\\w+)`).exec(token)?.[1];
  return error ? { status: 'error', message: error, details: { error } } : { status: 'ok' };
}

/**
 * Expo's push service on loopback, answering as its documentation says. A token named `foreign…`
 * belongs to another project. Each of `faults` spoils one call: an HTTP status, or no answer at all.
 */
export async function startExpo() {
  const received: ReceivedPush[] = [];
  const faults: (number | 'hang')[] = [];

  function send(messages: ReceivedPush[]): [status: number, reply: object] {
    if (messages.length > 100) return [400, { errors: [{ code: 'PUSH_TOO_MANY_NOTIFICATIONS' }] }];
    const tokens = messages.map(({ to }) => to);
    const details = {
      '@other/app': tokens.filter((token) => token.includes('foreign')),
      '@own/app': tokens.filter((token) => !token.includes('foreign')),
    };
    if (Object.values(details).every(({ length }) => length > 0))
      return [400, { errors: [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', details }] }];
    received.push(...messages.map((message) => ({ ...message, at: performance.now() })));
    return [200, { data: tokens.map((id) => ({ id, ...answerFor(id, 'ticket') })) }];
  }

  const server = createServer(async (request, response) => {
    const bytes = await buffer(request).catch(() => undefined);
    const fault = faults.shift();
    if (!bytes || fault === 'hang') return;
    if (fault) return void response.writeHead(fault).end();

    const isZipped = request.headers['content-encoding'] === 'gzip';
    const body = JSON.parse(String(isZipped ? gunzipSync(bytes) : bytes));
    const receiptOf = (id: string) => [id, answerFor(id, 'receipt')];
    const [status, reply] = request.url!.endsWith('/getReceipts')
      ? [200, { data: Object.fromEntries(body.ids.map(receiptOf)) }]
      : send(body);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(reply));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    env: { EXPO_BASE_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}` },
    received,
    faults,
    heardBy: (name: string) =>
      received.filter(({ to }) => to === pushToken(name)).map(({ body }) => body),
    stop: () => void server.close().closeAllConnections(),
  };
}
