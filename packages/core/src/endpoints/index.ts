import { accountEndpoints } from './account';
import { adminEndpoints } from './admin';
import { geoEndpoints } from './geo';
import { partnerEndpoints } from './partners';
import { requestEndpoints } from './requests';

export * from './endpoint';

export const endpoints = {
  ...accountEndpoints,
  ...geoEndpoints,
  ...partnerEndpoints,
  ...requestEndpoints,
  ...adminEndpoints,
};

export type EndpointName = keyof typeof endpoints;
