import type { Findings } from '@/server/rules/imports/findings';
import type { Change } from '@/server/services/audit';
import type { Context } from '@/server/services/context';
import type { ImportChoices, ImportPreview } from '@/shared/api/imports';
import type { Progress } from '@/shared/contract/follow-job';

export interface Source {
  bytes: Buffer;
  choices: ImportChoices;
  findings: Findings;
}

/** What a file would do. The preview shows it, and the import works it out again and saves it. */
export interface Plan extends Partial<Pick<ImportPreview, 'layout' | 'unmatched'>> {
  /** By label. */
  counts: Record<string, number>;
  changes: ImportPreview['changes'];
  /** Gives the stored records that it changed, for the audit log. */
  save(report: (progress: Progress) => Promise<void>): Promise<Change[] | void>;
}

const MOST_SHOWN = 500;

export const firstOf = <Item, Row>(items: Item[], describe: (item: Item) => Row) => ({
  rows: items.slice(0, MOST_SHOWN).map(describe),
  total: items.length,
});

export type Importer = (context: Context, source: Source) => Promise<Plan>;
