import type { geoEndpoints } from '@moving-quotes/core';
import { wholePage } from '../db/paging';
import { refuse } from '../errors';
import {
  measureDistance,
  outlinesAround,
  placeAt,
  regions,
  searchPlaces,
  searchRegions,
} from '../geo';
import type { HandlersOf } from './handler';

export const geoHandlers: HandlersOf<typeof geoEndpoints> = {
  searchPlaces: ({ query }) => wholePage(searchPlaces(query.q)),
  reverseGeocode: ({ query }) => placeAt(query) ?? refuse('outside_korea'),
  measureRoute: ({ context, query }) =>
    measureDistance(query.from, query.to, context.settings.OSRM_URL),
  listRegions: ({ query }) => wholePage(query.q ? searchRegions(query.q) : regions),
  listOutlines: ({ query }) => wholePage(outlinesAround(query.region)),
};
