/** Adds the service worker to the web export, and moves it to where the server looks for it. */
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { generateSW } from 'workbox-build';

const EXPORTED = '.expo/web-export';
const SERVED = '../../dist/web';

// Only the export's own files are stored, never an API reply. Pages come from the network whenever
// there is one, so a new build shows on the next load.
await generateSW({
  globDirectory: EXPORTED,
  globPatterns: ['index.html', '**/*.{js,css,woff2,ttf}'],
  globIgnores: [],
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  maximumFileSizeToCacheInBytes: 8_000_000,
  directoryIndex: null,
  runtimeCaching: [
    {
      urlPattern: ({ request }) => request.mode === 'navigate',
      handler: 'NetworkOnly',
      options: { precacheFallback: { fallbackURL: '/index.html' } },
    },
  ],
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: `${EXPORTED}/service-worker.js`,
});

await rm(SERVED, { recursive: true, force: true });
await mkdir(dirname(SERVED), { recursive: true });
await rename(EXPORTED, SERVED);
