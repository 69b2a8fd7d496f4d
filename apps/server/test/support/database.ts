import { inject } from 'vitest';
import { createDatabase } from './postgres';

/** The URL of a new, empty database in the run's shared cluster. */
export function freshDatabase(): Promise<string> {
  return createDatabase(inject('postgresUrl'));
}
