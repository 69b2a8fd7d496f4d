import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export interface TemporaryFile {
  write(chunks: AsyncIterable<Uint8Array>): Promise<void>;
  read(): Promise<Buffer>;
}

/**
 * Lends a file whose name is removed before anything is written to it. The system takes it back
 * however the process ends, and no server ever has to tell its own files from another's.
 */
export async function withTemporaryFile<Result>(
  use: (file: TemporaryFile) => Promise<Result>,
): Promise<Result> {
  const name = path.join(tmpdir(), `moving-quotes-${randomUUID()}`);
  const handle = await open(name, 'wx+', 0o600);
  try {
    await unlink(name);
    return await use({
      write: (chunks) => writeFile(handle, chunks),
      async read() {
        const { size } = await handle.stat();
        return (await handle.read(Buffer.alloc(size), 0, size, 0)).buffer;
      },
    });
  } finally {
    await handle.close();
  }
}
