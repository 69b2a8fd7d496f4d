import path from 'node:path';

// This module runs from apps/server/src, or bundled from dist/server.
export const isBundled = path.basename(import.meta.dirname) === 'server';

export const MIGRATIONS_FOLDER = path.resolve(import.meta.dirname, '../migrations');
export const WEB_FOLDER = path.resolve(
  import.meta.dirname,
  isBundled ? '..' : '../../../dist',
  'web',
);
