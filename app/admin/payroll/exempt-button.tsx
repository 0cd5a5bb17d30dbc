import { answerSuggestion } from '@/app/admin/employees/contributions-card';
import { Button } from '@/components/ui/button';
import { useAction } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { contributionApi } from '@/shared/api/contributions';
import { payrollApi } from '@/shared/api/payroll';

/** It reads the suggestions afresh, so that it never undoes what a colleague has decided since the draft. */
export function ExemptButton({ periodId, employeeId }: { periodId: string; employeeId: string }) {
  const exempt = useAction(
    async () => {
      const { suggestions } = await call(contributionApi.get, { id: employeeId });
      for (const suggestion of suggestions) await answerSuggestion(employeeId, suggestion, 'exempt');
      await call(payrollApi.computeOne, { id: periodId, employeeId });
    },
    { done: 'Their draft is up to date' },
  );
  return <Button size="small" label="Exempt them" busy={exempt.busy} onPress={exempt.run} />;
}
