/** A sign-in under way. It stays out of the address bar, where the number would be logged. */
export type Attempt = {
  phone?: string;
  /** Ties a new social identity to the number, once that is confirmed. */
  linkToken?: string;
  /** Proves that this app began the social sign-in whose ticket comes back. */
  verifier?: string;
};

export type AttemptStash = { read: () => Attempt; write: (attempt: Attempt) => void };

/** A phone keeps the app in memory while its user reads the message or visits a provider. */
export const attemptStash: AttemptStash = { read: () => ({}), write: () => undefined };
