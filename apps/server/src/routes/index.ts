import type { endpoints } from '@moving-quotes/core';
import { accountHandlers } from './account';
import { adminHandlers } from './admin';
import { geoHandlers } from './geo';
import type { HandlersOf } from './handler';
import { partnerHandlers } from './partners';
import { requestHandlers } from './requests';
import { uploadHandlers } from './uploads';

/** An endpoint without a handler fails to compile here. */
export const handlers: HandlersOf<typeof endpoints> = {
  ...accountHandlers,
  ...uploadHandlers,
  ...geoHandlers,
  ...partnerHandlers,
  ...requestHandlers,
  ...adminHandlers,
};
