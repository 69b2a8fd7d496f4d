import { getLocales } from 'expo-localization';

import { i18n, languageFor } from '@/i18n';
import { reads } from '@/store/cache/entries';
import { createStore } from '@/store/createStore';
import { persist } from '@/store/persistence';

export const store = createStore();

/** What each role's first screen shows. */
const FIRST_READS = { customer: ['listRequests'], partner: ['getVerification'], operator: [] };

/** Restores the device's state, and asks for the first screen's data before anything is drawn. */
async function boot(): Promise<void> {
  await persist(store);
  const { session, device } = store.getState();
  const role = session.current?.user.role;
  for (const name of role ? FIRST_READS[role] : []) {
    store.dispatch(reads.util.prefetch(name, undefined, {}));
  }
  await i18n.changeLanguage(languageFor(device.language, getLocales()));
}

export const booting = boot();
