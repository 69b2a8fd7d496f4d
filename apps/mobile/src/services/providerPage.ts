import { socialReturnUrls, type SocialAuthorize } from '@moving-quotes/core';
import { openAuthSessionAsync } from 'expo-web-browser';

export type ProviderPage = {
  returnTo: SocialAuthorize['returnTo'];
  /** Gives the query that the browser came back with, or nothing if the user closed it. */
  open: (url: string) => Promise<string | undefined>;
};

export const providerPage: ProviderPage = {
  returnTo: 'phone',
  async open(url) {
    const result = await openAuthSessionAsync(url, socialReturnUrls.phone);
    return result.type === 'success' ? /\?([^#]*)/.exec(result.url)?.[1] : undefined;
  },
};
