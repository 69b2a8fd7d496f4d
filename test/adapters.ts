import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished } from 'vitest';
import { startGateway } from '../apps/server/test/live/harness';
import { builders } from '../apps/server/test/support/builders';
import { pushToken, startExpo } from '../apps/server/test/support/expo-push';
import { startProvider } from '../apps/server/test/support/openid-provider';
import { startPostgres } from '../apps/server/test/support/postgres';
import { samplePdf } from '../apps/server/test/support/sample-pdf';
import { sampleImage, uniquePhone } from '../apps/server/test/support/samples';
import { runCli, startServer, type CliOptions } from '../apps/server/test/support/server-process';
import { ticketFromProvider } from '../apps/server/test/support/social-sign-in';

const ROAD_KM = 17.3;

async function startOsrm() {
  const reply = JSON.stringify({ code: 'Ok', routes: [{ distance: ROAD_KM * 1000 }] });
  const server = createServer((_, response) => response.end(reply)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Takes the live service through SMS, OpenID, OSRM, images, PDF and push, all on loopback. */
export async function expectEveryAdapter(cli: CliOptions) {
  const [postgres, gateway, expo, openId] = await Promise.all([
    startPostgres(),
    startGateway(),
    startExpo(),
    startProvider(),
  ]);
  for (const stop of [postgres.stop, gateway.stop, expo.stop, () => openId.provider.stop()])
    onTestFinished(stop);
  const env = {
    ...expo.env,
    ...openId.env,
    DATABASE_URL: await postgres.createDatabase(),
    SMS_WEBHOOK_URL: gateway.url,
    OSRM_URL: await startOsrm(),
  };
  const operatorPhone = uniquePhone();
  await runCli({ ...cli, env, args: ['operator', 'add', operatorPhone] });
  const server = await startServer({ ...cli, env, args: ['serve'] });
  onTestFinished(server.kill);

  const make = builders(server.url, { codeFor: gateway.codeFor, operatorPhone });
  const customer = await make.customer();
  const body = await ticketFromProvider(make.anonymous);
  expect(await make.anonymous.call('finishSocialSignIn', { body })).toHaveProperty('linkToken');

  for (const file of [await sampleImage(), await samplePdf()]) {
    const id = path.basename(await make.upload(customer, file));
    const stored = (await customer.call('getUpload', { id })) as Buffer;
    expect((await sharp(stored).metadata()).format).toBe('jpeg');
  }

  await customer.call('registerDevice', { body: { token: pushToken('own'), language: 'en' } });
  const request = await make.openRequest(customer);
  expect(request).toMatchObject({ distanceKm: ROAD_KM, approx: false });
  await make.quote(await make.approvedPartner(), request);
  await expect.poll(() => expo.heardBy('own')).toEqual(['A new quote has arrived.']);
  expect(await server.stop()).toBe(0);
}
