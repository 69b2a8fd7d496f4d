import { fonts } from '@/design-system';
import { i18n, languageFor } from '@/i18n';
import { getLocales } from '@/services/locales';
import { reads } from '@/store/cache/entries';
import { createStore } from '@/store/createStore';
import { persist } from '@/store/persistence';

export const appStore = createStore();

/** What each role's first screen shows. */
const FIRST_READS = { customer: ['listRequests'], partner: ['getVerification'], operator: [] };

let booted = false;
export const hasBooted = (): boolean => booted;

/** Restores the device's state, and asks for the first screen's data before anything is drawn. */
async function boot(): Promise<void> {
  await Promise.all([persist(appStore), fonts.load()]);
  const { session, device } = appStore.getState();
  const role = session.current?.user.role;
  for (const name of role ? FIRST_READS[role] : []) {
    appStore.dispatch(reads.util.prefetch(name, undefined, {}));
  }
  await i18n.changeLanguage(languageFor(device.language, getLocales()));
  booted = true;
}

export const booting = boot();
