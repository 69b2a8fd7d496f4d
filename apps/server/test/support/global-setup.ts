import type { TestProject } from 'vitest/node';
import { startExpo } from './expo-push';
import { startPostgres } from './postgres';

declare module 'vitest' {
  interface ProvidedContext {
    postgresUrl: string;
  }
}

/** One cluster serves the whole run; tests get their own databases from `freshDatabase`. */
export async function setup(project: TestProject): Promise<() => Promise<void>> {
  const postgres = await startPostgres();
  project.provide('postgresUrl', postgres.url);
  // No test may reach the real push service.
  const expo = await startExpo();
  Object.assign(process.env, expo.env);
  return async () => {
    expo.stop();
    await postgres.stop();
  };
}
