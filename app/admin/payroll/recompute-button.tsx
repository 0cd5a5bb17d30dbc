import { Button } from '@/components/ui/button';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { payrollApi } from '@/shared/api/payroll';

interface Draft {
  id: string;
  employeeId: string;
}

export const useRecompute = (draft: Draft) =>
  useAction(() => call(payrollApi.computeOne, draft), { done: 'Their draft is up to date' });

export function RecomputeButton(draft: Draft) {
  const recompute = useRecompute(draft);
  return (
    <Button
      size="small"
      kind="secondary"
      icon="refresh"
      label="Recompute"
      busy={recompute.busy}
      onPress={recompute.run}
    />
  );
}
