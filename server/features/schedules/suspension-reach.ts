import type { Context } from '@/server/services/context';
import { reachOf } from '@/server/services/reach';
import { invalid } from '@/shared/contract/api-error';

/** A suspension stops everyone who is at its offices, so only a role for all of those offices can make or change it. */
export function maySuspendAt(context: Context, officeIds: string[]) {
  const reach = reachOf(context, 'time');
  return reach === 'everyone' || (officeIds.length > 0 && officeIds.every((id) => reach.offices.includes(id)));
}

/** For someone who looks after some offices, choosing none means all of theirs. */
export function officesToSuspend(context: Context, chosen: string[] = []) {
  const reach = reachOf(context, 'time');
  if (reach !== 'everyone' && !chosen.length) return reach.offices;
  if (!maySuspendAt(context, chosen)) throw invalid({ officeIds: 'Choose only offices that you look after.' });
  return [...new Set(chosen)];
}
