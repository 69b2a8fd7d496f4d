import { accountHandlers } from './account';
import { adminHandlers } from './admin';
import { geoHandlers } from './geo';
import type { Handlers } from './handler';
import { partnerHandlers } from './partners';
import { requestHandlers } from './requests';
import { uploadHandlers } from './uploads';

/** An endpoint without a handler fails to compile here. */
export const handlers: Handlers = {
  ...accountHandlers,
  ...uploadHandlers,
  ...geoHandlers,
  ...partnerHandlers,
  ...requestHandlers,
  ...adminHandlers,
};
