import { userSchema } from '@moving-quotes/core';
import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { Image } from 'expo-image';

import { hideToast } from '@/utils/toast';

import { accountResource } from './api';
import { server } from './api/server';
import { dropOutdated } from './cache/outdated';
import { subscribeToSaved } from './cache/saved';
import { closuresSlice } from './slices/closures';
import { deviceSlice } from './slices/device';
import { draftsSlice } from './slices/drafts';
import { sessionSlice, signedOut, tokenRefused, userRefreshed } from './slices/session';
import { signOutsSlice } from './slices/signOuts';
import { uploadsSlice } from './slices/uploads';

const reducer = combineSlices(
  server,
  sessionSlice,
  deviceSlice,
  draftsSlice,
  closuresSlice,
  signOutsSlice,
  uploadsSlice,
);

export type StoreState = ReturnType<typeof reducer>;
export type StoreDispatch = ThunkDispatch<StoreState, unknown, UnknownAction>;
export type Thunk<Result> = ThunkAction<Result, StoreState, unknown, UnknownAction>;
export type Store = EnhancedStore<StoreState> & { dispatch: StoreDispatch };

const reactions = createListenerMiddleware();

reactions.startListening({
  matcher: isAnyOf(signedOut, tokenRefused),
  async effect(_action, { dispatch }) {
    hideToast();
    dispatch(server.util.resetApiState());
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
});

// The session keeps its own copy of the user, so that the guards know the role with no network.
for (const { matchFulfilled } of [
  accountResource.endpoints.getAccount,
  accountResource.endpoints.updateAccount,
]) {
  reactions.startListening({
    predicate: (action) => matchFulfilled(action),
    effect: ({ payload }, { dispatch }) => void dispatch(userRefreshed(userSchema.parse(payload))),
  });
}

export function createStore(): Store {
  const store = configureStore({
    reducer,
    middleware: (defaults) => defaults().concat(reactions.middleware, server.middleware),
  });
  dropOutdated(store);
  subscribeToSaved(store);
  return store;
}
