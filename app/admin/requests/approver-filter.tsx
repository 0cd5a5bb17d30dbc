import { RecordFilter } from '@/app/admin/list-filters';
import { useScreenParams } from '@/hooks/use-screen-params';
import { approverApi } from '@/shared/api/approvers';

/** Shows only in a list that was opened from an approver's page. */
export function ApproverFilter() {
  const [{ approverId }] = useScreenParams();
  if (!approverId) return null;
  return <RecordFilter name="approverId" label="Approver" placeholder="All approvers" api={approverApi} />;
}
