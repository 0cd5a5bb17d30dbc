import { bigint, boolean, char, customType, date, datetime, int, varchar } from 'drizzle-orm/mysql-core';
import { v7 } from 'uuid';
import { seal, unseal } from './data-key';
import type { StoredFormat } from './stored/format';

/** Ordered by time, so that new rows go to the end of an index. */
export const newId = (): string => v7();

export const uuid = customType<{ data: string }>({ dataType: () => 'char(36) character set ascii collate ascii_bin' });
export const primaryId = () => uuid().primaryKey().$defaultFn(newId);
/** Compared byte for byte, where the usual collation would take `peña` for `pena`. */
export const exactText = customType<{ data: string }>({
  dataType: () => 'varchar(190) character set utf8mb4 collate utf8mb4_bin',
});
export const words = (length: number) => varchar({ length });
/** One of a list of codes that the contract checks. The list can grow without a migration. */
export const code = <Code extends string>() => varchar({ length: 40 }).$type<Code>();
/** Some codes, joined by commas as `find_in_set` takes them. Equal sets are stored alike, so SQL can group by one. */
export const codeSet = <Code extends string>() =>
  customType<{ data: Code[]; driverData: string }>({
    dataType: () => 'varchar(500) character set ascii collate ascii_bin',
    toDriver: (codes) => [...new Set(codes)].sort().join(),
    fromDriver: (stored) => (stored ? (stored.split(',') as Code[]) : []),
  })();
export const calendarDate = () => date({ mode: 'string' });
export const clockTime = () => char({ length: 5 });
export const instant = () => datetime({ fsp: 3 });
export const centavos = () => bigint({ mode: 'number' });
export const flag = () => boolean().notNull().default(false);

/** Kept as text, which MySQL and MariaDB return alike. */
export const json = <Value>(format: StoredFormat<Value>) =>
  customType<{ data: Value; driverData: string }>({
    dataType: () => 'mediumtext',
    toDriver: format.write,
    fromDriver: format.read,
  })();

/** No other column has this type, since key rotation finds the sealed ones by it. */
export const SEALED_TYPE = 'longblob';

/** Encrypted under the operator's key, so it can't be searched or sorted in SQL. */
const sealed = <Value>(toBytes: (value: Value) => Buffer, fromBytes: (bytes: Buffer) => Value) =>
  customType<{ data: Value; driverData: Buffer }>({
    dataType: () => SEALED_TYPE,
    toDriver: (value) => seal(toBytes(value)),
    fromDriver: (stored) => fromBytes(unseal(stored)),
  })();

export const sealedBytes = () =>
  sealed<Buffer>(
    (bytes) => bytes,
    (bytes) => bytes,
  );
export const sealedFloats = () =>
  sealed<Float32Array>(
    (floats) => Buffer.from(floats.buffer, floats.byteOffset, floats.byteLength),
    (bytes) => new Float32Array(new Uint8Array(bytes).buffer),
  );
export const sealedText = () => sealed<string>((text) => Buffer.from(text), String);
/** With no format, it holds JSON of any shape, as the audit log and jobs do. */
export const sealedJson = <Value>(
  format: Pick<StoredFormat<Value>, 'read' | 'write'> = { write: JSON.stringify, read: JSON.parse },
) =>
  sealed<Value>(
    (value) => Buffer.from(format.write(value)),
    (bytes) => format.read(String(bytes)),
  );

/** What every record that HR maintains has. */
export const recordColumns = () => ({ id: primaryId(), version: int().notNull().default(1), archived: flag() });
