import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { customType } from 'drizzle-orm/mysql-core';
import type { StoredFormat } from './stored/format';

export const unpack = (stored: Buffer) => String(inflateRawSync(stored));

/** Compressed, for long and repetitive values that are written in bulk and read one at a time. */
export const packedJson = <Value>(format: StoredFormat<Value>) =>
  customType<{ data: Value; driverData: Buffer }>({
    dataType: () => 'mediumblob',
    toDriver: (value) =>
      deflateRawSync(format.write(value), { level: 1, chunkSize: 2048, windowBits: 11, memLevel: 4 }),
    fromDriver: (stored) => format.read(unpack(stored)),
  })();
