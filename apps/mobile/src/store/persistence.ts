import { sessionSchema } from '@moving-quotes/core';
import { z } from 'zod';

import { sessionVault, signOutVault, type Vault } from '@/services/sessionVault';
import { attemptStash } from '@/services/signInAttempt';
import { storedValue } from '@/services/storedValue';

import { restoreReplies, savedRepliesSchema, selectSavedReplies } from './cache/saved';
import type { Store } from './createStore';
import { deviceChanged, deviceStateSchema } from './slices/device';
import { draftsRestored, draftsStateSchema } from './slices/drafts';
import { attemptAdvanced, signedIn } from './slices/session';
import { signOutQueued } from './slices/signOuts';

/** A keychain that cannot be read, as after restoring a backup, means signing in again. */
async function readSecret<Value>(
  vault: Vault,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  try {
    return schema.parse(JSON.parse((await vault.read()) ?? ''));
  } catch {
    return undefined;
  }
}

function writeSecret(vault: Vault, value: object | null): Promise<void> {
  return value ? vault.write(JSON.stringify(value)) : vault.erase();
}

/** Fills the store from the device, then keeps the device in step with it. */
export async function persist(store: Store): Promise<void> {
  const device = storedValue('device', deviceStateSchema);
  const drafts = storedValue('drafts', draftsStateSchema);
  const replies = storedValue('cache', savedRepliesSchema);

  const [savedDevice, savedDrafts, savedReplies, savedSession, savedSignOuts] = await Promise.all([
    device.read(),
    drafts.read(),
    replies.read(),
    readSecret(sessionVault, sessionSchema),
    readSecret(signOutVault, z.array(z.string())),
  ]);
  if (savedDevice) store.dispatch(deviceChanged(savedDevice));
  if (savedDrafts) store.dispatch(draftsRestored(savedDrafts));
  store.dispatch(attemptAdvanced(attemptStash.read()));
  if (savedSession) store.dispatch(signedIn(savedSession));
  for (const token of savedSignOuts ?? []) store.dispatch(signOutQueued(token));
  store.dispatch(restoreReplies(savedReplies));

  let saved = store.getState();

  function save(): void {
    const previous = saved;
    saved = store.getState();
    const { session, signOuts } = saved;
    attemptStash.write(session.attempt);
    device.write(saved.device);
    drafts.write(saved.drafts);
    replies.write(selectSavedReplies(saved));

    if (signOuts !== previous.signOuts) {
      writeSecret(signOutVault, signOuts.length > 0 ? signOuts : null).catch(console.warn);
    }
    // A change of account must not wait for the next tick: the page may be reloaded at once.
    if (session.current !== previous.session.current) {
      const vaulted = writeSecret(sessionVault, session.current);
      Promise.all([vaulted, drafts.flush(), replies.flush()]).catch(console.warn);
    }
  }

  save();
  store.subscribe(save);
}
