// Stores media files by key in a directory, which several server processes may share.
import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface MediaStore {
  /** `key` is a relative path, such as `uploads/ID.jpg`. */
  put(key: string, content: Uint8Array): Promise<void>;
  get(key: string): Promise<Buffer<ArrayBuffer> | null>;
  delete(key: string): Promise<void>;
}

export function createDiskMediaStore(mediaDirectory: string): MediaStore {
  const rootDirectory = path.resolve(mediaDirectory);

  function resolveKey(key: string): string {
    const filePath = path.resolve(rootDirectory, key);
    if (!filePath.startsWith(rootDirectory + path.sep))
      throw new Error(`Media key ${key} is outside the store`);
    return filePath;
  }

  return {
    async put(key, content) {
      const filePath = resolveKey(key);
      // Renaming is atomic, so a reader never sees a partly written file.
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(temporaryPath, content);
      await rename(temporaryPath, filePath);
    },
    async get(key) {
      try {
        return await readFile(resolveKey(key));
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return null;
        throw error;
      }
    },
    delete: (key) => rm(resolveKey(key), { force: true }),
  };
}
