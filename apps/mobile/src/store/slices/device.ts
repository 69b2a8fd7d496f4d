import { languages } from '@moving-quotes/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** What belongs to this device whoever is signed in. */
export const deviceStateSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', ...languages]),
  clockOffset: z.number(),
});
export type DeviceState = z.infer<typeof deviceStateSchema>;

const initialState: DeviceState = { appearance: 'system', language: 'system', clockOffset: 0 };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceChanged: (state, { payload }: PayloadAction<Partial<DeviceState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { deviceChanged } = deviceSlice.actions;
