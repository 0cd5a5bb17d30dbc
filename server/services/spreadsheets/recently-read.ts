import type { Sheet } from '@/server/rules/imports/cells';
import { mapInTurns } from '@/server/services/turns';
import { IMPORT_LIMITS } from '@/shared/api/imports';
import { MINUTE_MS } from '@/shared/calendar';
import { sumOf } from '@/shared/money';

const KEPT_MS = 10 * MINUTE_MS;

/** Oldest first. Together they have no more cells than one file may. */
const recent = new Map<string, { sheets: Sheet[]; cells: number; expiry: NodeJS.Timeout }>();

function forget(key: string) {
  clearTimeout(recent.get(key)?.expiry);
  recent.delete(key);
}

/** Each of HR's choices asks for a new preview of the same file. They share its rows, which are frozen for that reason. */
export async function readOnce(key: string, read: () => Promise<Sheet[]>) {
  const known = recent.get(key);
  known?.expiry.refresh();
  if (known) return known.sheets;

  const sheets = await read();
  let cells = 0;
  for (const { rows } of sheets)
    await mapInTurns(Object.freeze(rows), (row) => void (cells += Object.freeze(row).length));
  forget(key);
  for (const oldest of recent.keys())
    if (cells + sumOf([...recent.values()], (file) => file.cells) > IMPORT_LIMITS.cells) forget(oldest);
  recent.set(key, { sheets, cells, expiry: setTimeout(forget, KEPT_MS, key).unref() });
  return sheets;
}
