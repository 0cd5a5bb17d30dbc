import { useUndoNotice } from '@/app/admin/audit/use-undo-notice';
import type { rosterApi } from '@/shared/api/roster';
import type { Received } from '@/shared/contract/route';
import { countOf } from '@/shared/format';

/** Reports a bulk change of the roster, with its undo and any days that it couldn't touch. */
export function useRosterNotice() {
  const showUndoable = useUndoNotice();
  return (done: string, { leftAlone, undoId }: Received<typeof rosterApi.rotate>) =>
    showUndoable(leftAlone ? `${done}, with ${countOf(leftAlone, 'day')} left to another office` : done, { undoId });
}
