import type { Attempt, AttemptStash } from './signInAttempt';

const KEY = 'attempt';

/** Outlasts a reload and a visit to a provider, but not its tab. */
export const attemptStash: AttemptStash = {
  read: () => JSON.parse(sessionStorage.getItem(KEY) ?? '{}') as Attempt,
  write: (attempt) => sessionStorage.setItem(KEY, JSON.stringify(attempt)),
};
