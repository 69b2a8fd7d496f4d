import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { DeviceEventEmitter } from 'react-native';

type HeaderList = [string, string][];
type Headers = HeaderList | Record<string, string>;
type Part = { uri: string; headers: Headers };
type Body = { string?: string; formData?: Part[] };

export type Call = {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: Body;
  signal: AbortSignal;
  onProgress: (sent: number, total: number) => void;
};
export type Reply = { status: number; headers?: object; text: string };

const BOUNDARY = 'phone-boundary';

const entriesOf = (headers: Headers) =>
  Array.isArray(headers) ? headers : Object.entries(headers);

function multipart(parts: Part[]) {
  const pieces = parts.flatMap(({ uri, headers }) => [
    `--${BOUNDARY}\r\n`,
    ...entriesOf(headers).map(([name, value]) => `${name}: ${value}\r\n`),
    '\r\n',
    readFileSync(new URL(uri).pathname),
    '\r\n',
  ]);
  return Buffer.concat([...pieces, `--${BOUNDARY}--\r\n`].map((piece) => Buffer.from(piece)));
}

/** What the phone's operating system does with a call. A test may spy on it to answer by itself. */
export const network = {
  send: ({ method, url, headers, body, signal, onProgress }: Call) =>
    new Promise<Reply>((resolve, reject) => {
      const bytes = body.formData ? multipart(body.formData) : Buffer.from(body.string ?? '');
      const call = request(url, { method, headers, signal, agent: false }, (reply) => {
        const head = { status: reply.statusCode!, headers: reply.headers };
        text(reply).then((content) => resolve({ ...head, text: content }), reject);
      });
      if (body.formData)
        call.setHeader('content-type', `multipart/form-data; boundary=${BOUNDARY}`);
      call.on('error', reject).end(bytes, () => onProgress(bytes.length, bytes.length));
    }),
};

const running = new Map<number, AbortController>();
let lastId = 0;

async function run(id: number, method: string, url: string, headers: Headers, body: Body) {
  const emit = (event: string, ...args: unknown[]) => DeviceEventEmitter.emit(event, [id, ...args]);
  const controller = new AbortController();
  running.set(id, controller);
  try {
    const reply = await network.send({
      method,
      url,
      body,
      headers: Object.fromEntries(entriesOf(headers)),
      signal: controller.signal,
      onProgress: (sent, total) => emit('didSendNetworkData', sent, total),
    });
    emit('didReceiveNetworkResponse', reply.status, reply.headers ?? {}, url);
    emit('didReceiveNetworkData', reply.text);
    emit('didCompleteNetworkResponse', '', false);
  } catch (error) {
    emit('didCompleteNetworkResponse', String(error), false);
  }
  running.delete(id);
}

const common = {
  abortRequest: (id: number) => running.get(id)?.abort(),
  addListener() {},
  removeListeners() {},
};

/** The native modules under React Native's own XMLHttpRequest. */
export const nativeNetworking = {
  android: {
    ...common,
    sendRequest: (method: string, url: string, id: number, headers: Headers, body: Body) =>
      void run(id, method, url, headers, body),
  },
  ios: {
    ...common,
    sendRequest(
      { method, url, headers, data }: { method: string; url: string; headers: Headers; data: Body },
      onCreated: (id: number) => void,
    ) {
      onCreated(++lastId);
      void run(lastId, method, url, headers, data);
    },
  },
};
