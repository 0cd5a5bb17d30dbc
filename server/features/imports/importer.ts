import type { Reading } from '@/server/rules/imports/asking';
import type { Change } from '@/server/services/audit';
import { type Context, today } from '@/server/services/context';
import { shareToTry } from '@/server/services/trial';
import { watchPeople } from '@/server/services/undo/record';
import type { ImportPreview } from '@/shared/api/imports';
import type { DateRange } from '@/shared/calendar';
import type { Progress } from '@/shared/contract/follow-job';

export interface Source extends Reading {
  bytes: Buffer;
  fileName?: string;
}

export type Report = (progress: Progress) => Promise<void>;

/** What a file would do. The preview shows it, and the import works it out again and saves it. */
export interface Plan extends Partial<Pick<ImportPreview, 'layout' | 'unmatched' | 'loggedNames'>> {
  /** By label. */
  counts: Record<string, number>;
  changes: ImportPreview['changes'];
  /** Gives the stored records that it changed, for the audit log. Trials call it too, and are rolled back. */
  save(context: Context, report: Report): Promise<Change[] | void>;
}

/**
 * Every save starts here, so that it can be undone. It gives all the items, except in the trial of a large file, which
 * takes a share of its people at a time.
 */
export async function partToSave<Item>(
  context: Context,
  items: Item[],
  personOf: (item: Item) => string,
  dates?: DateRange,
) {
  await watchPeople(context.db, items.map(personOf), dates);
  const share = await shareToTry(context.db, today(context), () => items.map(personOf));
  const people = new Set(share);
  return share ? items.filter((item) => people.has(personOf(item))) : items;
}

const MOST_SHOWN = 500;

export const firstOf = <Item, Row>(items: Item[], describe: (item: Item) => Row) => ({
  rows: items.slice(0, MOST_SHOWN).map(describe),
  total: items.length,
});

export type Importer = (context: Context, source: Source) => Promise<Plan>;
