import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { isBundled } from '../paths';

export type FontWeight = 'Regular' | 'Bold';

/** Pretendard with every Hangul syllable. The build copies it beside the bundle. */
export function readFont(weight: FontWeight): Buffer {
  const name = `Pretendard-${weight}.otf`;
  return readFileSync(
    isBundled
      ? path.join(import.meta.dirname, 'fonts', name)
      : createRequire(import.meta.url).resolve(`pretendard/dist/public/static/${name}`),
  );
}
