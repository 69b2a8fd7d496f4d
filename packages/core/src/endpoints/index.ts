import { accountEndpoints } from './account';
import { adminEndpoints } from './admin';
import { geoEndpoints } from './geo';
import { partnerEndpoints } from './partners';
import { requestEndpoints } from './requests';
import { uploadEndpoints } from './uploads';

export * from './endpoint';
export {
  accountEndpoints,
  adminEndpoints,
  geoEndpoints,
  partnerEndpoints,
  requestEndpoints,
  uploadEndpoints,
};

export const endpoints = {
  ...accountEndpoints,
  ...uploadEndpoints,
  ...geoEndpoints,
  ...partnerEndpoints,
  ...requestEndpoints,
  ...adminEndpoints,
};

export type EndpointName = keyof typeof endpoints;
