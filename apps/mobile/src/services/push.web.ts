import type { Push } from './push';

/** A browser gets its news through the socket only. */
export const push: Push = {
  canAsk: async () => false,
  token: async () => undefined,
  stop: async () => undefined,
  onTap: () => () => undefined,
};
