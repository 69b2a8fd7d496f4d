import { accountEndpoints } from './account';
import { geoEndpoints } from './geo';
import { noticeEndpoints } from './notices';
import { partnerEndpoints } from './partners';
import { requestEndpoints } from './requests';
import { reviewEndpoints } from './reviews';
import { supportEndpoints } from './support';
import { uploadEndpoints } from './uploads';
import { verificationEndpoints } from './verification';

export * from './endpoint';
export {
  accountEndpoints,
  geoEndpoints,
  noticeEndpoints,
  partnerEndpoints,
  requestEndpoints,
  reviewEndpoints,
  supportEndpoints,
  uploadEndpoints,
  verificationEndpoints,
};

export const endpoints = {
  ...accountEndpoints,
  ...uploadEndpoints,
  ...geoEndpoints,
  ...verificationEndpoints,
  ...partnerEndpoints,
  ...requestEndpoints,
  ...reviewEndpoints,
  ...noticeEndpoints,
  ...supportEndpoints,
};
export type EndpointName = keyof typeof endpoints;
