import { byEmployee } from '@/server/features/employees/terms';
import { changePunches, lockPunches } from '@/server/features/punches/intake';
import type { Context } from '@/server/services/context';
import { notify } from '@/server/services/messages';
import { byId } from '@/shared/collections';
import type { Part } from './parts';

/** Sends late punches that were accepted together back to review. One that HR has decided on since stays as it is. */
export async function reopenLatePunches(context: Context, parts: Part[]) {
  const accepted = byId(parts.flatMap(({ latePunches }) => latePunches ?? []));
  const stored = await lockPunches(context.db, [...accepted.keys()]);
  const untouched = stored.filter(({ id, version }) => accepted.get(id)!.version === version);
  await changePunches(context.db, untouched, { status: 'rejected', note: null, inReview: true });
  await notify(
    context,
    [...byEmployee(untouched).keys()].map((employeeId) => ({
      employeeId,
      kind: 'punch',
      phrase: ['late_punches_reopened'],
    })),
  );
}
