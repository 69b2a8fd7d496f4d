import { sessionSchema, type Session } from '@moving-quotes/core';

import { sessionVault } from '@/services/sessionVault';
import { storedValue } from '@/services/storedValue';

import type { Store } from './createStore';
import { cacheRestored, cacheSchema, selectCache } from './offlineCache';
import { deviceChanged, deviceStateSchema } from './slices/device';
import { draftsRestored, draftsStateSchema } from './slices/drafts';
import { signedIn } from './slices/session';

/** A keychain that cannot be read, as after restoring a backup, means signing in again. */
async function readSession(): Promise<Session | undefined> {
  try {
    return sessionSchema.parse(JSON.parse((await sessionVault.read()) ?? ''));
  } catch {
    return undefined;
  }
}

/** Fills the store from the device, then keeps the device in step with it. */
export async function persist(store: Store): Promise<void> {
  const device = storedValue('device', deviceStateSchema);
  const drafts = storedValue('drafts', draftsStateSchema);
  const cache = storedValue('cache', cacheSchema);

  const [savedDevice, savedDrafts, savedCache, savedSession] = await Promise.all([
    device.read(),
    drafts.read(),
    cache.read(),
    readSession(),
  ]);
  if (savedDevice) store.dispatch(deviceChanged(savedDevice));
  if (savedDrafts) store.dispatch(draftsRestored(savedDrafts));
  if (savedSession) {
    store.dispatch(signedIn(savedSession));
    store.dispatch(cacheRestored(savedCache, savedSession.user.id));
  }

  let session = store.getState().session.current;

  function save(): void {
    const state = store.getState();
    device.write(state.device);
    drafts.write(state.drafts);
    cache.write(selectCache(state));
    if (state.session.current === session) return;

    // A change of account must not wait for the next tick: the page may be reloaded at once.
    session = state.session.current;
    const vaulted = session ? sessionVault.write(JSON.stringify(session)) : sessionVault.erase();
    Promise.all([vaulted, drafts.flush(), cache.flush()]).catch(console.warn);
  }

  save();
  store.subscribe(save);
}
