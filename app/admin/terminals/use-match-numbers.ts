import { useUndoNotice } from '@/app/admin/audit/use-undo-notice';
import { call } from '@/lib/api';
import { terminalNumberApi } from '@/shared/api/terminal-numbers';
import type { Sent } from '@/shared/contract/route';

export type Match = Sent<typeof terminalNumberApi.match>['matches'][number];

/** A match can turn waiting taps into punches, so its notice offers the undo. */
export function useMatchNumbers() {
  const showUndoable = useUndoNotice();
  return async (officeId: string, matches: Match[]) =>
    showUndoable('Matched', await call(terminalNumberApi.match, { officeId, matches }));
}
