import type { Api } from './api';

export const SOCIAL_VISIT = { provider: 'mock', returnTo: 'phone' } as const;

const follow = async (url: string) =>
  (await fetch(url, { redirect: 'manual' })).headers.get('location')!;

/** Does a browser's part as far as the provider's redirect to the server. */
export async function visitProvider(api: Api) {
  const { url, verifier } = await api.call('authorizeSocialSignIn', { body: SOCIAL_VISIT });
  return { verifier, callback: await follow(url) };
}

/** Does all of a browser's part, and gives the body that finishes the sign-in. */
export async function ticketFromProvider(api: Api) {
  const { verifier, callback } = await visitProvider(api);
  return { verifier, ticket: new URL(await follow(callback)).searchParams.get('ticket')! };
}
