import type { Instant } from '@moving-quotes/core';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut, tokenRefused } from './session';

/** Word that a customer's details have closed: on one request or, with no id, on all. */
export type Closure = { requestId?: string; at: Instant };

/** Closures are remembered, since a reply that was already on its way may still bring the details. */
export const closuresSlice = createSlice({
  name: 'closures',
  initialState: [] as Closure[],
  reducers: {
    contactClosed: {
      prepare: (requestId?: string) => ({ payload: { requestId, at: Date.now() } }),
      reducer: (state, { payload }: PayloadAction<Closure>) => [...state, payload],
    },
  },
  extraReducers: (builder) => builder.addMatcher(isAnyOf(signedOut, tokenRefused), () => []),
});

export const { contactClosed } = closuresSlice.actions;
