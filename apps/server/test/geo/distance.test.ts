import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { distance } from '@turf/distance';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { measureDistance } from '../../src/geo';
import { districts } from '../../src/geo/districts';
import { polygonsOf } from '../../src/geo/shapes';
import { searchPlaces } from './without-import';

const from = { lat: 37.5, lon: 127 };
const to = { lat: 37.51, lon: 127.01 };
/** 1.42 km in a straight line, times 1.3. */
const estimate = { distanceKm: 1.8, approx: true, distanceRangeKm: null, crossesSea: false };

async function startOsrm(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

const route = (metres) =>
  JSON.stringify({ code: 'Ok', routes: [{ distance: metres, duration: 110 }] });
const refusal = (code) => JSON.stringify({ code, message: 'No way through' });

it('asks OSRM in lon,lat order, near the pins only, and rounds its answer', async () => {
  const asked = [];
  const url = await startOsrm((request, response) => {
    asked.push(request.url);
    response.end(route(1994.4));
  });
  expect(await measureDistance(from, to, `${url}/`)).toEqual({
    ...estimate,
    distanceKm: 2,
    approx: false,
  });
  expect(asked).toEqual([
    '/route/v1/driving/127,37.5;127.01,37.51?overview=false&generate_hints=false&radiuses=1000;1000',
  ]);
});

it.each([
  ['no route', 400, refusal('NoRoute')],
  ['no road near a pin', 400, refusal('NoSegment')],
  ['a refused coordinate', 400, refusal('InvalidValue')],
  ['both pins snapped to one spot', 200, route(0)],
  ['a distance that is no number', 200, route('far')],
  ['an empty list of routes', 200, JSON.stringify({ code: 'Ok', routes: [] })],
  ['a gateway page', 502, '<h1>Bad gateway</h1>'],
])('estimates after %s', async (_case, status, body) => {
  const url = await startOsrm((_request, response) => response.writeHead(status).end(body));
  expect(await measureDistance(from, to, url)).toEqual(estimate);
});

it.each<[string, RequestListener]>([
  ['drops the connection', (request) => request.destroy()],
  ['never answers', () => {}],
  ['stalls in mid-reply', (_request, response) => response.write('{"code":')],
])('estimates when OSRM %s', async (_case, listener) => {
  expect(await measureDistance(from, to, await startOsrm(listener))).toEqual(estimate);
});

it('estimates without OSRM', async () => {
  expect(await measureDistance(from, to, undefined)).toEqual(estimate);
});

it('gives 0 only for two pins on one point', async () => {
  const nextDoor = { ...from, lat: from.lat + 0.00001 };
  expect((await measureDistance(from, from, undefined)).distanceKm).toBe(0);
  expect((await measureDistance(from, nextDoor, undefined)).distanceKm).toBe(0.1);
});

describe('between pins that are only their districts’ centres', () => {
  const between = (a: string, b: string, osrmUrl?: string) =>
    measureDistance(searchPlaces(a)[0], searchPlaces(b)[0], osrmUrl);

  it.each([
    ['강남구 강남대로 396', '서초구 강남대로 399', 0, 0.1],
    ['제주시 한림읍', '제주시 구좌읍', 0, 70],
    ['서울 강남구', '부산 해운대구', 303, 390],
  ])('%s to %s is a range from %d km that holds %d', async (a, b, low, trueKm) => {
    const { distanceRangeKm } = await between(a, b);
    expect(distanceRangeKm?.[0]).toBe(low);
    expect(distanceRangeKm?.[1]).toBeGreaterThan(trueKm);
  });

  it('holds the straight line and the estimate between any two of their corners', async () => {
    const pin = fc
      .tuple(fc.constantFrom(...districts), fc.nat(), fc.boolean())
      .map(([district, index, isExact]) => {
        const corners = polygonsOf(district).flat(2);
        const [lon, lat] = corners[index % corners.length];
        return { truth: [lon, lat], point: isExact ? { lat, lon } : district.center, isExact };
      });
    await fc.assert(
      fc.asyncProperty(pin, pin, async (a, b) => {
        const { distanceRangeKm: range } = await measureDistance(a.point, b.point, undefined);
        expect(range === null).toBe(a.isExact && b.isExact);
        const straight = distance(a.truth, b.truth);
        expect(range?.[0] ?? 0).toBeLessThanOrEqual(straight);
        expect(range?.[1] ?? Infinity).toBeGreaterThanOrEqual(straight * 1.3);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('reaches further when the road must go a long way round', async () => {
    const url = await startOsrm((_request, response) => response.end(route(40_000)));
    expect(await between('강남구', '서초구', url)).toMatchObject({
      distanceKm: 40,
      distanceRangeKm: [0, 53],
    });
  });

  it.each([
    ['목포', '제주시', true],
    ['포항 북구', '울릉군', true],
    ['제주시', '서귀포시', false],
    ['거제시', '강화군', false],
  ])('%s to %s crosses the sea: %s', async (a, b, crossesSea) => {
    expect(await between(a, b)).toMatchObject({ crossesSea });
  });
});
