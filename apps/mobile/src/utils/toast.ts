import Toast from 'react-native-toast-message';

import type { Tone } from '@/design-system';

export type ToastContent = {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
};

const READING_TIME = 4000;
const ACTING_TIME = 10_000;

/** Each screen has an outlet of its own, so the toast on show is remembered between them. */
let current: { content: ToastContent; until: number } | undefined;

/** Gives the toast the rest of its time on the screen that has just come into view. */
export function resumeToast(): void {
  if (!current || current.until <= Date.now()) return;
  Toast.show({
    type: 'app',
    props: current.content,
    visibilityTime: current.until - Date.now(),
    onHide: () => (current = undefined),
  });
}

/** A failure is about the screen that it happened on, and does not follow the user to the next. */
export function dropFailureToast(): void {
  if (current?.content.tone === 'danger') current = undefined;
}

export function hideToast(): void {
  current = undefined;
  Toast.hide();
}

/** Returns a function that hides this toast, and leaves a later one alone. */
export function showToast(content: ToastContent): () => void {
  current = { content, until: Date.now() + (content.action ? ACTING_TIME : READING_TIME) };
  resumeToast();
  return () => {
    if (current?.content === content) hideToast();
  };
}
