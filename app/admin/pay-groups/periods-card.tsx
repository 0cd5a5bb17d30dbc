import { useState } from 'react';
import type { z } from 'zod';
import { FormDialog } from '@/components/form/form-dialog';
import { DateField } from '@/components/form/picked-fields';
import { ReadOnlyContext } from '@/components/form/submission';
import { useRouteForm } from '@/components/form/use-route-form';
import { Pager } from '@/components/records/pager';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Pill } from '@/components/ui/pill';
import { ListRow } from '@/components/ui/rows';
import { QueryView } from '@/components/ui/states';
import { useAccess } from '@/hooks/use-access';
import { useApi } from '@/hooks/use-api';
import { paydayApi, type payPeriod, PERIOD_STATUSES } from '@/shared/api/pay-groups';
import { payrollApi } from '@/shared/api/payroll';
import { formatDay, formatRange } from '@/shared/format';

type Period = z.output<typeof payPeriod>;

function PaydayDialog({ period, onClose }: { period: Period; onClose: () => void }) {
  const form = useRouteForm(paydayApi.move, {
    initial: { id: period.id, payDate: period.payDate },
    done: 'Payday moved',
    onDone: onClose,
  });
  return (
    <FormDialog title={`Payday for ${formatRange(period)}`} form={form} submitLabel="Move payday" onClose={onClose}>
      <DateField
        control={form.control}
        name="payDate"
        label="Payday"
        hint="Only this period changes. Its pay is taxed in the year of its payday."
      />
    </FormDialog>
  );
}

export function PeriodsCard({ payGroupId }: { payGroupId: string }) {
  const movesPaydays = useAccess().holdsForGroup('payroll', payGroupId);
  const [offset, setOffset] = useState(0);
  const [moving, setMoving] = useState<Period>();
  const query = useApi(
    payrollApi.periods,
    { payGroupId, kind: 'regular', sort: 'start', descending: true, offset },
    { keepPrevious: true },
  );
  return (
    <Card title="Periods" subtitle="Each opens by itself on its first day.">
      <QueryView query={query}>
        {({ rows, total }) => (
          <Pager offset={offset} total={total} onMove={setOffset}>
            {rows.map((period) => (
              <ListRow
                key={period.id}
                title={formatRange(period)}
                detail={`Payday is ${formatDay(period.payDate)}`}
                trailing={
                  period.status === 'posted' ? (
                    <Pill tone="good" label={PERIOD_STATUSES.posted} />
                  ) : (
                    movesPaydays && (
                      <Button kind="secondary" size="small" label="Move payday" onPress={() => setMoving(period)} />
                    )
                  )
                }
              />
            ))}
          </Pager>
        )}
      </QueryView>
      {/* A group's officer moves its paydays, though the group's own form may be read-only for them. */}
      <ReadOnlyContext value={false}>
        {moving && <PaydayDialog period={moving} onClose={() => setMoving(undefined)} />}
      </ReadOnlyContext>
    </Card>
  );
}
