import { isAscii, isUtf8 } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { buffer } from 'node:stream/consumers';
import iconv from 'iconv-lite';
import { SetupError } from '../errors';
import { LayoutError, readEntrance, type Entrance, type SkipReason } from './entrances';

const PROVINCE_FILE = /^entrc_.*\.txt$/i;
const TEXT_FILE = /^[^.].*\.txt$/i;
const HEAD_BYTES = 4096;

async function filesAt(place: string): Promise<string[]> {
  const found = await stat(place).catch(({ code }: NodeJS.ErrnoException) => {
    throw new SetupError(
      `${place} ${code === 'ENOENT' ? 'does not exist' : `cannot be read (${code})`}.`,
    );
  });
  if (!found.isDirectory()) return [place];

  // The download may hold notes beside the provinces' files.
  const names = (await readdir(place)).sort();
  const wanted = names.some((name) => PROVINCE_FILE.test(name)) ? PROVINCE_FILE : TEXT_FILE;
  const files = names.filter((name) => wanted.test(name)).map((name) => path.join(place, name));
  if (files.length === 0) throw new SetupError(`${place} holds no entrc_*.txt files.`);
  return files;
}

/** What a file is, when its first bytes show that it is not CP949 text. */
function otherFormat(head: Buffer): string | undefined {
  if (head.toString('latin1', 0, 2) === 'PK') return 'a zip archive. Unpack it first';
  const advice = 'but 위치정보요약DB is CP949. Use the file as it was downloaded';
  if (head.includes(0)) return `UTF-16 or not text, ${advice}`;
  const lines = head.subarray(0, head.lastIndexOf('\n') + 1 || undefined);
  return !isAscii(lines) && isUtf8(lines) ? `UTF-8, ${advice}` : undefined;
}

/** The files at these paths, each checked for its encoding before any is read whole. */
export async function listEntranceFiles(paths: string[]): Promise<string[]> {
  const files = new Set((await Promise.all(paths.map(filesAt))).flat());
  for (const file of files) {
    const format = otherFormat(await buffer(createReadStream(file, { end: HEAD_BYTES })));
    if (format) throw new SetupError(`${file} is ${format}.`);
  }
  return [...files];
}

export async function* readEntrances(file: string): AsyncGenerator<Entrance | SkipReason> {
  const bytes = createReadStream(file);
  const text = iconv.decodeStream('cp949');
  bytes.on('error', (error) => text.emit('error', error));
  let lineNumber = 0;
  try {
    for await (const line of createInterface({ input: bytes.pipe(text), crlfDelay: Infinity })) {
      lineNumber += 1;
      if (line.trim()) yield readEntrance(line);
    }
  } catch (error) {
    if (!(error instanceof LayoutError)) throw error;
    throw new SetupError(
      `${file}, line ${lineNumber}: ${error.message}. This is not 위치정보요약DB as downloaded (CP949, no header).`,
    );
  } finally {
    bytes.destroy();
  }
}
