export { BareStack as default } from '@/components/layout';

/** Home lies under a screen that was opened by its address, so there is always a way back. */
export const unstable_settings = { anchor: '(tabs)' };
