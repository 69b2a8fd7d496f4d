import Toast from 'react-native-toast-message';

import type { Tone } from '@/design-system';

export type ToastContent = {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
};

const READING_TIME = 4000;
const ACTING_TIME = 10_000;

export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'app',
    props: content,
    visibilityTime: content.action ? ACTING_TIME : READING_TIME,
  });
}

export function hideToast(): void {
  Toast.hide();
}
