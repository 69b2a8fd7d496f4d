import { Platform } from 'react-native';

export { BareStack as default } from '@/components/layout';

/**
 * Home lies under a screen that was opened by its address, so a phone's back gesture has somewhere
 * to go. A browser goes by its own history.
 */
export const unstable_settings = Platform.OS === 'web' ? {} : { anchor: '(tabs)' };
