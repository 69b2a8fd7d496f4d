import { z } from 'zod';
import { addressText } from '../input/text';
import { pageOf } from '../wire/common';
import {
  distanceSchema,
  outlineSchema,
  placeSchema,
  pointQuerySchema,
  pointTextSchema,
  regionCodeSchema,
  regionSchema,
} from '../wire/geo';
import type { Endpoints } from './endpoint';

export const geoEndpoints = {
  searchPlaces: {
    method: 'GET',
    path: '/geo/search',
    summary: 'The places that typed text may mean, best first',
    access: 'signedIn',
    query: z.object({ q: addressText }),
    reply: pageOf(placeSchema),
  },
  reverseGeocode: {
    method: 'GET',
    path: '/geo/reverse',
    summary: 'The street address nearest to a point, or else its district',
    access: 'signedIn',
    query: pointQuerySchema,
    reply: placeSchema,
  },
  measureRoute: {
    method: 'GET',
    path: '/geo/route',
    summary: 'The distance between two points, each given as LAT,LON',
    access: 'signedIn',
    query: z.object({ from: pointTextSchema, to: pointTextSchema }),
    reply: distanceSchema,
  },
  listRegions: {
    method: 'GET',
    path: '/geo/regions',
    summary: 'Every province, each followed by its districts; or with `q`, those that it names',
    access: 'signedIn',
    query: z.object({ q: addressText.optional() }),
    reply: pageOf(regionSchema),
  },
  listOutlines: {
    method: 'GET',
    path: '/geo/outlines',
    summary: "A district's outline, followed by its neighbours'",
    access: 'signedIn',
    query: z.object({ region: regionCodeSchema }),
    reply: pageOf(outlineSchema),
  },
} as const satisfies Endpoints;
