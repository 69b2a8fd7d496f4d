import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { runServer } from './lib/server.js';
import { announce, fail, ROOT } from './lib/shell.js';

const host =
  process.env.LAN_HOST ??
  Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address ??
  fail('This computer is on no network. Join the one that the phone is on, or set LAN_HOST.');
const apiUrl = `http://${host}:${(process.env.PORT ??= '3000')}`;
const expoArgs = process.argv.slice(2);

await runServer(['demo', '--lan']);

// Each build of Expo Go runs one SDK, and the stores hold only one build.
const [sdk] = createRequire(import.meta.url)('expo/package.json').version.split('.');
announce(`Scan the code with Expo Go for SDK ${sdk}, from https://expo.dev/go?sdkVersion=${sdk}`);
announce(`The phone will call ${apiUrl}. If it cannot reach that address, set LAN_HOST.`);
const expo = spawn(path.join(ROOT, 'node_modules/.bin/expo'), ['start', ...expoArgs], {
  cwd: path.join(ROOT, 'apps/mobile'),
  env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  stdio: 'inherit',
});
expo.on('exit', () => process.kill(process.pid, 'SIGTERM'));
process.on('exit', () => expo.kill());
