/** The control that starts a write: a button, which can retry it, or a dialog, which shows its error. */
export type WriteControl = { retry?: () => void; showsError?: boolean };

/** What a button or a dialog needs of `useWrite`. */
export type WriteStatus = {
  busy: boolean;
  /** True from a failed call until the next one, or until it is dismissed. */
  failed: boolean;
  /** What a dialog has to say about the failure. */
  error?: { message: string; canRetry: boolean };
  dismiss: () => void;
  attach: (control: WriteControl | null) => void;
};
