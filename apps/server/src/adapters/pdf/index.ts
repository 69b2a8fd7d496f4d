import { once } from 'node:events';
import { Worker, type WorkerOptions } from 'node:worker_threads';
import sharp from 'sharp';
import { refuse } from '../../errors';
import { isBundled } from '../../paths';
import { encode, type StoredImage } from '../images';
import type { Rendering } from './worker';

const TIME_LIMIT = 20_000;

function startWorker(options: WorkerOptions): Worker {
  if (isBundled) return new Worker(new URL('pdf-worker.js', import.meta.url), options);
  // A worker does not inherit the loader that runs this source.
  const [loader, source] = ['tsx/esm/api', new URL('worker.ts', import.meta.url).href];
  const script = `import('${loader}').then(({ register }) => (register(), import(${JSON.stringify(source)})))`;
  return new Worker(script, { ...options, eval: true });
}

/** Draws the pages one below the other. Each PDF gets a thread of its own, which takes all its memory with it. */
export async function readPdf(bytes: Buffer): Promise<StoredImage> {
  const worker = startWorker({ workerData: bytes });
  const signal = AbortSignal.timeout(TIME_LIMIT);
  const [rendering] = (await once(worker, 'message', { signal })
    .catch((error: unknown) => {
      if (signal.aborted) refuse('pdf_too_complex', 'file');
      throw error;
    })
    .finally(() => worker.terminate())) as [Rendering];

  if ('problem' in rendering) refuse(rendering.problem, 'file');
  const { pixels, width, height } = rendering;
  return encode(sharp(pixels, { raw: { width, height, channels: 3 } }));
}
