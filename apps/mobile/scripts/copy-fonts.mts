/**
 * Refreshes assets/fonts from the subset that Pretendard publishes: Latin, jamo and the common
 * Hangul syllables. Its licence reserves the name, so a cut of our own could not be called Pretendard.
 */
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { convert } from 'fontverter';

const source = new URL('dist/', import.meta.resolve('pretendard/package.json'));
const target = new URL('../assets/fonts/', import.meta.url);

for (const weight of ['Regular', 'SemiBold', 'Bold']) {
  const name = `Pretendard-${weight}`;
  const woff2 = await readFile(new URL(`web/static/woff2-subset/${name}.subset.woff2`, source));
  await writeFile(new URL(`${name}.woff2`, target), woff2);
  await writeFile(new URL(`${name}.ttf`, target), await convert(woff2, 'sfnt'));
}
await copyFile(new URL('LICENSE.txt', source), new URL('OFL.txt', target));
