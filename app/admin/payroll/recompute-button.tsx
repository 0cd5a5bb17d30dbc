import { Button } from '@/components/ui/button';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { payrollApi } from '@/shared/api/payroll';

export function RecomputeButton(draft: { id: string; employeeId: string }) {
  const recompute = useAction(() => call(payrollApi.computeOne, draft), { done: 'Their draft is up to date' });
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
