import { randomUUID } from 'node:crypto';
import { presentDay } from '@/server/features/time-records/present';
import { timeRecord } from '@/shared/api/time-records';

/** A day from `weekOf` as the API gives it, which takes real ids. */
export function shownDay(day, locked = undefined) {
  const withIds = (record) => ({ ...record, shift: { ...record.shift, id: randomUUID() }, officeId: null });
  const { current, ...record } = presentDay(day, locked);
  return timeRecord.encode({ ...withIds(record), current: current && withIds(current) });
}
