import pLimit, { type LimitFunction } from 'p-limit';

type FairQueue = <Result>(accountId: string, work: () => Promise<Result>) => Promise<Result>;

/**
 * Runs at most `inAll` pieces of work at once. An account holds at most `perAccount` places, running
 * or in line, and the rest of its work joins the back of the line later, so accounts take turns.
 */
export function createFairQueue(most: { inAll: number; perAccount: number }): FairQueue {
  const shared = pLimit(most.inAll);
  const accounts = new Map<string, { limit: LimitFunction; unfinished: number }>();

  return async (accountId, work) => {
    const account = accounts.get(accountId) ?? { limit: pLimit(most.perAccount), unfinished: 0 };
    accounts.set(accountId, account);
    account.unfinished += 1;
    try {
      return await account.limit(() => shared(work));
    } finally {
      account.unfinished -= 1;
      if (account.unfinished === 0) accounts.delete(accountId);
    }
  };
}
