import { brokenUniqueKey } from '@/server/db/errors';
import { conflict } from '@/shared/contract/api-error';
import type { RequestContext } from './handler';

const editedMeanwhile = () =>
  conflict('edited_meanwhile', 'Someone else changed these settings after you opened them. Nothing was saved.');

/** Saves settings whose table is keyed by version, unless they were edited from any version but the latest. */
export async function saveNextVersion<Settings extends { version: number }>(
  { input, audit }: Pick<RequestContext, 'audit'> & { input: Settings },
  { subject, before }: { subject: string; before: Settings },
  insert: (row: { version: number; settings: Settings }) => Promise<unknown>,
) {
  if (before.version !== input.version) throw editedMeanwhile();
  const settings = { ...input, version: input.version + 1 };
  audit({ subject, before, after: settings });
  await insert({ version: settings.version, settings }).catch((error: unknown) => {
    throw brokenUniqueKey(error) ? editedMeanwhile() : error;
  });
  return settings;
}
