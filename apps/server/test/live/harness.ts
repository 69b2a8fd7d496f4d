import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import pg from 'pg';
import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';
import type { Actor } from '../support/builders';
import { startServer } from '../support/server-process';

/** The live service's code on PostgreSQL, in the mode where making a user takes no text message. */
export function startOn(DATABASE_URL: string, env: Record<string, string> = {}) {
  return startServer({ env: { DATABASE_URL, RATE_LIMIT: '1000000', ...env } });
}

export const times = <Result>(count: number, make: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

export async function query(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Locks a table against writes, so that a call can be caught in the middle of its transaction. */
export async function blockWrites(url: string, table: string) {
  const client = new pg.Client(url).on('error', () => undefined);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; lock table ${table} in exclusive mode`);
  const waiters = `select from pg_locks where relation = '${table}'::regclass and not granted`;
  return {
    client,
    caught: () => expect.poll(async () => (await client.query(waiters)).rowCount).toBeTruthy(),
    release: () => client.query('commit'),
  };
}

/** A user's socket, connected, and what it has heard. Like the app's, it reconnects by itself. */
export async function listen({ baseUrl, token }: Actor) {
  const socket = io(baseUrl, { auth: { token }, transports: ['websocket'], forceNew: true });
  onTestFinished(() => void socket.close());
  const heard: object[] = [];
  socket.onAny((event, news) => heard.push({ event, ...news }));
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  return { socket, heard };
}

/** An SMS gateway on loopback. Set `answer` to make it fail. */
export async function startGateway() {
  const messages: { to: string; text: string; headers: IncomingHttpHeaders }[] = [];
  const server = createServer(async (request, response) => {
    const message = (await json(request)) as { to: string; text: string };
    messages.push({ ...message, headers: request.headers });
    if (gateway.answer === 'hang up') request.socket.destroy();
    else response.writeHead(gateway.answer).end();
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const gateway = {
    url: `http://sender:p%40ss@127.0.0.1:${(server.address() as AddressInfo).port}/sms`,
    answer: 200 as number | 'hang up',
    messages,
    codeFor(phone: string) {
      const digits = phone.replaceAll('-', '').slice(1);
      return /\d{6}/.exec(messages.findLast(({ to }) => to === `+82${digits}`)!.text)![0];
    },
    stop: () => void server.close(),
  };
  return gateway;
}
