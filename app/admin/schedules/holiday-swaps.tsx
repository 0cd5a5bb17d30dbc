import { useState } from 'react';
import { GroupFields } from '@/app/admin/group-fields';
import { FormDialog } from '@/components/form/form-dialog';
import { DateField } from '@/components/form/picked-fields';
import { useRouteForm } from '@/components/form/use-route-form';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { useAccess } from '@/hooks/use-access';
import { useAction, useApi } from '@/hooks/use-api';
import { call } from '@/lib/api';
import { holidayApi, holidaySwapApi } from '@/shared/api/holidays';
import type { Received } from '@/shared/contract/route';
import { formatDay } from '@/shared/format';

type Holiday = Received<typeof holidayApi.get>;

function SwapDialog({ holiday: { id, name, date }, onClose }: { holiday: Holiday; onClose: () => void }) {
  const form = useRouteForm(holidaySwapApi.add, { initial: { id }, done: 'Holiday swapped', onDone: onClose });
  return (
    <FormDialog title={`Swap ${name}`} submitLabel="Swap it" form={form} onClose={onClose}>
      <Text>
        {`${formatDay(date)} becomes an ordinary day for them, and the holiday’s pay and day off move to the new day. The law asks that they agree to it.`}
      </Text>
      <GroupFields control={form.control} />
      <DateField
        control={form.control}
        name="date"
        label="New day"
        hint="Whoever is off on that day anyway, or has left by then, keeps the holiday on its own date."
      />
    </FormDialog>
  );
}

function RemoveSwapButton({ id }: { id: string }) {
  const remove = useAction(() => call(holidaySwapApi.remove, { id }), {
    confirm: {
      title: 'Remove this swap?',
      message: 'They have the holiday on its own date again.',
      action: 'Remove swap',
      destructive: true,
    },
    done: 'Swap removed',
  });
  return <Button kind="quiet" size="small" label="Remove" busy={remove.busy} onPress={remove.run} />;
}

/** It reads the holiday itself, since the form around it keeps the copy that it opened with. */
export function HolidaySwaps({ id }: { id: string }) {
  const holiday = useApi(holidayApi.get, { id }).data;
  const maySwap = useAccess().mayCall(holidaySwapApi.add);
  const [swapping, setSwapping] = useState(false);
  const isSwappable = maySwap && holiday?.type !== 'special_working' && !holiday?.archived;
  if (!holiday || (!holiday.swaps.length && !isSwappable)) return null;
  return (
    <Card
      title="Swaps"
      subtitle="A department, office or pay group can keep it on another day."
      action={
        isSwappable && <Button kind="secondary" size="small" label="Add swap" onPress={() => setSwapping(true)} />
      }
    >
      {holiday.swaps.map((swap) => (
        <ListRow
          key={swap.id}
          icon="swap-horizontal"
          color="violet"
          title={swap.groupName}
          detail={`Keeps it on ${formatDay(swap.date)}`}
          trailing={maySwap && <RemoveSwapButton id={swap.id} />}
        />
      ))}
      {swapping && <SwapDialog holiday={holiday} onClose={() => setSwapping(false)} />}
    </Card>
  );
}
