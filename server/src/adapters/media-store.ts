// Stores media files by key in a directory, which several server processes may share.
import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** The store failed or timed out. */
export class MediaStoreError extends Error {}

export interface MediaStore {
  /** `key` is a relative path, such as `uploads/ID.jpg`. */
  put(key: string, content: Uint8Array): Promise<void>;
  get(key: string): Promise<Buffer<ArrayBuffer> | null>;
  delete(key: string): Promise<void>;
}

const TIMEOUT_MS = 10_000;

/** Renaming is atomic, so a reader never sees a partly written file. */
async function writeAtomically(filePath: string, content: Uint8Array): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, content, { flush: true });
  await rename(temporaryPath, filePath);
}

async function readIfPresent(filePath: string): Promise<Buffer<ArrayBuffer> | null> {
  try {
    return await readFile(filePath);
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return null;
    throw error;
  }
}

export function createDiskMediaStore(mediaDirectory: string, timeoutMs = TIMEOUT_MS): MediaStore {
  const rootDirectory = path.resolve(mediaDirectory);

  /** A system call on a hung network mount cannot be aborted, so the timeout only stops waiting for it. */
  function accessFile<Result>(key: string, access: (filePath: string) => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const filePath = path.resolve(rootDirectory, key);
      if (!filePath.startsWith(rootDirectory + path.sep))
        throw new Error(`Media key ${key} is outside the store`);
      const timer = setTimeout(
        () => reject(new MediaStoreError(`Access to media key ${key} timed out after ${timeoutMs} ms`)),
        timeoutMs,
      );
      void access(filePath)
        .then(resolve, (cause) => reject(new MediaStoreError(`Access to media key ${key} failed`, { cause })))
        .finally(() => clearTimeout(timer));
    });
  }

  return {
    put: (key, content) => accessFile(key, (filePath) => writeAtomically(filePath, content)),
    get: (key) => accessFile(key, readIfPresent),
    delete: (key) => accessFile(key, (filePath) => rm(filePath, { force: true })),
  };
}
