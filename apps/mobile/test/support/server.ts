import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const CLI = path.resolve(__dirname, '../../../../dist/server/cli.js');

/** Starts the built demo on throwaway data, and points the app at it. It needs `npm run build`. */
export async function startDemo() {
  const env = {
    NODE_ENV: 'production',
    PORT: '0',
    DATA_DIR: ':memory:',
    LOG_LEVEL: 'error',
  } as const;
  const server = spawn(process.execPath, [CLI, 'demo'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');

  for await (const line of createInterface(server.stdout)) {
    const [url] = /http:\/\/127\.0\.0\.1:\d+/.exec(line) ?? [];
    if (!url) continue;
    process.env.EXPO_PUBLIC_API_URL = url;
    return async () => {
      server.kill('SIGKILL');
      await exited;
    };
  }
  throw new Error('The server did not start.');
}
