import {
  endpoints,
  pathOf,
  type CallOf,
  type Endpoint,
  type EndpointName,
  type ErrorBody,
  type ReplyOf,
} from '@moving-quotes/core';

type Reply<Name extends EndpointName> = ReplyOf<(typeof endpoints)[Name]>;
type Call<Name extends EndpointName> = CallOf<(typeof endpoints)[Name]> & Pick<AnyCall, 'headers'>;
type CallArgs<Name extends EndpointName> =
  object extends Call<Name> ? [call?: Call<Name>] : [call: Call<Name>];

/** A call that need not fit its route, for trying bad input. */
export interface AnyCall {
  id?: string;
  query?: unknown;
  /** Sent as JSON, unless it is FormData. */
  body?: unknown;
  headers?: Record<string, string>;
}

export interface Outcome<Body> {
  ok: boolean;
  status: number;
  headers: Headers;
  /** The reply or the failure, whichever came. A photo comes as a Buffer. */
  body: Body & Partial<ErrorBody>;
}

export type Api = ReturnType<typeof apiClient>;

export function uploadForm(bytes: Uint8Array, name = 'photo.jpg', type = 'image/jpeg') {
  const form = new FormData();
  form.set('file', new File([new Uint8Array(bytes)], name, { type }));
  return form;
}

/** A client for every route in core's `endpoints`, over real HTTP. */
export function apiClient(baseUrl: string, token?: string) {
  /** Resolves with whatever the server answers. */
  async function attempt<Name extends EndpointName>(
    name: Name,
    { id, query, body, headers }: AnyCall = {},
  ): Promise<Outcome<Reply<Name>>> {
    const endpoint: Endpoint = endpoints[name];
    const url = new URL(pathOf(endpoint, id), baseUrl);
    for (const [key, value] of Object.entries(query ?? {})) {
      if (value !== undefined) url.searchParams.set(key, String(value));
    }

    const isForm = body instanceof FormData;
    const isJson = !isForm && endpoint.method !== 'GET';
    const response = await fetch(url, {
      method: endpoint.method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body === undefined ? {} : body) : isForm ? body : undefined,
    });

    const bytes = Buffer.from(await response.arrayBuffer());
    const isJsonReply = response.headers.get('content-type')?.includes('json');
    return {
      ok: response.ok,
      status: response.status,
      headers: response.headers,
      body: isJsonReply ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  /** Resolves with the reply, and throws if the call is refused. */
  async function call<Name extends EndpointName>(name: Name, ...[args]: CallArgs<Name>) {
    const { ok, status, body } = await attempt(name, args as AnyCall);
    if (!ok) throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
    return body as Reply<Name>;
  }

  return { baseUrl, attempt, call };
}
