import type { endpoints } from '@moving-quotes/core';
import type { HandlersOf } from './handler';
import { accountHandlers } from './account';
import { geoHandlers } from './geo';
import { noticeHandlers } from './notices';
import { partnerHandlers } from './partners';
import { requestHandlers } from './requests';
import { reviewHandlers } from './reviews';
import { supportHandlers } from './support';
import { uploadHandlers } from './uploads';
import { verificationHandlers } from './verification';

/** An endpoint without a handler fails to compile here. */
export const handlers: HandlersOf<typeof endpoints> = {
  ...accountHandlers,
  ...uploadHandlers,
  ...geoHandlers,
  ...verificationHandlers,
  ...partnerHandlers,
  ...requestHandlers,
  ...reviewHandlers,
  ...noticeHandlers,
  ...supportHandlers,
};
