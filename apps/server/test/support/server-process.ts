import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const ROOT = path.resolve(import.meta.dirname, '../../../..');
const READY_LINE = /(http:\/\/127\.0\.0\.1:\d+)\D/;

/** The command as users get it. It needs `npm run build`, and starts much faster. */
export const BUNDLED_CLI = [process.execPath, path.join(ROOT, 'dist/server/cli.js')];
const SOURCE_CLI = [process.execPath, '--import=tsx', path.join(ROOT, 'apps/server/src/cli.ts')];

export interface CliOptions {
  args?: string[];
  /** The server's settings. Of the shell's, it inherits only the push stand-in's address. */
  env?: Record<string, string>;
  /** The program and its first arguments; the source tree's CLI by default. */
  command?: string[];
  cwd?: string;
}

export interface ServerProcess {
  url: string;
  pid: number;
  /** Everything written to stdout and stderr so far. */
  logs(): string;
  /** Sends SIGTERM and resolves with the exit code. */
  stop(): Promise<number | null>;
  /** Sends SIGKILL and resolves once the process is gone. */
  kill(): Promise<void>;
}

/** Starts a command and waits for nothing. */
export function launch({ args = ['demo'], env, command = SOURCE_CLI, cwd = ROOT }: CliOptions) {
  const { PATH, HOME, TMPDIR, TZ, EXPO_BASE_URL } = process.env;
  const [program, ...leadingArgs] = command;
  const child = spawn(program!, [...leadingArgs, ...args], {
    cwd,
    env: { PATH, HOME, TMPDIR, TZ, EXPO_BASE_URL, PORT: '0', DATA_DIR: ':memory:', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }

  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  const exited = once(child, 'close').then(([code]) => {
    process.off('exit', kill);
    return code as number | null;
  });
  return { child, exited, logs: () => output };
}

/** Runs a command that ends by itself, such as `operator add` or a refused start. */
export async function runCli(options: CliOptions) {
  const { exited, logs } = launch(options);
  return { exitCode: await exited, output: logs() };
}

/** Starts the real server, by default an in-memory demo on a free port, and waits until it is ready. */
export async function startServer(options: CliOptions = {}): Promise<ServerProcess> {
  const { child, exited, logs } = launch(options);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function watchForAddress() {
      const address = READY_LINE.exec(logs())?.[1];
      if (!address) return;
      child.stdout.off('data', watchForAddress);
      resolve(address);
    });
    exited.then((code) => reject(new Error(`The server exited with ${code}:\n${logs()}`)), reject);
  });

  return {
    url,
    pid: child.pid!,
    logs,
    stop() {
      child.kill('SIGTERM');
      return exited;
    },
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
