import type { geoEndpoints } from '@moving-quotes/core';
import { wholePage } from '../db/paging';
import { refuse } from '../errors';
import { measureDistance, outlinesAround, regions, searchRegions } from '../geo';
import { nearestPlace, searchAddresses } from '../services/addresses/search';
import type { HandlersOf } from './handler';

export const geoHandlers: HandlersOf<typeof geoEndpoints> = {
  searchPlaces: async ({ context, query }) => wholePage(await searchAddresses(context.db, query.q)),
  reverseGeocode: async ({ context, query }) =>
    (await nearestPlace(context.db, query)) ?? refuse('outside_korea'),
  measureRoute: ({ context, query }) =>
    measureDistance(query.from, query.to, context.settings.OSRM_URL),
  listRegions: ({ query }) => wholePage(query.q ? searchRegions(query.q) : regions),
  listOutlines: ({ query }) => wholePage(outlinesAround(query.region)),
};
