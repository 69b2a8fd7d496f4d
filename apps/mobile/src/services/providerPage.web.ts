import type { ProviderPage } from './providerPage';

/** The whole page goes and comes back, since phones' browsers block a pop-up that follows a call. */
export const providerPage: ProviderPage = {
  returnTo: 'web',
  open: async (url) => void location.assign(url),
};
