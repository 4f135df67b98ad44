// Reads and writes small JSON values together with the version of their format.
import type { KeyValueStorage } from '../services/types';

interface StoredRecord<Value> {
  version: number;
  value: Value;
}

export interface StoredValue<Value> {
  read(storage: KeyValueStorage): Value | undefined;
  write(storage: KeyValueStorage, value: Value): void;
}

/** A release that changes the shape of `Value` raises `version` and migrates the earlier records in `read`. */
export function defineStoredValue<Value>(key: string, version: number): StoredValue<Value> {
  return {
    read(storage) {
      const text = storage.getString(key);
      const record = text === undefined ? undefined : (JSON.parse(text) as StoredRecord<Value>);
      return record?.version === version ? record.value : undefined;
    },
    write: (storage, value) => storage.set(key, JSON.stringify({ version, value })),
  };
}
