import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { measureDistance } from '../../src/geo';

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

const route = (distance) => JSON.stringify({ code: 'Ok', routes: [{ distance, duration: 110 }] });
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
