import { endpoints } from '@moving-quotes/core';

import { read } from './define';
import { server } from './server';

export const {
  useSearchPlacesQuery,
  useReverseGeocodeQuery,
  useLazyReverseGeocodeQuery,
  useMeasureRouteQuery,
  useListRegionsQuery,
  useListOutlinesQuery,
} = server.injectEndpoints({
  endpoints: (build) => ({
    searchPlaces: read(build, endpoints.searchPlaces),
    reverseGeocode: read(build, endpoints.reverseGeocode),
    measureRoute: read(build, endpoints.measureRoute),
    listRegions: read(build, endpoints.listRegions),
    listOutlines: read(build, endpoints.listOutlines),
  }),
});
