import { wholePage } from '../db/paging';
import { refuse } from '../errors';
import { measureDistance, outlinesAround, placeAt, regions, searchPlaces } from '../geo';
import type { Handlers } from './handler';

export const geoHandlers = {
  searchPlaces: ({ query }) => wholePage(searchPlaces(query.q)),
  reverseGeocode: ({ query }) => placeAt(query) ?? refuse('outside_korea'),
  measureRoute: ({ context, query }) =>
    measureDistance(query.from, query.to, context.settings.OSRM_URL),
  listRegions: () => wholePage(regions),
  listOutlines: ({ query }) => wholePage(outlinesAround(query.region)),
} satisfies Partial<Handlers>;
