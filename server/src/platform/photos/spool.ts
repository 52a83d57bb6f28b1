import {createHash, randomUUID} from 'node:crypto';
import {open, unlink} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import pLimit from 'p-limit';
import {findDiskTrouble} from './disk-trouble';

// Many uploads at once would take all of Node's file threads, and health would wait for them.
const inTurn = pLimit(1);

export interface Spooled {
  sha256: string;
  read(): Promise<Buffer>;
}

/** Keeps an upload on disk until `work` ends, so that one which stalls or waits for its turn holds no memory. */
export async function withSpooled<Result>(
  chunks: AsyncIterable<Buffer>,
  work: (upload: Spooled) => Promise<Result>,
): Promise<Result> {
  const path = join(tmpdir(), `tsumoreshi-upload-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  try {
    // Without a name, it leaves nothing behind even if the process is killed.
    await unlink(path);
    const hash = createHash('sha256');
    let size = 0;
    for await (const chunk of chunks) {
      hash.update(chunk);
      size += chunk.length;
      await inTurn(() => file.appendFile(chunk));
    }
    return await work({
      sha256: hash.digest('hex'),
      read: async () =>
        (await file.read(Buffer.alloc(size), 0, size, 0)).buffer,
    });
  } finally {
    await file.close();
  }
}

export const findSpoolTrouble = (): Promise<string | null> =>
  findDiskTrouble(tmpdir(), 'The temporary directory');
